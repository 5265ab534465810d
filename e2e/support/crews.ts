import type { Crew } from '@/api/generated/api.schemas';
import { createCrew, joinCrew } from '@/api/generated/crews';

import type { TestUser } from './users';

export async function createTestCrew(owner: TestUser, members: TestUser[] = []): Promise<Crew> {
  let crew = await createCrew({ name: 'Net Gains' }, owner.auth);
  for (const member of members) {
    crew = await joinCrew({ inviteCode: crew.inviteCode }, member.auth);
  }
  return crew;
}
