import type { ExpoConfig } from 'expo/config';

const BRAND_DARK_COLOR = '#0E3B41';
const BRAND_COLOR = '#2C7E88';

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
    bundleIdentifier: 'com.dinkline.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'com.dinkline.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_DARK_COLOR,
    },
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
    ['expo-widgets', { enableAndroid: true }],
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
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
