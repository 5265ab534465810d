import type { Club, Coach } from '@/api/generated/api.schemas';
import { joinClub } from '@/api/generated/clubs';
import { appointCoach, updateCoach } from '@/api/generated/coaches';

import { createUser, type TestUser } from './users';

type TestCoach = { profile: Coach; user: TestUser };

/** Rosa Castillo, at $60 an hour. */
export async function createTestCoach(
  staff: TestUser,
  club: Club,
  published = true,
): Promise<TestCoach> {
  const user = await createUser('Rosa Castillo', 5);
  await joinClub(club.id, user.auth);
  const { id } = await appointCoach(club.id, { email: user.email, ratePerHour: 6000 }, staff.auth);
  return { profile: await updateCoach(id, { published }, user.auth), user };
}
