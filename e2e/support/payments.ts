import type { Club } from '@/api/generated/api.schemas';
import { getClub, joinClub } from '@/api/generated/clubs';
import { adjustMemberPoints } from '@/api/generated/members';

import { createTestClub } from './clubs';
import { createUser, type TestUser } from './users';

export async function createClubWithMember(points = 0) {
  const [staff, player] = await Promise.all([createUser('Owen Hart'), createUser('Maya Ortiz')]);
  const club = await createTestClub(staff);
  await joinClub(club.id, player.auth);
  if (points > 0) {
    await adjustMemberPoints(club.id, player.id, { points, reason: 'Welcome' }, staff.auth);
  }
  return { club, staff, player };
}

export async function getRewardBalance(player: TestUser, club: Club) {
  return (await getClub(club.id, undefined, player.auth)).rewardBalance;
}
