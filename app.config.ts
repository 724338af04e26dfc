import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } from 'expo/config-plugins';

import permissionPrompts from './config/permissionPrompts.json';
import { version } from './package.json';
import appIdentity from './src/domain/appIdentity.json';

const APPLICATION_ID = 'com.example.almanac';
const LIGHT_BACKGROUND = '#FBF7F4';
const DARK_BACKGROUND = '#161115';
const LIGHT_ACCENT = '#6E3A5F';
const DARK_ACCENT = '#E2B3D3';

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
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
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

/** Android's date pickers and text selection handles use `colorAccent`, which is teal by default. */
function withAndroidAccentColor(baseConfig: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const lightConfig = withAndroidColors(baseConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: LIGHT_ACCENT }),
  }));
  const darkConfig = withAndroidColorsNight(lightConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: DARK_ACCENT }),
  }));
  const themeItem = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(darkConfig, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, themeItem),
  }));
}

export default withAndroidAccentColor(config);
