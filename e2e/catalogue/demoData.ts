import { updateMe, getMe } from '@/api/generated/account';
import { listCourtAlternatives } from '@/api/generated/availability';
import { createBooking, listMyBookings } from '@/api/generated/bookings';
import { getClub, searchClubs } from '@/api/generated/clubs';
import { listCoachInbox, listMyCoachRequests } from '@/api/generated/coach-requests';
import { listCrewResults, listMyCrews } from '@/api/generated/crews';
import { getActiveQueue } from '@/api/generated/queue';
import { listClubSessions } from '@/api/generated/sessions';

import { DEMO_API_URL } from '../support/environment';
import { signInUser, type TestUser } from '../support/users';

export type DemoUsers = Awaited<ReturnType<typeof signInDemoUsers>>;
export type DemoIds = Awaited<ReturnType<typeof loadDemoIds>>;

export async function signInDemoUsers() {
  const signIn = (name: string) => signInUser(`${name}@example.com`, DEMO_API_URL);
  const newPlayer = await signIn('pat');
  await updateMe({ displayName: 'Pat Lee', skill: 3 }, newPlayer.auth);
  return {
    player: await signIn('maya'),
    staff: await signIn('owen'),
    coach: await signIn('rosa'),
    newPlayer,
    withoutProfile: await signIn('robin'),
  };
}

function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) {
    throw new Error(`The demo data has no ${description}`);
  }
  return value;
}

function findId(items: { id: string; name?: string; title?: string }[], name: string): string {
  const item = items.find((candidate) => (candidate.name ?? candidate.title)?.includes(name));
  return requireValue(item, `item named "${name}"`).id;
}

async function holdEveningCourt(courtId: string, { auth }: TestUser) {
  const range = { start: '2027-06-03T17:30:00-05:00', end: '2027-06-03T19:00:00-05:00' };
  const offers = await listCourtAlternatives(courtId, range, auth);
  const offer = requireValue(offers.items[0], 'free evening court');
  return createBooking({ courtId: offer.courtId, start: offer.start, end: offer.end }, auth);
}

/** Finds the records that the catalogue's paths refer to, and adds a hold for Checkout. */
export async function loadDemoIds({ player, coach }: DemoUsers) {
  const { auth } = player;
  const clubs = (await searchClubs({ city: 'Austin' }, auth)).items;
  const clubId = findId(clubs, 'Riverside');
  const court = requireValue((await getClub(clubId, {}, auth)).courts[1], 'court');
  const sessions = (await listClubSessions(clubId, {}, auth)).items;
  const bookings = (await listMyBookings({ scope: 'upcoming' }, auth)).items;
  const booking = requireValue(bookings[0], 'upcoming booking');
  const crewId = findId((await listMyCrews({}, auth)).items, 'Net Gains');
  const results = (await listCrewResults(crewId, {}, auth)).items;
  const requests = (await listMyCoachRequests({}, auth)).items;
  const inbox = (await listCoachInbox({}, coach.auth)).items;

  return {
    clubId,
    largestClubId: findId(clubs, 'Greater Hill Country'),
    smallestClubId: findId(clubs, 'Bouldin Creek'),
    courtId: court.id,
    playerId: player.id,
    bookingId: booking.id,
    receiptId: requireValue(booking.receipt, 'receipt').id,
    holdId: (await holdEveningCourt(court.id, player)).id,
    sessionId: findId(sessions, 'After-Work Rally'),
    waitlistedSessionId: findId(sessions, 'Competitive Night'),
    liveSessionId: requireValue((await getActiveQueue(auth)).queue, 'live queue').sessionId,
    crewId,
    resultId: requireValue(results[0], 'match result').id,
    coachId: requireValue((await getMe(coach.auth)).coachProfiles[0], 'coach profile').id,
    proposalId: requireValue(
      requests.find(({ canAnswer }) => canAnswer),
      'proposed lesson',
    ).id,
    requestId: requireValue(
      inbox.find(({ canAnswer }) => canAnswer),
      'unanswered request',
    ).id,
  };
}
