import {
  buildCourtEntry,
  buildQueue,
  buildQueueEntry,
  OWN_NAME,
  QUEUE_PATH,
  SESSION_ID,
} from '@test/builders/queue';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { act, screen, within } from '@testing-library/react-native';

import type { Queue } from '@/api/generated/api.schemas';
import { pressButton, selectRadio } from '@test/userActions';

import { LiveQueueScreen } from './LiveQueueScreen';

async function renderQueue(queue: Queue) {
  mockApi.get(QUEUE_PATH, queue);
  const result = await renderScreen(LiveQueueScreen, { params: { sessionId: SESSION_ID } });
  await screen.findByTestId('queue-status');
  return result;
}

function getStatusCard() {
  return within(screen.getByTestId('queue-status'));
}

test('shows the position and the estimated wait', async () => {
  await renderQueue(buildQueue());

  expect(getStatusCard().getByText('2nd')).toBeOnTheScreen();
  expect(getStatusCard().getByText('~9 min')).toBeOnTheScreen();
});

test('polling shows the assigned court without any event', async () => {
  await renderQueue(buildQueue());

  mockApi.get(QUEUE_PATH, buildQueue({ entries: [buildCourtEntry([OWN_NAME, 'Alex'])] }));

  expect(await getStatusCard().findByText('Court 1', {}, { timeout: 5_000 })).toBeOnTheScreen();
});

test('checks in a joined player', async () => {
  await renderQueue(buildQueue({ entries: [] }));
  mockApi.post(`${QUEUE_PATH}/check-in`, buildQueue());
  mockApi.get(QUEUE_PATH, buildQueue());

  await pressButton('Check in');

  expect(await screen.findByText('2nd')).toBeOnTheScreen();
  expect(mockApi.getRequests('POST', `${QUEUE_PATH}/check-in`)).toHaveLength(1);
});

test('disables check-in before it opens', async () => {
  await renderQueue(buildQueue({ status: 'scheduled', entries: [], canCheckIn: false }));

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test('starts a break', async () => {
  await renderQueue(buildQueue());
  const onBreak = buildQueue({ entries: [buildQueueEntry([OWN_NAME], { isOnBreak: true })] });
  mockApi.post(`${QUEUE_PATH}/break`, onBreak);
  mockApi.get(QUEUE_PATH, onBreak);

  await pressButton('Take a break');

  await screen.findByRole('button', { name: "I'm back" });
  expect(mockApi.getRequests('POST', `${QUEUE_PATH}/break`)[0]?.body).toEqual({ isOnBreak: true });
});

test('asks before leaving', async () => {
  await renderQueue(buildQueue());

  await pressButton('Leave queue');

  expect(screen.getByText('Leave the queue?')).toBeOnTheScreen();
  expect(mockApi.getRequests('POST', `${QUEUE_PATH}/leave`)).toEqual([]);
});

test('keeps the last known state offline and disables its actions', async () => {
  const { services } = await renderQueue(buildQueue());

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByText(/You're offline. Last updated/)).toBeOnTheScreen();
  expect(getStatusCard().getByText('2nd')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take a break' })).toBeDisabled();
});

test("opens the match form with the crew's players filled in", async () => {
  const matchOffer = { crewId: 'crew-1', crewName: 'Net Gains', userIds: ['user-1', 'user-2'] };
  const { navigationActions } = await renderQueue(buildQueue({ matchOffer }));

  await pressButton('Record it');

  expect(navigationActions).toEqual([
    {
      type: 'NAVIGATE',
      name: 'RecordMatch',
      params: { crewId: 'crew-1', playerIds: ['user-1', 'user-2'] },
    },
  ]);
});

describe('a large session', () => {
  const courts = Array.from({ length: 26 }, (_, index) => ({
    id: `court-${index + 1}`,
    label: `Court ${index + 1}`,
    gameStartedAt: null,
  }));
  const longStack = Array.from({ length: 40 }, (_, index) =>
    buildQueueEntry([index === 39 ? OWN_NAME : `Player${index + 1}`], { position: index + 1 }),
  );

  test('shows the courts of the selected page', async () => {
    await renderQueue(buildQueue({ courts }));

    await selectRadio('Courts 25–26');

    expect(screen.getAllByTestId(/^court-/)).toEqual([
      screen.getByTestId('court-Court 25'),
      screen.getByTestId('court-Court 26'),
    ]);
  });

  test("opens on the page of the player's court", async () => {
    const entries = [{ ...buildCourtEntry([OWN_NAME]), courtId: 'court-14' }];

    await renderQueue(buildQueue({ courts, entries }));

    expect(screen.getByRole('radio', { name: 'Courts 13–24' })).toBeChecked();
    expect(screen.getByTestId('court-Court 14')).toHaveTextContent(/You/);
  });

  test("keeps the player's row in a collapsed stack", async () => {
    await renderQueue(buildQueue({ entries: longStack }));

    expect(screen.getByText('You')).toBeOnTheScreen();
    expect(screen.queryByText('Player39')).not.toBeOnTheScreen();
  });

  test('shows the rest of the stack on request', async () => {
    await renderQueue(buildQueue({ entries: longStack }));

    await pressButton('Show all');

    expect(screen.getByText('Player39')).toBeOnTheScreen();
  });
});
