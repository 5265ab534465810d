import type { Club, CreateSessionBody } from '@/api/generated/api.schemas';
import { createCheckout } from '@/api/generated/checkout';
import { createSession, createSessionEntry } from '@/api/generated/sessions';

import type { TestUser } from './users';

/** Saturday 2027-06-05 from 09:00 to 11:00 on two courts, for 8 players at $8.00 each. */
export function createTestSession(
  staff: TestUser,
  club: Club,
  overrides: Partial<CreateSessionBody> = {},
) {
  const body: CreateSessionBody = {
    title: 'Saturday Social',
    format: 'Doubles',
    date: '2027-06-05',
    startTime: '09:00',
    endTime: '11:00',
    capacity: 8,
    skillMin: 3,
    skillMax: 4,
    price: 800,
    courtIds: club.courts.slice(0, 2).map(({ id }) => id),
    ...overrides,
  };
  return createSession(club.id, body, staff.auth);
}

export async function joinAndPay(player: TestUser, sessionId: string, partySize = 1) {
  const entry = await createSessionEntry(sessionId, { partySize }, player.auth);
  await createCheckout({ targetType: 'session', targetId: entry.id }, player.auth);
  return entry;
}
