import type { Me } from '@/hooks/apis/account/requests';

import { TEST_USER_ID } from '../testServices';

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: TEST_USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Ortiz',
    skill: 3.5,
    isStaff: false,
    isCoach: false,
    ...overrides,
  };
}
