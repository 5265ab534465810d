import * as Notifications from 'expo-notifications';

import type { Reminder, ReminderScheduler } from '../types';
import { CHANNEL_ID, ensureNotificationChannel } from './notificationChannel';

async function replaceGroup(group: string, reminders: Reminder[]): Promise<void> {
  const prefix = `${group}:`;
  await ensureNotificationChannel();
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const { id, title, body, path, triggerAt } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  let previousOperation: Promise<void> = Promise.resolve();

  // Operations run in order: an older one that finished last would restore a cancelled reminder.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    previousOperation = previousOperation.then(operation, operation);
    return previousOperation;
  }

  return {
    replaceGroup: (group, reminders) => enqueueOperation(() => replaceGroup(group, reminders)),
    clear: () => enqueueOperation(clearNotifications),
  };
}
