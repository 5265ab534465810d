import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Chip } from '../controls/Chip';
import { Row } from '../layout/Stack';
import { getTabs } from './getTabs';

/** The bar of a nested tab navigator with `tabBarPosition: 'top'`. It scrolls if labels overflow. */
export function ChipTabBar(props: BottomTabBarProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.grow}
    >
      <Row role="tablist" style={[styles.grow, styles.row]}>
        {getTabs(props).map(({ key, label, isFocused, onPress }) => (
          <Chip key={key} role="tab" fill label={label} selected={isFocused} onPress={onPress} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
