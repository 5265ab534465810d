import { screen, waitFor } from '@testing-library/react-native';

import { buildNotification } from '@test/builders/notifications';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { createTestServices } from '@test/testServices';
import { pressButton } from '@test/userActions';

import { NotificationsScreen } from './NotificationsScreen';

function mockNotification({ read }: { read: boolean }) {
  mockApi.get('/me/notifications', createPage([buildNotification({ read })]));
  mockApi.get('/me/notifications/unread-count', { count: read ? 0 : 1 });
}

test('shows the empty state', async () => {
  mockApi.get('/me/notifications', createPage([]));

  await renderScreen(NotificationsScreen);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('marks a notification read when it is opened', async () => {
  mockNotification({ read: false });
  mockApi.post('/notifications/notification-1/read', () => mockNotification({ read: true }));
  await renderScreen(NotificationsScreen);

  await pressButton(/^New: Booking confirmed/);

  expect(await screen.findByRole('button', { name: /^Booking confirmed/ })).toBeOnTheScreen();
});

test('marks every notification read', async () => {
  mockNotification({ read: false });
  mockApi.post('/me/notifications/read', () => mockNotification({ read: true }));
  await renderScreen(NotificationsScreen);

  await pressButton('Mark all read');

  await waitFor(() => expect(screen.queryByText('1 unread')).not.toBeOnTheScreen());
  expect(await screen.findByRole('button', { name: /^Booking confirmed/ })).toBeOnTheScreen();
});

test('offers Settings after the permission was refused', async () => {
  mockNotification({ read: true });
  const services = createTestServices();
  services.pushGateway.permission.status = 'denied';
  await renderScreen(NotificationsScreen, { services });

  await pressButton('Settings');

  expect(services.systemApps.settingsOpenCount).toBe(1);
});
