import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherCover } from '@/services/AppSwitcherCover';

const MAXIMUM_BLUR_INTENSITY = 1;

export const expoAppSwitcherCover: AppSwitcherCover = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
    }
    // These set and clear the window's FLAG_SECURE.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
