import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherCover } from '@/services/AppSwitcherCover';

const MAXIMUM_BLUR_INTENSITY = 1;

/** Sets or clears `FLAG_SECURE` on the window of the current activity. */
async function setSecureFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated `preventScreenCaptureAsync`, although a recreated activity has lost the flag.
  await allowScreenCaptureAsync();
  if (isEnabled) {
    await preventScreenCaptureAsync();
  }
}

export const expoAppSwitcherCover: AppSwitcherCover = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
    }
    return setSecureFlag(isEnabled);
  },
};
