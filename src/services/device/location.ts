import * as Location from 'expo-location';

import type { LocationProvider } from '../types';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

export const deviceLocation: LocationProvider = {
  permission: {
    getStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
    request: async () => (await Location.requestForegroundPermissionsAsync()).status,
  },
  async getPosition() {
    // A new fix can take many seconds indoors.
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Declining Android's dialog refocuses the app, which refetches and would show it again.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
