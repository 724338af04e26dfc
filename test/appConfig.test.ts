import { execFileSync } from 'node:child_process';

import { LANGUAGES } from '@/domain/profile/profile';

let config;
let android;
let ios;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(
    execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
      env,
      encoding: 'utf8',
    }),
  );
  ({ android, ios } = config._internal.modResults);
});

function listPermissions(isRemoved) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].split('.').at(-1))
    .sort();
}

test('SQLCipher is enabled on iOS', () => {
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});

test('SQLCipher is enabled on Android', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'expo.sqlite.useSQLCipher', value: 'true' });
});

test('Android backup is disabled', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the Android manifest requests only the permissions that a feature uses', () => {
  expect(listPermissions(false)).toEqual([
    'BILLING',
    'INTERNET',
    'READ_CALENDAR',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test.each(['READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
  'the Android permission %s is blocked',
  (permission) => {
    expect(listPermissions(true)).toContain(permission);
  },
);

test('iOS has no usage description for tracking, location, contacts or the microphone', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /Tracking|Location|Contacts|Microphone/.test(key))).toEqual([]);
});

test.each(LANGUAGES)('every iOS permission prompt has a text in %s', (language) => {
  expect(Object.keys(config.locales[language].ios).sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
