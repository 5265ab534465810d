import { addDaysToDate, formatDate } from './dates';

const MAX_WEEK_COUNT = 26;

/** One option for each number of weeks, such as "3 Tuesdays, until Jun 15". */
export function listRepeatOptions(date: string) {
  return Array.from({ length: MAX_WEEK_COUNT }, (_, weekIndex) => ({
    value: weekIndex + 1,
    label:
      weekIndex === 0
        ? "Doesn't repeat"
        : `${weekIndex + 1} ${formatDate(date, 'EEEE')}s, until ${formatDate(addDaysToDate(date, 7 * weekIndex), 'MMM d')}`,
  }));
}
