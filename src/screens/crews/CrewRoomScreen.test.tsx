import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildCrew,
  buildMatchResult,
  buildStanding,
  CREW_ID,
  CREW_MEMBERS,
  mockCrew,
} from '@test/builders/crews';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { TEST_USER_ID } from '@test/testServices';
import { pressButton } from '@test/userActions';

import { CrewRoomScreen } from './CrewRoomScreen';

const renderRoom = () => renderScreen(CrewRoomScreen, { params: { crewId: CREW_ID } });

const alexLeading = buildStanding('alex', {
  rank: 1,
  wins: 3,
  losses: 1,
  winRatio: 0.75,
  streak: 2,
  headToHead: [{ opponentId: 'dana', wins: 2, losses: 1 }],
});

test('shows a record, a win percentage and a streak', async () => {
  mockCrew({ standings: [alexLeading] });

  await renderRoom();

  const name = 'Alex, 1st, 3 wins, 1 loss, 75%, Won 2 in a row';
  expect(await screen.findByRole('button', { name })).toHaveTextContent(/3–175%/);
});

test('shows a dash for a member with no games', async () => {
  mockCrew();

  await renderRoom();

  expect(await screen.findByRole('button', { name: 'Dana, no games' })).toHaveTextContent(/Dana–$/);
});

test('keeps a deleted player in the win table without a name', async () => {
  const formerMembers = [{ id: 'deleted', displayName: null, skill: null }];
  mockCrew({ formerMembers, standings: [{ ...alexLeading, userId: 'deleted' }] });

  await renderRoom();

  const row = await screen.findByRole('button', { name: /^Former player, 1st/ });
  expect(row).toHaveTextContent(/Left the crew/);
});

test("opens a member's head-to-head records", async () => {
  mockCrew({ standings: [alexLeading] });
  await renderRoom();

  await pressButton(/^Alex, 1st/);

  expect(screen.getByText('vs Dana')).toBeOnTheScreen();
  expect(screen.getByText('2–1')).toBeOnTheScreen();
});

test("shows the user's own rivalries", async () => {
  const headToHead = [{ opponentId: 'sam', wins: 1, losses: 4 }];
  mockCrew({ standings: [buildStanding(TEST_USER_ID, { headToHead })] });

  await renderRoom();

  expect(await screen.findByText('vs Sam')).toBeOnTheScreen();
  expect(screen.getByText('Behind')).toBeOnTheScreen();
});

test('switches the win table to this month', async () => {
  mockCrew();
  mockApi.get(`/crews/${CREW_ID}`, ({ query }) =>
    buildCrew(query.since ? {} : { standings: [alexLeading] }),
  );
  await renderRoom();

  await pressButton('Period: All time');
  await userEvent.press(screen.getByText('This month'));

  expect(await screen.findByRole('button', { name: 'Alex, no games' })).toBeOnTheScreen();
});

test('shares the invite code with a link', async () => {
  mockCrew();
  const { services } = await renderRoom();

  await pressButton('Share invite code K7M2QX');

  expect(services.shareSheet.texts).toEqual([
    expect.stringMatching(/^Join Net Gains.* K7M2QX\. \S+join-crew\?inviteCode=K7M2QX$/),
  ]);
});

test('asks the only member to invite players first', async () => {
  mockCrew({ members: CREW_MEMBERS.slice(0, 1) });

  await renderRoom();

  expect(await screen.findByRole('button', { name: 'Invite players' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record a match' })).toBeDisabled();
});

test('opens an editable match', async () => {
  mockCrew({}, [buildMatchResult()]);
  const { navigationActions } = await renderRoom();

  await pressButton(/You and Alex 11, Dana and Sam 9/);

  const params = { crewId: CREW_ID, resultId: 'result-1' };
  expect(navigationActions).toEqual([{ type: 'NAVIGATE', name: 'CorrectMatch', params }]);
});

test("offers no edit for another member's match", async () => {
  mockCrew({}, [buildMatchResult({ canEdit: false })]);

  await renderRoom();

  expect(await screen.findByLabelText(/^You and Alex 11/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit match/ })).not.toBeOnTheScreen();
});

test('disables recording while offline', async () => {
  mockCrew();
  const { services } = await renderRoom();
  await screen.findByText('No matches yet');

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByRole('button', { name: 'Record a match' })).toBeDisabled();
});

test('tells a non-member how to join', async () => {
  mockApi.get(`/crews/${CREW_ID}`, replyWithError(404, 'not_found'));

  await renderRoom();

  expect(await screen.findByText("You're not in this crew")).toBeOnTheScreen();
});

describe('a large crew', () => {
  const otherMembers = Array.from({ length: 20 }, (_, index) => ({
    id: `member-${index + 1}`,
    displayName: `Player${index + 1}`,
    skill: 3,
  }));
  const members = [...otherMembers, { id: TEST_USER_ID, displayName: 'Maya Ortiz', skill: 3.5 }];

  test("keeps the user's row in a collapsed win table", async () => {
    mockCrew({ members });

    await renderRoom();

    expect(await screen.findByRole('button', { name: 'You, no games' })).toBeOnTheScreen();
    expect(screen.queryByText('Player20')).not.toBeOnTheScreen();
  });

  test('shows the rest of the win table on request', async () => {
    mockCrew({ members });
    await renderRoom();

    await pressButton('Show all 21');

    expect(screen.getByText('Player20')).toBeOnTheScreen();
  });
});
