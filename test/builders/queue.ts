import type { Queue, QueueEntry, QueuePlayer } from '@/api/generated/api.schemas';

export const SESSION_ID = 'session-1';
export const QUEUE_PATH = `/queue/${SESSION_ID}`;
/** The name that `buildQueuePlayer` treats as the signed-in user. */
export const OWN_NAME = 'Maya Ortiz';

function getTimeInMinutes(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function buildQueuePlayer(name: string): QueuePlayer {
  return {
    id: `player-${name}`,
    kind: 'member',
    name,
    partyId: `party-${name}`,
    isMe: name === OWN_NAME,
    gameCount: 2,
    isLeaving: false,
  };
}

export function buildQueueEntry(names: string[], overrides: Partial<QueueEntry> = {}): QueueEntry {
  return {
    id: `entry-${names[0]}`,
    state: 'waiting',
    position: 1,
    playerCount: names.length,
    players: names.map(buildQueuePlayer),
    userIds: names.map((name) => `user-${name}`),
    courtId: null,
    crewId: null,
    crewName: null,
    isOnBreak: false,
    waitingSince: getTimeInMinutes(-5),
    estimatedStart: null,
    ...overrides,
  };
}

export function buildCourtEntry(names: string[]): QueueEntry {
  return buildQueueEntry(names, { state: 'onCourt', position: 0, courtId: 'court-1' });
}

/** One court in play, a party of four on deck, then the signed-in user and Alex. */
export function buildQueue(overrides: Partial<Queue> = {}): Queue {
  const entries = overrides.entries ?? [
    buildCourtEntry(['Ana', 'Dev', 'Jo', 'Kim']),
    buildQueueEntry(['Sam', 'Priya', 'Leo', 'Jun'], { state: 'onDeck' }),
    buildQueueEntry([OWN_NAME], { position: 2, estimatedStart: getTimeInMinutes(9) }),
    buildQueueEntry(['Alex'], { position: 3 }),
  ];
  return {
    sessionId: SESSION_ID,
    clubId: 'club-1',
    clubName: 'Riverside Pickleball',
    title: 'Saturday Open Play',
    start: getTimeInMinutes(-60),
    end: getTimeInMinutes(120),
    status: 'live',
    version: 7,
    gameCount: 4,
    courts: [{ id: 'court-1', label: 'Court 1', gameStartedAt: getTimeInMinutes(-12) }],
    entries,
    myEntry: entries.find((entry) => entry.players.some((player) => player.isMe)) ?? null,
    checkInOpensAt: getTimeInMinutes(-120),
    canCheckIn: true,
    matchOffer: null,
    console: null,
    ...overrides,
  };
}
