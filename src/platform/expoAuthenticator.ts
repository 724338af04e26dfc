import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator } from '@/services/Authenticator';

/** Every other error, including the undocumented `unknown: …` strings of iOS, is `failed`. */
const RESULT_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_fallback: 'cancelled',
  lockout: 'lockedOut',
  not_enrolled: 'unavailable',
  not_available: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const expoAuthenticator: Authenticator = {
  async getDeviceCredential() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) {
      return 'none';
    }
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
  },
  authenticateUser({ message, cancelLabel, allowsPasscode }) {
    const pendingResult = authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: !allowsPasscode,
      requireConfirmation: false,
      // An empty label hides the passcode button on iOS.
      ...(!allowsPasscode && { fallbackLabel: '' }),
    });
    return pendingResult.then(
      (result) => (result.success ? 'authenticated' : (RESULT_BY_ERROR[result.error] ?? 'failed')),
      // Android rejects when it has no activity to show the prompt in.
      () => 'unavailable',
    );
  },
  hashPin: (pin, salt) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`),
};
