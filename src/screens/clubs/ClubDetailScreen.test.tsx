import { act, screen } from '@testing-library/react-native';

import type { Club } from '@/api/generated/api.schemas';
import { ALL_FEATURES, buildClub } from '@test/builders/clubs';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ClubDetailScreen } from './ClubDetailScreen';

async function renderClub(overrides: Partial<Club> = {}) {
  mockApi.get('/clubs/club-1', buildClub(overrides));
  const result = await renderScreen(ClubDetailScreen, { params: { clubId: 'club-1' } });
  await screen.findByRole('heading', { name: 'Riverside Pickleball' });
  return result;
}

test.each([
  ['Courts', 'CourtAvailability'],
  ['Sessions', 'SessionList'],
  ['Coaches', 'CoachList'],
  ['Your rewards', 'RewardHistory'],
  ['Book a court', 'CourtAvailability'],
])('%s opens %s', async (label, routeName) => {
  const { navigationActions } = await renderClub();

  await pressButton(new RegExp(label));

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: routeName, params: { clubId: 'club-1' } },
  ]);
});

test.each([
  ['booking', 'Courts'],
  ['booking', 'Book a court'],
  ['openPlay', 'Sessions'],
  ['coaching', 'Coaches'],
  ['queue', 'Live queue'],
])('with %s off, hides %s', async (feature, label) => {
  await renderClub({ features: { ...ALL_FEATURES, [feature]: false } });

  expect(screen.queryByText(label)).not.toBeOnTheScreen();
});

test('shows the reward balance and its value', async () => {
  await renderClub({ rewardBalance: 500, rewardValue: 2500 });

  expect(screen.getByText('500 points')).toBeOnTheScreen();
  expect(screen.getByText('Worth $25.00')).toBeOnTheScreen();
});

test('shows no balance when rewards are off', async () => {
  await renderClub({ rewardBalance: null, rewardValue: null });

  expect(screen.queryByText('Your rewards')).not.toBeOnTheScreen();
});

test('shows the next opening of a closed club', async () => {
  await renderClub({ isOpen: false, closesAt: null, opensAt: '2027-06-02T06:00:00-05:00' });

  expect(screen.getByText(/Opens Wed 6 AM/)).toBeOnTheScreen();
});

test('offers Leave after joining', async () => {
  await renderClub();
  mockApi.post('/clubs/club-1/join');
  mockApi.get('/clubs/club-1', buildClub({ role: 'member' }));

  await pressButton(/Join/);

  expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});

test('offers Join after a confirmed leave', async () => {
  await renderClub({ role: 'member' });
  mockApi.post('/clubs/club-1/leave');
  mockApi.get('/clubs/club-1', buildClub());
  await pressButton(/Leave/);

  await pressButton(/Leave club/);

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('explains why the last staff member cannot leave', async () => {
  await renderClub({ role: 'staff' });
  mockApi.post('/clubs/club-1/leave', replyWithError(409, 'last_staff_member'));
  await pressButton(/Leave/);

  await pressButton(/Leave club/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/staff/);
});

test.each(['Join', 'Book a court'])('disables %s while offline', async (label) => {
  const { services } = await renderClub();

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByRole('button', { name: label })).toBeDisabled();
});

test('disables booking for a suspended member', async () => {
  await renderClub({ suspended: true });

  expect(screen.getByRole('button', { name: 'Book a court' })).toBeDisabled();
});

test("opens directions to the club's coordinates", async () => {
  const { services } = await renderClub();

  await pressButton(/Directions/);

  expect(services.systemApps.destinations).toEqual([
    { name: 'Riverside Pickleball', lat: 30.26, lng: -97.74 },
  ]);
});

test('shares a link to the club', async () => {
  const { services } = await renderClub();

  await pressButton(/Share club/);

  expect(services.shareSheet.texts).toEqual([expect.stringMatching(/clubs\/club-1$/)]);
});

test('a link that was cut short says that the club was not found', async () => {
  mockApi.get('/clubs/club', replyWithError(400, 'malformed_request', { field: 'id' }));

  await renderScreen(ClubDetailScreen, { params: { clubId: 'club' } });

  expect(await screen.findByText(/We couldn't find that/)).toBeOnTheScreen();
});
