import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { formatClubTime, MS_PER_MINUTE } from '@/shared/helpers/clubTime';
import { countMinutesBetween, formatDuration } from '@/shared/helpers/duration';
import { formatOrdinal } from '@/shared/helpers/numbers';
import { joinDetails } from '@/shared/helpers/text';

import { formatCallNames } from './playerNames';
import {
  getCourtLabel,
  getOwnPlayer,
  listCourtPlayers,
  listOnDeckEntries,
  listPlayers,
} from './queueSelectors';

/** How often a queue screen reads the clock. Its waits and game times are in whole minutes. */
export const CLOCK_INTERVAL_MS = 10_000;

/** Exact up to 10 minutes and to the nearest 5 beyond, because later turns are less certain. */
export function getWaitMinutes(entry: QueueEntry, now: number): number | null {
  if (entry.estimatedStart === null) return null;
  const minutes = (Date.parse(entry.estimatedStart) - now) / MS_PER_MINUTE;
  return minutes > 10 ? Math.round(minutes / 5) * 5 : Math.max(1, Math.round(minutes));
}

/** "~9 min", or null without an estimate. */
export function formatWait(entry: QueueEntry, now: number): string | null {
  const minutes = getWaitMinutes(entry, now);
  return minutes === null ? null : `~${formatDuration(minutes)}`;
}

export function formatElapsed(since: string, now: number): string {
  return formatDuration(Math.max(0, countMinutesBetween(since, now)));
}

/** "with Sam, Priya and Leo", for a user who is on deck or on court. */
function formatCoPlayers(queue: Queue, entry: QueueEntry): string | null {
  if (entry.state !== 'onCourt' && entry.state !== 'onDeck') return null;
  const players =
    entry.state === 'onCourt'
      ? listCourtPlayers(queue, entry.courtId)
      : listPlayers(listOnDeckEntries(queue));
  const others = players.filter((player) => !player.isMe);
  return others.length > 0 ? `with ${formatCallNames(queue, others)}` : null;
}

export function getStatusLabel(entry: QueueEntry): string {
  if (entry.state === 'waiting' && entry.isOnBreak) return 'On a break';
  return { waiting: 'Waiting', onDeck: 'On deck', onCourt: 'On court', done: 'Done' }[entry.state];
}

export function getStatusHeadline(queue: Queue, entry: QueueEntry): string {
  if (entry.state === 'onCourt') return `You're on ${getCourtLabel(queue, entry.courtId)}`;
  if (entry.state === 'onDeck') return "You're up next";
  return `${formatOrdinal(entry.position)} in the stack`;
}

/** The status details other than the position and the wait. */
export function getStatusNote(queue: Queue, entry: QueueEntry): string | null {
  if (entry.state === 'onCourt') {
    return joinDetails(
      formatCoPlayers(queue, entry),
      getOwnPlayer(queue)?.isLeaving ? 'your last game' : entry.isOnBreak && 'then a break',
    );
  }
  if (entry.state === 'onDeck') return formatCoPlayers(queue, entry);
  if (entry.isOnBreak) return 'Your spot is saved';
  if (queue.status === 'scheduled') return `Play starts at ${formatClubTime(queue.start)}`;
  return entry.estimatedStart === null ? 'Waiting for players to make a four' : null;
}
