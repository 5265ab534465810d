import { buildQueue, OWN_NAME, QUEUE_PATH } from '@test/builders/queue';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CrewQueueCard } from './CrewQueueCard';

async function openQueueUpSheet() {
  const memberIds = [OWN_NAME, 'Alex', 'Sam'].map((name) => `user-${name}`);
  mockApi.get('/me/active-queue', { queue: buildQueue() });
  await renderScreen(() => <CrewQueueCard crewId="crew-1" memberIds={memberIds} />);
  await pressButton('Queue up');
}

test('combines the user with the picked members', async () => {
  mockApi.post(`${QUEUE_PATH}/combine`, buildQueue());
  await openQueueUpSheet();

  await fireEvent.press(screen.getByRole('checkbox', { name: /Alex/ }));
  await pressButton('Queue together');

  await waitFor(() => expect(screen.queryByText('Queue up together')).toBeNull());
  expect(mockApi.getRequests('POST', `${QUEUE_PATH}/combine`)[0]?.body).toEqual({
    crewId: 'crew-1',
    userIds: [`user-${OWN_NAME}`, 'user-Alex'],
  });
});

test('disables a member whose party would make more than four', async () => {
  await openQueueUpSheet();

  expect(screen.getByRole('checkbox', { name: /Sam/ })).toBeDisabled();
});
