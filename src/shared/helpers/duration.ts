import { differenceInMinutes, format, isSameDay } from 'date-fns';

import { getServerNow } from '@/api/serverClock';

export function countMinutesBetween(start: string | number, end: string | number): number {
  return differenceInMinutes(end, start);
}

/** "90 min" below two hours, then "2 hr" or "2 hr 30 min". */
export function formatDuration(minutes: number): string {
  if (minutes < 120) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} hr`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "9:12" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "Just now", "5 min ago", "3 hr ago", then the date on the phone's calendar. */
export function formatTimeAgo(instant: string | number, now = getServerNow()): string {
  const minutes = countMinutesBetween(instant, now);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} hr ago`;
  return format(instant, 'MMM d');
}

/** An instant on the phone's own clock: "9:12 AM" today, otherwise "Jan 17, 9:12 AM". */
export function formatPhoneTime(instant: string | number, now = Date.now()): string {
  return format(instant, isSameDay(instant, now) ? 'h:mm a' : 'MMM d, h:mm a');
}
