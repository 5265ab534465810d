import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';
import { deviceLocation } from '@/services/device/location';
import { createDeviceNetworkStatus } from '@/services/device/networkStatus';
import { devicePhotoPicker } from '@/services/device/photoPicker';
import { urlLinkSource } from '@/services/device/urlLinkSource';
import type { Services } from '@/services/types';
import { showInfoToast } from '@/shared/helpers/toast';

import { createFakeServices } from './fakes/createFakeServices';

// Hides inactive tabs in the browser preview too. Phones do so by default.
enableScreens();

// The API runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
const apiBaseUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;

globalThis.fakeServices = createFakeServices(apiBaseUrl, (text) =>
  showInfoToast('In a release build this opens:', text),
);

// These work in Expo Go and in a browser, so they need no fake.
const services: Services = {
  ...globalThis.fakeServices,
  location: deviceLocation,
  networkStatus: createDeviceNetworkStatus(apiBaseUrl),
  linkSource: urlLinkSource,
  photoPicker: devicePhotoPicker,
};

declare global {
  /** Restarts the app from its stored state, without loading the bundle again. */
  var relaunchApp: () => void;
}

function DevelopmentApp() {
  const [launchCount, setLaunchCount] = useState(0);
  useEffect(() => {
    globalThis.relaunchApp = () => setLaunchCount((count) => count + 1);
  }, []);
  return <App key={launchCount} services={services} />;
}

registerRootComponent(DevelopmentApp);
