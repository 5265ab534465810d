import Constants from 'expo-constants';

import type { Services } from '../types';
import { deviceCalendar } from './calendar';
import { deviceLinkSource } from './linkSource';
import { createDeviceLiveStatus } from './liveStatus';
import { deviceLocation } from './location';
import { createDeviceNetworkStatus } from './networkStatus';
import { devicePhotoPicker } from './photoPicker';
import { createDevicePushGateway } from './pushGateway';
import { createDeviceReminderScheduler } from './reminderScheduler';
import { deviceShareSheet } from './shareSheet';
import { deviceSystemApps } from './systemApps';
import { deviceTokenStore } from './tokenStore';

function readApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') {
    throw new Error(
      'extra.apiBaseUrl is missing from the app config: set API_BASE_URL and rebuild',
    );
  }
  return apiBaseUrl;
}

export function createDeviceServices(): Services {
  const apiBaseUrl = readApiBaseUrl();
  return {
    apiBaseUrl,
    tokenStore: deviceTokenStore,
    location: deviceLocation,
    networkStatus: createDeviceNetworkStatus(apiBaseUrl),
    pushGateway: createDevicePushGateway(),
    reminderScheduler: createDeviceReminderScheduler(),
    liveStatus: createDeviceLiveStatus(),
    calendar: deviceCalendar,
    photoPicker: devicePhotoPicker,
    linkSource: deviceLinkSource,
    systemApps: deviceSystemApps,
    shareSheet: deviceShareSheet,
  };
}
