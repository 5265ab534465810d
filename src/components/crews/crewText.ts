import type { CrewStanding } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';
import { formatRelativeDate, fromCalendarDate } from '@/shared/helpers/dates';
import { formatCount } from '@/shared/helpers/text';

type WinLossRecord = Pick<CrewStanding, 'wins' | 'losses'>;

/** "8–4" */
export function formatRecord({ wins, losses }: WinLossRecord): string {
  return `${wins}–${losses}`;
}

/** "8 wins, 4 losses", for screen readers. */
export function describeRecord({ wins, losses }: WinLossRecord): string {
  return `${formatCount(wins, 'win')}, ${formatCount(losses, 'loss', 'losses')}`;
}

/** A single result is not a streak. */
export function formatStreak(streak: number): string | null {
  if (Math.abs(streak) < 2) return null;
  return `${streak > 0 ? 'Won' : 'Lost'} ${Math.abs(streak)} in a row`;
}

/** The day on the phone's calendar, since a crew has no timezone. */
export function formatMatchDay(playedAt: string): string {
  const date = fromCalendarDate(new Date(playedAt));
  return formatRelativeDate(date, fromCalendarDate(getServerNow()));
}
