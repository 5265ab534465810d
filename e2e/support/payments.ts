import type { Page } from '@playwright/test';

import type { Club } from '@/api/generated/api.schemas';
import { createBooking } from '@/api/generated/bookings';
import { getClub, joinClub } from '@/api/generated/clubs';
import { adjustMemberPoints } from '@/api/generated/members';

import { createTestClub } from './clubs';
import { createUser, type TestUser } from './users';

/** Wednesday 1:00–2:00 PM: 30 hours after `START_TIME`, and $20.00 at the test club. */
export function createHourRequest({ courts }: Club) {
  return {
    courtId: courts[0]?.id ?? '',
    start: '2027-06-02T13:00:00-05:00',
    end: '2027-06-02T14:00:00-05:00',
  };
}

export async function createClubWithMember(points = 0) {
  const [staff, player] = await Promise.all([createUser('Owen Hart'), createUser('Maya Ortiz')]);
  const club = await createTestClub(staff);
  await joinClub(club.id, player.auth);
  if (points > 0) {
    await adjustMemberPoints(club.id, player.id, { points, reason: 'Welcome' }, staff.auth);
  }
  return { club, staff, player };
}

export function holdHour(player: TestUser, club: Club) {
  return createBooking(createHourRequest(club), player.auth);
}

export async function getRewardBalance(player: TestUser, club: Club) {
  return (await getClub(club.id, undefined, player.auth)).rewardBalance;
}

export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}
