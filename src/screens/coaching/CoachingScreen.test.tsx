import { screen } from '@testing-library/react-native';

import type { ClubSummary } from '@/api/generated/api.schemas';
import { buildClubSummary } from '@test/builders/clubs';
import { buildCoachRequest } from '@test/builders/coaching';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { CoachingScreen } from './CoachingScreen';

function renderCoaching(clubs: ClubSummary[] = []) {
  const upcoming = buildCoachRequest({ status: 'paid' });
  const past = buildCoachRequest({ id: 'request-2', status: 'declined' });
  mockApi.get('/me/clubs', createPage(clubs));
  mockApi.get('/me/coach-requests', ({ query }) =>
    createPage([query.scope === 'upcoming' ? upcoming : past]),
  );
  return renderScreen(CoachingScreen);
}

test('lists upcoming lessons before past requests', async () => {
  await renderCoaching();
  await screen.findByText('Declined');

  const [first, second] = screen.getAllByText(/^(Confirmed|Declined)$/);

  expect(first).toHaveTextContent('Confirmed');
  expect(second).toHaveTextContent('Declined');
});

test("Find a coach opens the coaches of the player's only club", async () => {
  const { navigationActions } = await renderCoaching([buildClubSummary()]);

  await pressButton('Find a coach');

  expect(navigationActions).toMatchObject([{ name: 'CoachList', params: { clubId: 'club-1' } }]);
});

test('Find a coach lets a member of several clubs choose one', async () => {
  const clubs = [buildClubSummary(), buildClubSummary({ id: 'club-2', name: 'Eastside' })];
  const { navigationActions } = await renderCoaching(clubs);
  await pressButton('Find a coach');

  await selectRadio(/Eastside/);

  expect(navigationActions).toMatchObject([{ name: 'CoachList', params: { clubId: 'club-2' } }]);
});
