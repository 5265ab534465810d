import * as Notifications from 'expo-notifications';

import type { Reminder } from '../types';
import { deviceLinkSource } from './linkSource';
import { createDevicePushGateway } from './pushGateway';
import { createDeviceReminderScheduler } from './reminderScheduler';

// Both modules need a phone. The scheduler's stand-in keeps the identifiers of what is scheduled.
const mockScheduledIds = new Set<string>();
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationChannelAsync: async () => null,
  getAllScheduledNotificationsAsync: async () =>
    [...mockScheduledIds].map((identifier) => ({ identifier })),
  scheduleNotificationAsync: async ({ identifier }: { identifier: string }) =>
    mockScheduledIds.add(identifier),
  cancelScheduledNotificationAsync: async (identifier: string) =>
    mockScheduledIds.delete(identifier),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  createURL: (path: string) => `dinkline://${path}`,
  getInitialURL: async () => 'dinkline://clubs/club-1',
}));

function buildReminder(id: string): Reminder {
  return { id, title: 'Title', body: 'Body', path: 'profile', triggerAt: new Date() };
}

beforeEach(() => mockScheduledIds.clear());

test('replacing a group keeps the reminders of other groups', async () => {
  const scheduler = createDeviceReminderScheduler();
  await scheduler.replaceGroup('queue', [buildReminder('turn')]);
  await scheduler.replaceGroup('upcoming', [buildReminder('cancelled')]);

  await scheduler.replaceGroup('upcoming', [buildReminder('booked')]);

  expect([...mockScheduledIds]).toEqual(['queue:turn', 'upcoming:booked']);
});

test('the later of two concurrent replacements wins', async () => {
  const scheduler = createDeviceReminderScheduler();

  await Promise.all([
    scheduler.replaceGroup('upcoming', [buildReminder('cancelled')]),
    scheduler.replaceGroup('upcoming', []),
  ]);

  expect([...mockScheduledIds]).toEqual([]);
});

test("a cold start from a notification launches at the notification's path", async () => {
  const response = {
    notification: { request: { content: { data: { path: 'queue/session-1' } } } },
  };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce(response);

  expect(await deviceLinkSource.getLaunchUrl()).toBe('dinkline://queue/session-1');
});

test('a cold start with no notification launches at the opened URL', async () => {
  expect(await deviceLinkSource.getLaunchUrl()).toBe('dinkline://clubs/club-1');
});

test.each([
  { status: 'denied', canAskAgain: true, expectedStatus: 'undetermined' },
  { status: 'denied', canAskAgain: false, expectedStatus: 'denied' },
  { status: 'granted', canAskAgain: true, expectedStatus: 'granted' },
])(
  'a $status permission with canAskAgain $canAskAgain is $expectedStatus',
  async ({ expectedStatus, ...response }) => {
    (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValueOnce(response);

    expect(await createDevicePushGateway().permission.getStatus()).toBe(expectedStatus);
  },
);
