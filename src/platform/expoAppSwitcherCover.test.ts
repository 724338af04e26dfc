import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoAppSwitcherCover } from './expoAppSwitcherCover';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const CASES = Platform.select({
  ios: [
    [true, 'enableAppSwitcherProtectionAsync', [1]],
    [false, 'disableAppSwitcherProtectionAsync', []],
  ],
  android: [
    [true, 'preventScreenCaptureAsync', []],
    [false, 'allowScreenCaptureAsync', []],
  ],
});

test.each(CASES)('setEnabled(%p) calls %s', async (isEnabled, functionName, expectedArguments) => {
  await expoAppSwitcherCover.setEnabled(isEnabled);

  expect(ScreenCapture[functionName].mock.calls).toEqual([expectedArguments]);
});
