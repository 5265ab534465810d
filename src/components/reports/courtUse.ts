import type { CourtUseCell } from '@/api/generated/api.schemas';
import { formatTimeCompact, fromMinuteOfDay } from '@/shared/helpers/clubTime';
import { getWeekdayName } from '@/shared/helpers/dates';

export function getUseRatio(use: { usedMinutes: number; availableMinutes: number }): number {
  return use.usedMinutes / (use.availableMinutes || 1);
}

/** "6 PM" */
export function formatHour(hour: number): string {
  return formatTimeCompact(fromMinuteOfDay(hour * 60));
}

/** "Tuesdays, 6 PM" */
export function formatCellTime({ weekday, hour }: CourtUseCell): string {
  return `${getWeekdayName(weekday)}s, ${formatHour(hour)}`;
}
