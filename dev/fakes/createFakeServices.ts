import type { Services } from '@/services/types';

import { FakeCalendar } from './FakeCalendar';
import { FakeLinkSource } from './FakeLinkSource';
import { FakeLiveStatus } from './FakeLiveStatus';
import { FakeLocation } from './FakeLocation';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePushGateway } from './FakePushGateway';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSystemApps } from './FakeSystemApps';
import { FakeTokenStore } from './FakeTokenStore';

export type FakeServices = ReturnType<typeof createFakeServices>;

declare global {
  /** Set by the development entry, for the debugger console and the end-to-end tests. */
  var fakeServices: FakeServices;
}

/** `report` receives a description of each action that would have left the app. */
export function createFakeServices(apiBaseUrl: string, report: (text: string) => void = () => {}) {
  return {
    apiBaseUrl,
    tokenStore: new FakeTokenStore(),
    location: new FakeLocation(),
    networkStatus: new FakeNetworkStatus(),
    pushGateway: new FakePushGateway(),
    reminderScheduler: new FakeReminderScheduler(),
    liveStatus: new FakeLiveStatus(),
    calendar: new FakeCalendar(),
    photoPicker: new FakePhotoPicker(),
    linkSource: new FakeLinkSource(),
    systemApps: new FakeSystemApps(report),
    shareSheet: new FakeShareSheet(report),
  } satisfies Services;
}
