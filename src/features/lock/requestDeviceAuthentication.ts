import type { LockSettings } from '@/domain/privacy/privacySettings';
import type { AuthenticationPrompt, AuthenticationResult, Authenticator } from '@/services/Authenticator';

/** With an app PIN, the prompt never accepts the device passcode. */
export async function requestDeviceAuthentication(
  authenticator: Authenticator,
  { pin, allowsBiometricsWithPin }: LockSettings,
  promptText: Omit<AuthenticationPrompt, 'allowsPasscode'>,
): Promise<AuthenticationResult> {
  const credential = await authenticator.getDeviceCredential();
  if (pin) {
    return allowsBiometricsWithPin && credential === 'biometrics'
      ? authenticator.authenticateUser({ ...promptText, allowsPasscode: false })
      : 'unavailable';
  }
  // Removing the device passcode requires that passcode, so the credential `none` must not cause a lockout.
  if (credential === 'none') {
    return 'authenticated';
  }
  return authenticator.authenticateUser({ ...promptText, allowsPasscode: true });
}
