import { formatTime, fromMinuteOfDay, MINUTES_PER_DAY } from '@/shared/helpers/clubTime';

import type { SheetProps } from './BottomSheet';
import { SelectSheet } from './SelectSheet';

type TimeSheetProps = SheetProps & {
  value: string | undefined;
  minuteStep?: number;
  /** Called after `onClose`, with a time of day such as "18:30". */
  onSelect: (time: string) => void;
};

export function TimeSheet({ minuteStep = 30, ...props }: TimeSheetProps) {
  const options = Array.from({ length: MINUTES_PER_DAY / minuteStep }, (_, index) => {
    const time = fromMinuteOfDay(index * minuteStep);
    return { value: time, label: formatTime(time) };
  });
  return <SelectSheet {...props} options={options} />;
}
