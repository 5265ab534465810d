import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CourtSearchResult } from '@/api/generated/api.schemas';
import { buildHold, buildOffer, OPEN_HOLD_CHECKOUT } from '@test/builders/bookings';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { PlayScreen } from './PlayScreen';

const RESULT: CourtSearchResult = {
  ...buildOffer(),
  openingDate: '2027-06-03',
  clubName: 'Riverside Pickleball',
  city: 'Austin',
  photoUrl: null,
  distanceMeters: null,
};

async function searchCity(results: CourtSearchResult[]) {
  mockApi.get('/availability', createPage(results));
  const result = await renderScreen(PlayScreen, { params: { view: 'courts' } });
  await fireEvent.changeText(await screen.findByLabelText('Search by city'), 'Austin');
  await waitFor(() => expect(getLastQuery()).toMatchObject({ city: 'Austin' }));
  return result;
}

const getLastQuery = () => mockApi.getRequests('GET', '/availability').at(-1)?.query;

test('a search result books in one press', async () => {
  mockApi.post('/bookings', buildHold());
  const { navigationActions } = await searchCity([RESULT]);

  await fireEvent.press(await screen.findByRole('button', { name: /^Book Riverside/ }));

  await waitFor(() => expect(navigationActions).toEqual([OPEN_HOLD_CHECKOUT]));
});

test('another duration repeats the search', async () => {
  await searchCity([RESULT]);

  await fireEvent.press(await screen.findByRole('radio', { name: '90 min' }));

  await waitFor(() => expect(getLastQuery()).toMatchObject({ city: 'Austin', minutes: '90' }));
});

test('a search with no result says what to change', async () => {
  await searchCity([]);

  expect(await screen.findByText(/^Try another time/)).toBeOnTheScreen();
});
