// The server sends club times as RFC 3339 with the club's offset. Hermes rejects some valid
// timezone names, so these functions read the wall-clock part and never use a timezone database.
// A `time` parameter is either such a timestamp or a time of day, "18:30".
import { getServerNow } from '@/api/serverClock';

import { formatDate, formatRelativeDate, getDatePart } from './dates';

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;

/** "18:30" */
export function getTimePart(time: string): string {
  return time.includes('T') ? time.slice(11, 16) : time.slice(0, 5);
}

export function toMinuteOfDay(time: string): number {
  const [hour = 0, minute = 0] = getTimePart(time).split(':').map(Number);
  return hour * 60 + minute;
}

/** The inverse of `toMinuteOfDay`; wraps at midnight. */
export function fromMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(11, 16);
}

function getClockParts(time: string) {
  const minuteOfDay = toMinuteOfDay(time);
  const hour = Math.floor(minuteOfDay / 60);
  return {
    clock: `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')}`,
    period: hour < 12 ? 'AM' : 'PM',
  };
}

/** "5:30 PM" */
export function formatTime(time: string): string {
  const { clock, period } = getClockParts(time);
  return `${clock} ${period}`;
}

/** "5:30" */
export function formatTimeWithoutPeriod(time: string): string {
  return getClockParts(time).clock;
}

/** "10 PM" or "5:30 PM" */
export function formatTimeCompact(time: string): string {
  return formatTime(time).replace(':00', '');
}

/** "5:30–7:00 PM" or "11:00 AM–1:00 PM" */
export function formatTimeRange(start: string, end: string): string {
  const isSamePeriod =
    getClockParts(start).period === getClockParts(end).period &&
    toMinuteOfDay(start) < toMinuteOfDay(end);
  return `${isSamePeriod ? formatTimeWithoutPeriod(start) : formatTime(start)}–${formatTime(end)}`;
}

function getOffsetMinutes(timestamp: string): number {
  const match = /([+-])(\d\d):(\d\d)$/.exec(timestamp);
  if (!match) return 0;
  return (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3]));
}

/** "GMT", "GMT−7" or "GMT+5:30" */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'GMT';
  const offset = fromMinuteOfDay(Math.abs(offsetMinutes)).replace(/^0|:00$/g, '');
  return `GMT${offsetMinutes < 0 ? '−' : '+'}${offset}`;
}

/** "GMT+11" when the phone's offset at that instant differs from the timestamp's, else null. */
export function getZoneLabel(timestamp: string): string | null {
  const offsetMinutes = getOffsetMinutes(timestamp);
  const phoneOffsetMinutes = -new Date(timestamp).getTimezoneOffset();
  return offsetMinutes === phoneOffsetMinutes ? null : formatUtcOffset(offsetMinutes);
}

export function appendZoneLabel(text: string, timestamp: string): string {
  const zoneLabel = getZoneLabel(timestamp);
  return zoneLabel ? `${text} ${zoneLabel}` : text;
}

/** The club's wall clock at `now` ("2027-06-04T18:30"), using the offset of `timestamp`. */
export function getClubNow(timestamp: string, now = getServerNow()): string {
  return new Date(now + getOffsetMinutes(timestamp) * MS_PER_MINUTE).toISOString().slice(0, 16);
}

export function getClubToday(timestamp: string, now = getServerNow()): string {
  return getDatePart(getClubNow(timestamp, now));
}

/** "Today", "Tomorrow", "Yesterday" or "Sun, Jan 17", relative to the club's current date. */
export function formatClubDay(timestamp: string, now = getServerNow()): string {
  return formatRelativeDate(timestamp, getClubToday(timestamp, now));
}

/** "5:30 PM", with the zone label when it applies. */
export function formatClubTime(timestamp: string): string {
  return appendZoneLabel(formatTime(timestamp), timestamp);
}

/** "5:30–7:00 PM", with the zone label when it applies. */
export function formatClubTimeRange(start: string, end: string): string {
  return appendZoneLabel(formatTimeRange(start, end), start);
}

/** "Mon, Jan 18, 5:30 PM", with the zone label when it applies. */
export function formatClubDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatClubTime(timestamp)}`;
}

/** "Sun, Jan 17 · 9:00–11:00 AM", with the zone label when it applies. */
export function formatClubDateTimeRange(start: string, end: string): string {
  return `${formatDate(start)} · ${formatClubTimeRange(start, end)}`;
}
