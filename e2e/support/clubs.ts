import type { Club, CreateClubBody } from '@/api/generated/api.schemas';
import { createClub, getClub, joinClub } from '@/api/generated/clubs';
import { adjustMemberPoints } from '@/api/generated/members';

import { createUser, type TestUser } from './users';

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

export async function createClubWithStaff(overrides: Partial<CreateClubBody> = {}) {
  const staff = await createUser('Owen Hart');
  return { staff, club: await createTestClub(staff, overrides) };
}

export async function createClubWithMember(points = 0) {
  const { staff, club } = await createClubWithStaff();
  const player = await createUser('Maya Ortiz');
  await joinClub(club.id, player.auth);
  if (points > 0) {
    await adjustMemberPoints(club.id, player.id, { points, reason: 'Welcome' }, staff.auth);
  }
  return { club, staff, player };
}

export async function getRewardBalance(player: TestUser, club: Club) {
  return (await getClub(club.id, undefined, player.auth)).rewardBalance;
}
