import type { ExpoConfig } from 'expo/config';

import permissionPrompts from './config/permissionPrompts.json';
import { version } from './package.json';
import appIdentity from './src/domain/appIdentity.json';

const APPLICATION_ID = 'com.example.almanac';
const LIGHT_BACKGROUND = '#FBF7F4';
const DARK_BACKGROUND = '#161115';

// The project template or a library's manifest adds each of these, and the app uses none of them.
const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: appIdentity.name,
  slug: 'almanac',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(permissionPrompts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Lets dose and safety reminders pass a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...permissionPrompts.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    'expo-secure-store',
    'expo-local-authentication',
    ['expo-calendar', { remindersPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    'expo-iap',
    [
      'react-native-notify-kit',
      { android: { icons: [{ name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' }] } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
