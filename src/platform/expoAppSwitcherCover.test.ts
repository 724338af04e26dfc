import { Platform } from 'react-native';

import { expoAppSwitcherCover } from './expoAppSwitcherCover';

const mockWindow = { cover: null };

// Only the native module is replaced, because the library's JavaScript keeps state of its own.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    enableAppSwitcherProtection: (blurIntensity) => (mockWindow.cover = { blurIntensity }),
    disableAppSwitcherProtection: () => (mockWindow.cover = null),
    preventScreenCapture: () => (mockWindow.cover = 'FLAG_SECURE'),
    allowScreenCapture: () => (mockWindow.cover = null),
  }),
}));

const EXPECTED_COVER = Platform.select({ ios: { blurIntensity: 1 }, android: 'FLAG_SECURE' });

beforeEach(() => expoAppSwitcherCover.setEnabled(false));

test('enabling covers the window', async () => {
  await expoAppSwitcherCover.setEnabled(true);

  expect(mockWindow.cover).toEqual(EXPECTED_COVER);
});

test('disabling removes the cover', async () => {
  await expoAppSwitcherCover.setEnabled(true);

  await expoAppSwitcherCover.setEnabled(false);

  expect(mockWindow.cover).toBeNull();
});

test('enabling again covers a window that the system recreated', async () => {
  await expoAppSwitcherCover.setEnabled(true);
  mockWindow.cover = null;

  await expoAppSwitcherCover.setEnabled(true);

  expect(mockWindow.cover).toEqual(EXPECTED_COVER);
});
