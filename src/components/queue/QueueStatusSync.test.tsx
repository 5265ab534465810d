import { buildCourtEntry, buildQueue, OWN_NAME } from '@test/builders/queue';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { waitFor } from '@testing-library/react-native';

import type { Queue } from '@/api/generated/api.schemas';

import { QueueStatusSync } from './QueueStatusSync';

async function renderSync(queue: Queue | null) {
  mockApi.get('/me/active-queue', { queue });
  const { services } = await renderScreen(QueueStatusSync);
  await waitFor(() => expect(services.liveStatus.states).toHaveLength(1));
  return {
    content: services.liveStatus.states[0],
    reminders: services.reminderScheduler.remindersByGroup.queue,
  };
}

test('mirrors the position to the live status', async () => {
  const { content } = await renderSync(buildQueue());

  expect(content).toMatchObject({
    label: 'Waiting',
    headline: '2nd in the stack',
    path: 'queue/session-1',
  });
});

test('schedules a reminder three minutes before the estimated turn', async () => {
  const { content, reminders } = await renderSync(buildQueue());

  expect(reminders?.map(({ triggerAt }) => Number(content?.turnAt) - triggerAt.getTime())).toEqual([
    180_000,
  ]);
});

test('clears the reminder on court', async () => {
  const { reminders } = await renderSync(buildQueue({ entries: [buildCourtEntry([OWN_NAME])] }));

  expect(reminders).toEqual([]);
});

test('hides the live status without an active queue', async () => {
  const { content } = await renderSync(null);

  expect(content).toBeNull();
});
