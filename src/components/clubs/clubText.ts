import type { Club, ClubSummary } from '@/api/generated/api.schemas';
import {
  appendZoneLabel,
  formatClubTime,
  formatTimeCompact,
  getClubToday,
  getZoneLabel,
} from '@/shared/helpers/clubTime';
import { countDaysBetween, formatDate } from '@/shared/helpers/dates';
import { formatDistance } from '@/shared/helpers/distance';
import { formatMoneyCompact } from '@/shared/helpers/money';
import { formatCount } from '@/shared/helpers/text';

export function formatLowestRate(hourlyPrice: number, currency: string): string {
  return hourlyPrice === 0 ? 'free' : `from ${formatMoneyCompact(hourlyPrice, currency)}/hr`;
}

export function formatClubDistance({ distanceMeters }: Pick<ClubSummary, 'distanceMeters'>) {
  return distanceMeters === null ? null : formatDistance(distanceMeters);
}

/** "Open until 10 PM", "Opens 6 AM", "Opens Mon 6 AM" or "Closed". */
export function formatOpenStatus({ today, opensAt, closesAt, openingHours }: Club): string {
  const isAlwaysOpen =
    openingHours.length === 7 && openingHours.every((day) => day.opens === day.closes);
  if (isAlwaysOpen) return 'Open 24 hours';
  if (closesAt) return appendZoneLabel(`Open until ${formatTimeCompact(closesAt)}`, closesAt);
  if (!opensAt) return 'Closed';

  const weekday = countDaysBetween(today, opensAt) === 0 ? '' : `${formatDate(opensAt, 'EEE')} `;
  return appendZoneLabel(`Opens ${weekday}${formatTimeCompact(opensAt)}`, opensAt);
}

/** "today", "tomorrow" or "Jan 17", on the club's calendar. */
function formatUpcomingDay(timestamp: string): string {
  const dayCount = countDaysBetween(getClubToday(timestamp), timestamp);
  return ['today', 'tomorrow'][dayCount] ?? formatDate(timestamp, 'MMM d');
}

export function formatNextFreeDay(start: string): string {
  const zoneLabel = getZoneLabel(start);
  return `next free ${formatUpcomingDay(start)}${zoneLabel ? ` (${zoneLabel})` : ''}`;
}

export function formatNextFreeTime(start: string): string {
  return `Next free ${formatUpcomingDay(start)} ${formatClubTime(start)}`;
}

export function formatCancellationPolicy(cancelHours: number): string {
  return cancelHours === 0
    ? 'Free cancellation until you play.'
    : `Free cancellation up to ${formatCount(cancelHours, 'hour')} before you play.`;
}

export function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}
