import type { Club, CreateClubBody } from '@/api/generated/api.schemas';
import { createClub } from '@/api/generated/clubs';

import type { TestUser } from './users';

/** Creates a Chicago-time club with 4 courts, open daily 06:00–22:00, at $10.00 a slot. */
export function createTestClub(
  staff: TestUser,
  overrides: Partial<CreateClubBody> = {},
): Promise<Club> {
  const body: CreateClubBody = {
    name: 'Riverside Pickleball',
    city: 'Austin',
    address: '100 River Road',
    lat: 30.26,
    lng: -97.74,
    timezone: 'America/Chicago',
    currency: 'USD',
    slotPrice: 1000,
    courtCount: 4,
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      opens: '06:00',
      closes: '22:00',
    })),
    ...overrides,
  };
  return createClub(body, staff.auth);
}
