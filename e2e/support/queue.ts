import { createClubWithStaff } from './clubs';
import { createTestSession, joinAndPay } from './sessions';
import type { TestUser } from './users';

/** Creates a free session that starts at `START_TIME`, which `parties` join in order. */
export async function createQueueSession(parties: [TestUser, number][], courtCount = 1) {
  const { staff, club } = await createClubWithStaff();
  const session = await createTestSession(staff, club, {
    title: 'Morning Open Play',
    date: '2027-06-01',
    startTime: '07:00',
    endTime: '10:00',
    capacity: 40,
    price: 0,
    courtIds: club.courts.slice(0, courtCount).map(({ id }) => id),
  });
  for (const [player, partySize] of parties) {
    await joinAndPay(player, session.id, partySize);
  }
  return { staff, sessionId: session.id };
}
