import { act, screen, waitFor } from '@testing-library/react-native';

import type { UpcomingItem } from '@/api/generated/api.schemas';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { buildNotification, buildUpcomingItem } from '@test/builders/notifications';
import { createPage, mockApi, replyWithError } from '@test/mockApi';
import { mockEventStream } from '@test/mockEventStream';
import { renderScreen } from '@test/renderScreen';
import { createTestServices, TEST_USER_ID } from '@test/testServices';
import { pressButton } from '@test/userActions';

import { BackgroundSync } from './BackgroundSync';

function SyncedBell() {
  return (
    <>
      <NotificationsButton />
      <BackgroundSync />
    </>
  );
}

const mockUnreadCount = (count: number) => mockApi.get('/me/notifications/unread-count', { count });
const mockUpcoming = (items: UpcomingItem[]) => mockApi.get('/me/upcoming', createPage(items));
const findBell = (count: number) => screen.findByLabelText(`Notifications, ${count} unread`);

async function renderConnected(services = createTestServices()) {
  const stream = mockEventStream();
  mockUnreadCount(1);
  await renderScreen(SyncedBell, { services });
  await findBell(1);
  await waitFor(() => expect(stream.isConnected()).toBe(true));
  return { services, stream };
}

describe('server events', () => {
  test('presents a streamed notification with a link to its subject', async () => {
    const { services, stream } = await renderConnected();

    stream.sendEvent('notification', buildNotification());

    await waitFor(() =>
      expect(services.pushGateway.sentMessages).toEqual([
        {
          userId: TEST_USER_ID,
          kind: 'booking',
          title: 'Booking confirmed',
          body: 'Court 2 at Riverside Pickleball.',
          path: 'bookings/booking-1',
        },
      ]),
    );
  });

  test('updates the badge even when the push is refused', async () => {
    const { services, stream } = await renderConnected();
    services.pushGateway.isRefusing = true;
    mockUnreadCount(2);

    stream.sendEvent('notification', buildNotification());

    expect(await findBell(2)).toBeOnTheScreen();
  });

  test('refetches the queue once for a queue notification and its event', async () => {
    const { stream } = await renderConnected();
    const countQueueRequests = () => mockApi.getRequests('GET', '/me/active-queue').length;
    const initialCount = countQueueRequests();
    mockUnreadCount(2);

    stream.sendEvent('notification', buildNotification({ kind: 'queue' }));
    stream.sendEvent('queue', { sessionId: 'session-1', version: 8 });

    await findBell(2);
    expect(countQueueRequests()).toBe(initialCount + 1);
  });

  test('refetches after the stream reconnects', async () => {
    const { stream } = await renderConnected();
    mockUnreadCount(3);

    stream.disconnect();

    expect(await findBell(3)).toBeOnTheScreen();
  });

  test('refetches after the phone comes back online', async () => {
    const { services } = await renderConnected();
    await act(() => services.networkStatus.setOnline(false));
    mockUnreadCount(4);

    await act(() => services.networkStatus.setOnline(true));

    expect(await findBell(4)).toBeOnTheScreen();
  });

  test('signs out when the stream rejects the auth token', async () => {
    const { services, stream } = await renderConnected();
    mockApi.get('/events', replyWithError(401, 'unauthenticated'));

    stream.disconnect();

    await waitFor(async () => expect(await services.tokenStore.load()).toBeNull());
  });

  test('registers the push token', async () => {
    const { services } = await renderConnected();

    expect(services.pushGateway.registeredTokens).toEqual(['fake-push-token']);
  });
});

describe('reminders', () => {
  test('schedules a reminder an hour before a lesson', async () => {
    mockUpcoming([buildUpcomingItem({ type: 'lesson', id: 'request-1', title: 'Lesson' })]);

    const { services } = await renderConnected();

    await waitFor(() =>
      expect(services.reminderScheduler.remindersByGroup.upcoming).toEqual([
        {
          id: 'request-1',
          title: 'In an hour: Lesson',
          body: expect.stringMatching(/^Riverside Pickleball · 5:30–7:00 PM/),
          path: 'coach-requests/request-1',
          triggerAt: new Date('2099-06-04T21:30:00Z'),
        },
      ]),
    );
  });

  test('skips an item that starts within the hour', async () => {
    mockUpcoming([buildUpcomingItem({ start: new Date(Date.now() + 30 * 60_000).toISOString() })]);

    const { services } = await renderConnected();

    await waitFor(() => expect(services.reminderScheduler.remindersByGroup.upcoming).toEqual([]));
  });

  test('removes the reminder of a cancelled booking', async () => {
    mockUpcoming([buildUpcomingItem()]);
    const { services, stream } = await renderConnected();
    const getReminders = () => services.reminderScheduler.remindersByGroup.upcoming;
    await waitFor(() => expect(getReminders()).toHaveLength(1));
    mockUpcoming([]);

    stream.sendEvent('notification', buildNotification({ title: 'Booking cancelled' }));

    await waitFor(() => expect(getReminders()).toEqual([]));
  });

  test('schedules reminders once the user accepts the prompt', async () => {
    mockUpcoming([buildUpcomingItem()]);
    const services = createTestServices();
    services.pushGateway.permission.status = 'undetermined';
    await renderScreen(BackgroundSync, { services });

    await pressButton('Turn on alerts');

    await waitFor(() =>
      expect(services.reminderScheduler.remindersByGroup.upcoming).toHaveLength(1),
    );
  });
});
