import type { Me } from '@/api/generated/api.schemas';

import { TEST_USER_ID } from '../testServices';

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: TEST_USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Ortiz',
    skill: 3.5,
    isStaff: false,
    isCoach: false,
    staffClubs: [],
    coachProfiles: [],
    pendingCoachRequestCount: 0,
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}
