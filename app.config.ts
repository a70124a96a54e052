import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';

const APP_ID = 'app.hearthfile.vault';
/** Increase it for each upload to either store. */
const BUILD_NUMBER = 1;

const PRIMARY_COLOR = '#1D4ED8';
const LIGHT_BACKGROUND_COLOR = '#F3F5F8';
const DARK_BACKGROUND_COLOR = '#0B0F14';

const cameraPermission =
  'Hearthfile uses the camera to photograph your documents and to scan a key card.';
const photosPermission = 'Hearthfile adds only the photos that you choose to your vault.';
const addPhotosPermission = 'Hearthfile saves a picture to your photos only when you ask it to.';
const faceIDPermission = 'Hearthfile uses Face ID to unlock your vault.';

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function assertServerUrl(serverUrl = ''): void {
  if (z.url({ protocol: /^https$/ }).safeParse(serverUrl).success) return;
  throw new Error(
    `A release build requires EXPO_PUBLIC_SERVER_URL to be an https URL, got "${serverUrl}". ` +
      'See docs/releasing.md.',
  );
}

export default function createConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV before it builds a release bundle, under Xcode and Gradle too.
  if (process.env.NODE_ENV === 'production') assertServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

  return {
    name: 'Hearthfile',
    slug: 'hearthfile',
    scheme: 'hearthfile',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      // The share sheet's "Save Image" action runs with the app's own permissions.
      infoPlist: { NSPhotoLibraryAddUsageDescription: addPhotosPermission },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: PRIMARY_COLOR,
      },
      allowBackup: false,
      permissions: ['com.android.vending.BILLING'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { root: './src/app', sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 96,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      [
        'expo-build-properties',
        {
          // The iOS 27 SDK requires the scene lifecycle.
          ios: { enableSceneSupport: true },
          // Gradle resolves this path from android/app.
          android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        },
      ],
      ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
      ['expo-local-authentication', { faceIDPermission }],
      ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
      'react-native-quick-crypto',
      ['./plugins/withAccentColor', { light: PRIMARY_COLOR, dark: '#8AA6F8' }],
      './plugins/withLegacyCameraPermission',
      ['./plugins/withNotificationIcon', { imagePath: './assets/notification-icon.png' }],
      './plugins/withoutDeviceTransfer',
      './plugins/withoutTelemetry',
    ],
  };
}
