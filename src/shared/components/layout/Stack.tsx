import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

const getGap = (gap: NonNullable<StackProps['gap']>) => (gap === 'none' ? 0 : spacing[gap]);

export function Stack({ gap = 'md', align, fill, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[{ gap: getGap(gap), alignItems: align }, fill && styles.fill, style]}
    />
  );
}

type RowProps = StackProps & { justify?: ViewStyle['justifyContent']; wrap?: boolean };

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: RowProps) {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, { justifyContent: justify }, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
