import * as Notifications from 'expo-notifications';

export const CHANNEL_ID = 'updates';

/** Android needs a channel before it prompts for permission or shows anything. iOS ignores it. */
export async function ensureNotificationChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Updates and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}
