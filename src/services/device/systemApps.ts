import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemApps } from '../types';

export const deviceSystemApps: SystemApps = {
  async openDirections({ lat, lng, name }) {
    const label = encodeURIComponent(name);
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lng}&q=${label}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    );
  },
  openSettings: () => Linking.openSettings(),
};
