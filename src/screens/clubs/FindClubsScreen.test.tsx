import { buildClubSummary } from '@test/builders/clubs';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';
import { screen } from '@testing-library/react-native';

import { FindClubsScreen } from './FindClubsScreen';

const nearbyClub = buildClubSummary({ distanceMeters: 1287 });
const denverClub = buildClubSummary({ id: 'club-2', name: 'Mile High Dinks', city: 'Denver' });

async function searchDenver() {
  mockApi.get('/clubs', ({ query }) => createPage([query.city ? denverClub : nearbyClub]));
  await renderScreen(FindClubsScreen);
  await screen.findByText(nearbyClub.name);
  await fillField('Search by city', 'den');
}

test('replaces the nearby clubs with those of the typed city', async () => {
  await searchDenver();

  await screen.findByText(denverClub.name);

  expect(screen.queryByText(nearbyClub.name)).not.toBeOnTheScreen();
});

test('returns to the nearby clubs when the search is cleared', async () => {
  await searchDenver();
  await screen.findByText(denverClub.name);

  await pressButton('Clear search');

  expect(await screen.findByText(nearbyClub.name)).toBeOnTheScreen();
});
