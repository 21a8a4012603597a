import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.deskline.mobile';
const ACCENT_COLOR = '#968ff8';

const config: ExpoConfig = {
  name: 'Deskline',
  slug: 'deskline',
  scheme: 'deskline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS shows it when WebRTC tries a private address of the phone system.
      NSLocalNetworkUsageDescription:
        'Deskline connects your calls directly when your phone system is on the same network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // A backup would copy the cached calls and messages off the phone.
    allowBackup: false,
    // The template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    [
      'expo-contacts',
      {
        contactsPermission:
          'Deskline shows who is calling, and lets you call and text your contacts. They stay on this phone.',
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      './plugins/call-task',
      {
        microphonePermission: 'Deskline uses the microphone for calls and to record greetings.',
        // The server ends unanswered calls; these limits apply only if the app never hears of it.
        incomingCallTimeout: 75,
        outgoingCallTimeout: 300,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    './plugins/notification-images',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Deskline uses the camera to take photos that you send in messages.',
        photosPermission: 'Deskline sends the photos that you choose in messages.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#f1f2f7',
        dark: { backgroundColor: '#111318' },
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL?.replace(/\/+$/, '') },
};

export default config;
