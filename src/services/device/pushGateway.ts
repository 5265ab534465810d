import * as Notifications from 'expo-notifications';

import { setPushToken } from '@/api/generated/account';

import type { PermissionStatus, PushGateway } from '../types';
import { CHANNEL_ID, ensureNotificationChannel } from './notificationChannel';

/** Android 13 and later report `denied` before the first prompt, so `status` alone is not enough. */
function toPermissionStatus({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export function createDevicePushGateway(): PushGateway {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: {
      getStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
      async request() {
        await ensureNotificationChannel();
        return toPermissionStatus(await Notifications.requestPermissionsAsync());
      },
    },
    // Android issues a token only to builds that include a vendor's push configuration.
    getToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null,
      ),
    register: (token) => setPushToken({ token }),
    async send(userId, kind, body, options) {
      await ensureNotificationChannel();
      await Notifications.scheduleNotificationAsync({
        content: {
          title: options?.title,
          body,
          sound: true,
          data: { userId, kind, path: options?.path },
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
