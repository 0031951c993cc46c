// Expo transpiles only this file; the hook lets it import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withBoundedPermissions } from './plugins/withBoundedPermissions';
import { withoutUnusedIosCapabilities } from './plugins/withoutUnusedIosCapabilities';

const APPLICATION_ID = 'app.aviso.reminders';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Aviso uses the camera to scan a document and suggest a reminder. The picture stays on your phone.',
    NSPhotoLibraryUsageDescription:
      'Aviso reads the photo you choose to suggest a reminder. The picture stays on your phone.',
  },
  fr: {
    NSCameraUsageDescription:
      'Aviso utilise l’appareil photo pour scanner un document et vous proposer un rappel. L’image reste sur votre téléphone.',
    NSPhotoLibraryUsageDescription:
      'Aviso lit la photo que vous choisissez pour vous proposer un rappel. L’image reste sur votre téléphone.',
  },
  es: {
    NSCameraUsageDescription:
      'Aviso usa la cámara para escanear un documento y proponerte un recordatorio. La imagen se queda en tu teléfono.',
    NSPhotoLibraryUsageDescription:
      'Aviso lee la foto que elijas para proponerte un recordatorio. La imagen se queda en tu teléfono.',
  },
};

const config: ExpoConfig = {
  name: 'Aviso',
  slug: 'aviso',
  scheme: 'aviso',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only on the local network, for the development server.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    // Android's backup would upload reminders and the titles of scheduled notifications.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // Without an exact alarm permission, which expo-notifications does not declare, an alert can be an hour late.
    permissions: ['android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1E6D54' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#F9F5EE',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D1511' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // Also keeps the activity alive when the device language changes.
    'expo-localization',
  ],
};

// Mods run in reverse order of registration, so these two see the result of every plugin above.
export default withBoundedPermissions(withoutUnusedIosCapabilities(config), [
  // USE_EXACT_ALARM exists from Android 13.
  { name: 'android.permission.SCHEDULE_EXACT_ALARM', maxSdkVersion: 32 },
  // expo-image-picker refuses to open the camera without it before Android 10.
  { name: 'android.permission.WRITE_EXTERNAL_STORAGE', maxSdkVersion: 28 },
]);
