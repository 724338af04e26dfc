import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const CASES = Platform.select({
  ios: [
    ['selection', 'selectionAsync', []],
    ['impact', 'impactAsync', ['medium']],
    ['success', 'notificationAsync', ['success']],
    ['warning', 'notificationAsync', ['warning']],
  ],
  android: [
    ['selection', 'performAndroidHapticsAsync', ['context-click']],
    ['impact', 'performAndroidHapticsAsync', ['virtual-key']],
    ['success', 'performAndroidHapticsAsync', ['virtual-key']],
    ['warning', 'performAndroidHapticsAsync', ['long-press']],
  ],
});

beforeEach(() => jest.clearAllMocks());

test.each(CASES)('the %s effect calls %s', (effect, functionName, expectedArguments) => {
  expoHaptics.playEffect(effect);

  expect(Haptics[functionName].mock.calls).toEqual([expectedArguments]);
});
