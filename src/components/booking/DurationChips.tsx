import { ChipGroup } from '@/shared/components';
import { formatDuration } from '@/shared/helpers/duration';

const BOOKING_MINUTES = [30, 60, 90, 120];

type DurationChipsProps = {
  minutes: number;
  maxMinutes?: number;
  onChange: (minutes: number) => void;
};

export function DurationChips({ minutes, maxMinutes = Infinity, onChange }: DurationChipsProps) {
  const options = BOOKING_MINUTES.map((value) => ({
    value,
    label: formatDuration(value),
    disabled: value > maxMinutes,
  }));
  return <ChipGroup label="Duration" options={options} value={minutes} onChange={onChange} />;
}
