// A date is "2027-06-04". Every function also accepts an RFC 3339 timestamp and reads its
// wall-clock date, so a club's day is never shifted into the phone's timezone.
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

/** Indexed by the API's `weekday`, where 0 is Sunday. */
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** `weekday` values in display order, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function getDatePart(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns a Date whose local calendar fields equal `date`, for date-fns and the date picker. */
export function toCalendarDate(date: string): Date {
  return parseISO(getDatePart(date));
}

export function fromCalendarDate(calendarDate: Date | number): string {
  return format(calendarDate, 'yyyy-MM-dd');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return fromCalendarDate(addDays(toCalendarDate(date), dayCount));
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(toCalendarDate(toDate), toCalendarDate(fromDate));
}

export function getWeekday(date: string): number {
  return toCalendarDate(date).getDay();
}

export function getWeekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
  const name = WEEKDAY_NAMES[weekday] ?? '';
  return length === 'long' ? name : name.slice(0, 3);
}

/** Formats with a date-fns pattern; the default gives "Sun, Jan 17". */
export function formatDate(date: string, pattern = 'EEE, MMM d'): string {
  return format(toCalendarDate(date), pattern);
}

/** "Sunday, January 17" */
export function formatLongDate(date: string): string {
  return formatDate(date, 'EEEE, MMMM d');
}

/** "Today", "Tomorrow", "Yesterday", "Sun, Jan 17", or "Jan 17, 2026" in another year. */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatDate(date) : formatDate(date, 'MMM d, yyyy');
}

/** "Every day", "Mon–Fri", "Sat, Sun" or "Mon, Wed–Fri". */
export function formatWeekdays(weekdays: number[]): string {
  if (WEEKDAYS.every((weekday) => weekdays.includes(weekday))) return 'Every day';

  const runs: string[][] = [[]];
  for (const weekday of WEEKDAYS) {
    if (weekdays.includes(weekday)) runs.at(-1)?.push(getWeekdayName(weekday, 'short'));
    else runs.push([]);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}
