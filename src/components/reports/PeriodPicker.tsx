import { StyleSheet } from 'react-native';

import { ChipGroup, type ChipOption, IconButton, Row, Stack, Text } from '@/shared/components';

import type { PeriodLength } from './reportPeriod';

export type PeriodSelection = { length: PeriodLength; offset: number };

const LENGTH_OPTIONS: ChipOption<PeriodLength>[] = [
  { value: 'last7Days', label: '7 days' },
  { value: 'last30Days', label: '30 days' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

type PeriodPickerProps = {
  value: PeriodSelection;
  periodLabel: string;
  onChange: (value: PeriodSelection) => void;
};

export function PeriodPicker({
  value: { length, offset },
  periodLabel,
  onChange,
}: PeriodPickerProps) {
  return (
    <Stack gap="xs">
      <ChipGroup
        label="Period"
        options={LENGTH_OPTIONS}
        value={length}
        onChange={(newLength) => onChange({ length: newLength, offset: 0 })}
      />
      <Row>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label="Earlier period"
          onPress={() => onChange({ length, offset: offset + 1 })}
        />
        <Text aria-live="polite" variant="bodyStrong" align="center" style={styles.label}>
          {periodLabel}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label="Later period"
          disabled={offset === 0}
          onPress={() => onChange({ length, offset: offset - 1 })}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
