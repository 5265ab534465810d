import { screen, userEvent } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildClubToday, mockStaffClub } from '@test/builders/console';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { ConsoleScreen } from './ConsoleScreen';

const staffClubs = [
  { id: 'club-1', name: 'Riverside Pickleball' },
  { id: 'club-2', name: 'Eastside Paddle Club' },
];

beforeEach(() => {
  mockStaffClub();
  mockApi.get('/me', buildMe({ isStaff: true, staffClubs }));
  mockApi.get('/clubs/club-1/today', buildClubToday());
  mockApi.get('/clubs/club-1/member-counts', { memberCount: 212, staffCount: 3, coachCount: 3 });
});

test("shows today's figures", async () => {
  await renderScreen(ConsoleScreen);

  expect(await screen.findByRole('button', { name: '78% Courts used' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '31 Bookings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '$184 To collect' })).toBeOnTheScreen();
});

test('summarises the settings in the Manage list', async () => {
  await renderScreen(ConsoleScreen);

  expect(await screen.findByText('212 members · 3 staff · 3 coaches')).toBeOnTheScreen();
  expect(screen.getByText('2 courts · 6 AM–10 PM')).toBeOnTheScreen();
  expect(screen.getByText('All 5 features on')).toBeOnTheScreen();
});

test('opens the queue of the live session', async () => {
  const session = { id: 'session-1', title: 'Open Play', playingCount: 16, waitingCount: 10 };
  mockApi.get('/clubs/club-1/today', buildClubToday({ liveSessions: [session] }));
  const { navigationActions } = await renderScreen(ConsoleScreen);

  await pressButton('Run queue');

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'RunQueue', params: { sessionId: 'session-1' } },
  ]);
});

test('opens the refunds to hand back', async () => {
  mockApi.get('/clubs/club-1/today', buildClubToday({ owedAmount: 2000 }));
  const { navigationActions } = await renderScreen(ConsoleScreen);

  await pressButton('Review');

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'ConsolePayments', params: { clubId: 'club-1', view: 'owed' } },
  ]);
});

test('switches to another club', async () => {
  mockStaffClub({ id: 'club-2' });
  mockApi.get('/clubs/club-2/today', buildClubToday({ courtUsePercent: 12 }));
  await renderScreen(ConsoleScreen);

  await userEvent.press(await screen.findByText('Riverside Pickleball'));
  await selectRadio('Eastside Paddle Club');

  expect(await screen.findByText('12%')).toBeOnTheScreen();
});

test("keeps the Manage list when today's figures fail to load", async () => {
  mockApi.get('/clubs/club-1/today', replyWithError(503, 'unavailable'));
  await renderScreen(ConsoleScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Courts, hours and prices')).toBeOnTheScreen();
});
