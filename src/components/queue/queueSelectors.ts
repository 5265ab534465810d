import type { Queue, QueueEntry, QueuePlayer } from '@/api/generated/api.schemas';

export const GROUP_SIZE = 4;

export function listPlayers(entries: QueueEntry[]): QueuePlayer[] {
  return entries.flatMap((entry) => entry.players);
}

export function listCourtPlayers(queue: Queue, courtId: string | null): QueuePlayer[] {
  return listPlayers(
    queue.entries.filter((entry) => entry.state === 'onCourt' && entry.courtId === courtId),
  );
}

/** The waiting and on-deck entries, in position order. */
export function listStackEntries(queue: Queue): QueueEntry[] {
  return queue.entries.filter((entry) => entry.state !== 'onCourt');
}

export function listOnDeckEntries(queue: Queue): QueueEntry[] {
  return queue.entries.filter((entry) => entry.state === 'onDeck');
}

export function listWaitingEntries(queue: Queue): QueueEntry[] {
  return queue.entries.filter((entry) => entry.state === 'waiting');
}

/** The user's entry while they are in the queue. */
export function getActiveEntry(queue: Queue): QueueEntry | null {
  return queue.myEntry?.state === 'done' ? null : queue.myEntry;
}

export function getOwnPlayer(queue: Queue): QueuePlayer | undefined {
  return queue.myEntry?.players.find((player) => player.isMe);
}

export function getCourtLabel(queue: Queue, courtId: string | null): string {
  return queue.courts.find((court) => court.id === courtId)?.label ?? 'a court';
}

export function isQueueClosed(queue: Queue): boolean {
  return queue.status === 'ended' || queue.status === 'cancelled';
}

/** An entry's ID changes with every game; its first player identifies the row across games. */
export function getEntryKey(entry: QueueEntry): string {
  return entry.players[0]?.id ?? entry.id;
}
