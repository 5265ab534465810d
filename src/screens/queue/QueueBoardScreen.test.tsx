import { buildQueue, QUEUE_PATH, SESSION_ID } from '@test/builders/queue';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { act, screen } from '@testing-library/react-native';

import { QueueBoardScreen } from './QueueBoardScreen';

function renderBoard() {
  mockApi.get(QUEUE_PATH, buildQueue());
  return renderScreen(QueueBoardScreen, { params: { sessionId: SESSION_ID } });
}

test('shows the players on court, on deck and waiting', async () => {
  await renderBoard();

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
  expect(screen.getByText('Priya')).toBeOnTheScreen();
  expect(screen.getByText('3 Alex')).toBeOnTheScreen();
});

test('says that it is not updating while offline', async () => {
  const { services } = await renderBoard();
  await screen.findByText('Ana');

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByText('Offline, not updating')).toBeOnTheScreen();
});
