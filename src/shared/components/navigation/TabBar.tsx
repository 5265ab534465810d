import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';
import { getTabs } from './getTabs';

type TabBarProps = BottomTabBarProps & {
  /** The route whose tab is shown only while it is focused. */
  hiddenRouteName?: string;
};

export function TabBar(props: TabBarProps) {
  const { colors } = useAppTheme();
  const tabs = getTabs(props).filter(
    ({ routeName, isFocused }) => isFocused || routeName !== props.hiddenRouteName,
  );
  const barStyle = {
    paddingBottom: Math.max(props.insets.bottom, spacing.sm),
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  };

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View role="tablist" style={[styles.bar, barStyle]}>
        {tabs.map(({ key, label, renderIcon, isFocused, onPress }) => {
          const color = isFocused ? 'primaryText' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isFocused}
              onPress={onPress}
              style={styles.tab}
            >
              <View
                style={[styles.icon, isFocused && { backgroundColor: colors.primaryContainer }]}
              >
                {renderIcon?.({ focused: isFocused, color: colors[color], size: 24 })}
              </View>
              <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.highlight,
    borderTopRightRadius: radius.highlight,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, minHeight: sizes.touchTarget },
  icon: {
    width: 52,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
