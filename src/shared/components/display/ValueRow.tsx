import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { Text } from './Text';

type ValueRowProps = { label: string; value: string; color?: ColorName; emphasized?: boolean };

/** A label and its value on one line, as on a receipt. */
export function ValueRow({ label, value, color, emphasized }: ValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text variant={emphasized ? 'heading' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={emphasized ? 'title' : 'bodyStrong'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
