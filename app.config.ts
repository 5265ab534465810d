import type { ExpoConfig } from 'expo/config';

const BRAND_DARK_COLOR = '#0E3B41';
const BRAND_COLOR = '#2C7E88';
const BUNDLE_IDENTIFIER = 'com.dinkline.app';

const apiBaseUrl = process.env.API_BASE_URL;

// Release builds block cleartext traffic, so such a build could not reach its server.
if (process.env.NODE_ENV === 'production' && !apiBaseUrl?.startsWith('https://')) {
  throw new Error(`API_BASE_URL must be an https:// URL in a release build, got ${apiBaseUrl}`);
}

const config: ExpoConfig = {
  name: 'Dinkline',
  slug: 'dinkline',
  scheme: 'dinkline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The navigator keeps screens upright, except for the queue board.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Permits HTTP only to the local network, where the development server runs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_DARK_COLOR,
    },
    // Without it, Android 12 and later can deliver a reminder after the turn that it announces.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The system's event form and photo picker need no permission.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_DARK_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_IDENTIFIER}.widgets`,
        groupIdentifier: `group.${BUNDLE_IDENTIFIER}`,
        enableAndroid: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Dinkline uses your location to show the clubs nearest you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: 'Dinkline adds the games you choose to your calendar.',
        writeOnlyCalendarPermission: 'Dinkline adds the games you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Dinkline uses the photo you choose as your club’s picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiBaseUrl },
};

export default config;
