import { buildMe } from '@test/builders/account';
import { buildClubSummary } from '@test/builders/clubs';
import { createPage, dropConnection, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { createTestServices } from '@test/testServices';
import { act, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/services/types';
import { fillField, pressButton } from '@test/userActions';

import { HomeScreen } from './HomeScreen';

const riverside = buildClubSummary({ role: 'member', rewardBalance: 500 });
const eastside = buildClubSummary({ id: 'club-2', name: 'Eastside Paddle', distanceMeters: 1931 });

function renderHome(locationStatus: PermissionStatus = 'granted') {
  const services = createTestServices();
  services.location.permission.status = locationStatus;
  return renderScreen(HomeScreen, { services });
}

beforeEach(() => {
  mockApi.get('/me', buildMe());
  mockApi.get('/me/clubs', createPage([]));
  mockApi.get('/clubs', createPage([eastside]));
});

test('greets the player by first name', async () => {
  await renderHome();

  expect(await screen.findByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
});

test('says that no clubs are joined yet', async () => {
  await renderHome();

  expect(await screen.findByText('No clubs joined yet')).toBeOnTheScreen();
});

test('shows a joined club with its points', async () => {
  mockApi.get('/me/clubs', createPage([riverside]));

  await renderHome();

  expect(await screen.findByText('500 points')).toBeOnTheScreen();
});

test("searches for clubs at the phone's position", async () => {
  await renderHome();

  await screen.findByText('1.2 mi · 2 courts · from $20/hr');

  expect(mockApi.getRequests('GET', '/clubs')[0]?.query).toEqual({
    lat: '30.2672',
    lng: '-97.7431',
  });
});

test('omits joined clubs from the nearby list', async () => {
  mockApi.get('/clubs', createPage([riverside, eastside]));

  await renderHome();

  await screen.findByText('Eastside Paddle');
  expect(screen.queryByText('Riverside Pickleball')).not.toBeOnTheScreen();
});

test('opens a club from the nearby list', async () => {
  const { navigationActions } = await renderHome();

  await pressButton(/Eastside Paddle/);

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'ClubDetail', params: { clubId: 'club-2' } },
  ]);
});

test('lists nearby clubs once the player allows location', async () => {
  await renderHome('undetermined');

  await pressButton('Use my location');

  expect(await screen.findByText('Eastside Paddle')).toBeOnTheScreen();
});

test('searches by the trimmed city when location is refused', async () => {
  await renderHome('denied');

  await fillField('Search by city', ' Austin ');

  await screen.findByText('Eastside Paddle');
  expect(mockApi.getRequests('GET', '/clubs').map(({ query }) => query)).toEqual([
    { city: 'Austin' },
  ]);
});

test('names the city when it has no clubs', async () => {
  mockApi.get('/clubs', createPage([]));
  await renderHome('denied');

  await fillField('Search by city', 'Marfa');

  expect(await screen.findByText('No clubs in “Marfa”')).toBeOnTheScreen();
});

test('opens Settings when location is refused', async () => {
  const { services } = await renderHome('denied');

  await pressButton('Settings');

  expect(services.systemApps.settingsOpenCount).toBe(1);
});

test('offers the city search when the phone has no position', async () => {
  const services = createTestServices();
  services.location.position = null;

  await renderScreen(HomeScreen, { services });

  expect(await screen.findByLabelText('Search by city')).toBeOnTheScreen();
});

test('shows joined clubs when the nearby search fails', async () => {
  mockApi.get('/me/clubs', createPage([riverside]));
  mockApi.get('/clubs', dropConnection);

  await renderHome();

  await screen.findByRole('button', { name: 'Retry' });
  expect(await screen.findByText('Riverside Pickleball')).toBeOnTheScreen();
});

test('keeps the clubs on screen while offline', async () => {
  const { services } = await renderHome();
  await screen.findByText('Eastside Paddle');

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Eastside Paddle')).toBeOnTheScreen();
});

test('collapses joined clubs beyond the third until asked', async () => {
  const clubs = [1, 2, 3, 4].map((number) =>
    buildClubSummary({ id: `club-${number}`, name: `Club ${number}` }),
  );
  mockApi.get('/me/clubs', createPage(clubs));
  await renderHome();

  await pressButton('Show all 4 clubs');

  expect(screen.getByText('Club 4')).toBeOnTheScreen();
});
