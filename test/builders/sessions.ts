import type { SessionDetail, SessionEntry, SessionParty } from '@/api/generated/api.schemas';

export function buildSession(overrides: Partial<SessionDetail> = {}): SessionDetail {
  return {
    id: 'session-1',
    clubId: 'club-1',
    clubName: 'Riverside Pickleball',
    clubAddress: '100 River Road, Austin',
    title: 'Saturday Social',
    format: 'Doubles',
    start: '2027-06-05T09:00:00-05:00',
    end: '2027-06-05T11:00:00-05:00',
    status: 'scheduled',
    repeatsWeekly: false,
    capacity: 8,
    spotsLeft: 8,
    waitlistCount: 0,
    skillMin: 3,
    skillMax: 4,
    price: 800,
    currency: 'USD',
    courts: [{ id: 'court-1', label: 'Court 1', indoor: true, active: true }],
    rotation: 'fifo',
    parties: [],
    myEntry: null,
    receipt: null,
    skillMismatch: null,
    cancelDeadline: '2027-06-04T09:00:00-05:00',
    joinRestriction: null,
    queueOpen: false,
    isStaff: false,
    ...overrides,
  };
}

export function buildSessionEntry(overrides: Partial<SessionEntry> = {}): SessionEntry {
  return {
    id: 'entry-1',
    sessionId: 'session-1',
    status: 'joined',
    partySize: 1,
    guestNames: [],
    waitlistPos: null,
    isOffer: false,
    price: 800,
    expiresAt: null,
    cancelDeadline: '2027-06-04T09:00:00-05:00',
    canCancel: true,
    canRelease: false,
    ...overrides,
  };
}

export function buildSessionParty(overrides: Partial<SessionParty> = {}): SessionParty {
  return {
    entryId: 'entry-2',
    player: { id: 'user-2', displayName: 'Sam Kim', skill: 3 },
    partySize: 1,
    guestNames: [],
    status: 'joined',
    ...overrides,
  };
}
