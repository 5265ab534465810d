import * as Notifications from 'expo-notifications';

import type { LinkSource } from '../types';
import { urlLinkSource } from './urlLinkSource';

function getResponseUrl(response: Notifications.NotificationResponse | null): string | null {
  const path = response?.notification.request.content.data?.path;
  return typeof path === 'string' ? urlLinkSource.createUrl(path) : null;
}

/** Links opened from other apps and from tapped notifications. */
export const deviceLinkSource: LinkSource = {
  createUrl: urlLinkSource.createUrl,
  async getLaunchUrl() {
    const notificationUrl = getResponseUrl(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return notificationUrl ?? urlLinkSource.getLaunchUrl();
  },
  subscribe(listener) {
    const unsubscribeFromUrls = urlLinkSource.subscribe(listener);
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      // Android can remount the app in the same process, and must not launch at this path then.
      Notifications.clearLastNotificationResponse();
      const url = getResponseUrl(response);
      if (url !== null) {
        listener(url);
      }
    });
    return () => {
      unsubscribeFromUrls();
      subscription.remove();
    };
  },
};
