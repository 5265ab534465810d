import { screen, userEvent } from '@testing-library/react-native';

import { ALL_FEATURES, buildClub } from '@test/builders/clubs';
import { buildSession } from '@test/builders/sessions';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { ConsoleSessionsScreen } from './ConsoleSessionsScreen';

async function openSessionActions(club = buildClub()) {
  mockApi.get('/clubs/club-1', club);
  mockApi.get('/clubs/club-1/sessions', createPage([buildSession({ repeatsWeekly: true })]));
  const result = await renderScreen(ConsoleSessionsScreen, { params: { clubId: 'club-1' } });
  await screen.findByText(club.name);
  await pressButton(/Saturday Social/);
  return result;
}

test('links a session to its queue', async () => {
  const { navigationActions } = await openSessionActions();

  await pressButton(/Run the queue/);

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'RunQueue', params: { sessionId: 'session-1' } },
  ]);
});

test('hides the queue at a club that has it off', async () => {
  await openSessionActions(buildClub({ features: { ...ALL_FEATURES, queue: false } }));

  expect(screen.getByText('Edit session')).toBeOnTheScreen();
  expect(screen.queryByText('Run the queue')).not.toBeOnTheScreen();
});

test('cancels all following weeks with a reason', async () => {
  mockApi.post('/sessions/session-1/cancel', buildSession({ status: 'cancelled' }));
  await openSessionActions();
  await pressButton(/Cancel session/);
  await selectRadio('This and all following');
  await userEvent.paste(screen.getByLabelText('Reason (optional)'), 'Resurfacing');

  await pressButton('Cancel these sessions');

  await screen.findByText('Sessions cancelled');
  expect(mockApi.getRequests('POST', '/sessions/session-1/cancel')[0]?.body).toEqual({
    reason: 'Resurfacing',
    includeFollowing: true,
  });
});
