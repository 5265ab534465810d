import type { ReactNode } from 'react';
import { type Role, ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { toggleItem } from '@/shared/helpers/toggleItem';

import { Chip } from './Chip';

export type ChipOption<Value> = {
  value: Value;
  label: string;
  disabled?: boolean;
  'aria-label'?: string;
};

/** `fill` stretches the chips across the row, `wrap` keeps their widths, `scroll` pans sideways. */
export type ChipLayout = 'fill' | 'wrap' | 'scroll';

type ContainerProps = { role: Role; label: string; layout: ChipLayout; children: ReactNode };

function ChipContainer({ role, label, layout, children }: ContainerProps) {
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, layout !== 'scroll' && styles.wrap]}>
      {children}
    </View>
  );
  if (layout !== 'scroll') return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

type GroupProps<Value, Selection> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Selection;
  layout?: ChipLayout;
};

type ChipGroupProps<Value> = GroupProps<Value, Value | undefined> & {
  onChange: (value: Value) => void;
};

/** Selects one option. */
export function ChipGroup<Value>(props: ChipGroupProps<Value>) {
  const { label, options, layout = 'fill' } = props;
  return (
    <ChipContainer role="radiogroup" label={label} layout={layout}>
      {options.map(({ value, ...option }) => (
        <View key={String(value)} style={layout === 'fill' ? styles.equalCell : styles.cell}>
          <Chip
            {...option}
            role="radio"
            fill={layout === 'fill'}
            selected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        </View>
      ))}
    </ChipContainer>
  );
}

type MultiChipGroupProps<Value> = GroupProps<Value, readonly Value[]> & {
  onChange: (values: Value[]) => void;
};

/** Selects any number of options. */
export function MultiChipGroup<Value>(props: MultiChipGroupProps<Value>) {
  const { label, options, value: values, layout = 'wrap' } = props;

  return (
    <ChipContainer role="group" label={label} layout={layout}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          role="checkbox"
          fill={layout === 'fill'}
          selected={values.includes(value)}
          onPress={() => props.onChange(toggleItem(values, value))}
        />
      ))}
    </ChipContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  cell: { maxWidth: '100%' },
  equalCell: { flex: 1, minWidth: sizes.touchTarget },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
