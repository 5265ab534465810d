import type { SessionSummary } from '@/api/generated/api.schemas';
import { getClubToday } from '@/shared/helpers/clubTime';
import { countDaysBetween, formatDate } from '@/shared/helpers/dates';

/** "Today", "Tomorrow", "In the next week", then the month. */
export function getSessionSectionLabel({ start }: SessionSummary): string {
  const dayCount = countDaysBetween(getClubToday(start), start);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount <= 7) return 'In the next week';
  const month = formatDate(start, 'MMMM');
  return month === formatDate(getClubToday(start), 'MMMM') ? `Later in ${month}` : month;
}
