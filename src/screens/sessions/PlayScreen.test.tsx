import { screen, waitFor } from '@testing-library/react-native';

import type { CourtSearchResult } from '@/api/generated/api.schemas';
import { buildHold, buildOffer, OPEN_HOLD_CHECKOUT } from '@test/builders/bookings';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio } from '@test/userActions';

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
  await fillField('Search by city', 'Austin');
  await waitFor(() => expect(getLastQuery()).toMatchObject({ city: 'Austin' }));
  return result;
}

const getLastQuery = () => mockApi.getRequests('GET', '/availability').at(-1)?.query;

test('a search result books in one press', async () => {
  mockApi.post('/bookings', buildHold());
  const { navigationActions } = await searchCity([RESULT]);

  await pressButton(/^Book Riverside/);

  await waitFor(() => expect(navigationActions).toEqual([OPEN_HOLD_CHECKOUT]));
});

test('another duration repeats the search', async () => {
  await searchCity([RESULT]);

  await selectRadio('90 min');

  await waitFor(() => expect(getLastQuery()).toMatchObject({ city: 'Austin', minutes: '90' }));
});

test('a search with no result says what to change', async () => {
  await searchCity([]);

  expect(await screen.findByText(/^Try another time/)).toBeOnTheScreen();
});

/** Serves pages with no result, each with a cursor, except for the pages in `resultsByPage`. */
function renderPagedSearch(resultsByPage: Record<number, CourtSearchResult[]>) {
  mockApi.get('/availability', ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    return createPage(resultsByPage[pageIndex] ?? [], String(pageIndex + 1));
  });
  return renderScreen(PlayScreen, { params: { view: 'courts' } });
}

test('the search continues past pages with no result', async () => {
  await renderPagedSearch({ 2: [RESULT] });

  expect(await screen.findByText('Riverside Pickleball')).toBeOnTheScreen();
});

test('the search pauses after five empty pages without claiming that nothing is free', async () => {
  await renderPagedSearch({});

  await screen.findByText('More clubs to check');

  expect(mockApi.getRequests('GET', '/availability')).toHaveLength(5);
  expect(screen.queryByText(/^No courts free/)).toBeNull();
});

test('Search more clubs continues a paused search', async () => {
  await renderPagedSearch({ 6: [RESULT] });

  await pressButton('Search more clubs');

  expect(await screen.findByText('Riverside Pickleball')).toBeOnTheScreen();
});

test('Search more clubs extends a list that is too short to scroll', async () => {
  await renderPagedSearch({
    0: [RESULT],
    2: [{ ...RESULT, clubId: 'club-2', clubName: 'Eastside' }],
  });

  await pressButton('Search more clubs');

  expect(await screen.findByText('Eastside')).toBeOnTheScreen();
});
