import type { Coach, CoachRequest } from '@/api/generated/api.schemas';

import { TEST_USER_ID } from '../testServices';
import { buildClub } from './clubs';

const ROSA = { id: 'user-rosa', displayName: 'Rosa Castillo', skill: 5 };

export function buildCoach(overrides: Partial<Coach> = {}): Coach {
  const club = buildClub();
  return {
    id: 'coach-1',
    clubId: club.id,
    clubName: club.name,
    user: ROSA,
    bio: 'Third-shot drops and doubles strategy',
    ratePerHour: 6000,
    currency: 'USD',
    published: true,
    lessonPrices: [30, 60, 90].map((minutes) => ({ minutes, price: minutes * 100 })),
    ...overrides,
  };
}

export function buildCoachRequest(overrides: Partial<CoachRequest> = {}): CoachRequest {
  const club = buildClub();
  return {
    id: 'request-1',
    clubId: club.id,
    clubName: club.name,
    clubAddress: club.address,
    coachId: 'coach-1',
    coach: ROSA,
    player: { id: TEST_USER_ID, displayName: 'Maya Ortiz', skill: 3.5 },
    myParty: 'player',
    status: 'requested',
    requestedStart: '2099-06-03T18:00:00-05:00',
    proposedStart: null,
    start: '2099-06-03T18:00:00-05:00',
    end: '2099-06-03T19:00:00-05:00',
    minutes: 60,
    note: 'My backhand dink keeps popping up.',
    price: 6000,
    currency: 'USD',
    courtLabel: null,
    expiresAt: null,
    cancelDeadline: '2099-06-02T18:00:00-05:00',
    receiptId: null,
    overlap: null,
    canAnswer: false,
    canPay: false,
    canCancel: true,
    ...overrides,
  };
}
