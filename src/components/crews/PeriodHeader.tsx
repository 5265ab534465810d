import type { StandingsPeriod } from '@/hooks/apis/crews/useCrew';
import { SectionHeader, SelectSheet } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

export const PERIOD_LABELS = { allTime: 'All time', thisMonth: 'This month' } as const;

const PERIOD_OPTIONS = (['allTime', 'thisMonth'] as const).map((value) => ({
  value,
  label: PERIOD_LABELS[value],
}));

type PeriodHeaderProps = {
  title: string;
  period: StandingsPeriod;
  onChange: (period: StandingsPeriod) => void;
};

export function PeriodHeader({ title, period, onChange }: PeriodHeaderProps) {
  const sheet = useDisclosure();
  const label = PERIOD_LABELS[period];
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label,
          'aria-label': `Period: ${label}`,
          icon: 'calendar-range',
          onPress: sheet.open,
        }}
      />
      <SelectSheet
        visible={sheet.isOpen}
        title="Count matches from"
        options={PERIOD_OPTIONS}
        value={period}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
