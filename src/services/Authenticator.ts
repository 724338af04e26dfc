/** The strongest credential that is set up on the device. */
export type DeviceCredential = 'none' | 'passcode' | 'biometrics';

export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'lockedOut' | 'unavailable';

export type AuthenticationPrompt = { message: string; cancelLabel: string; allowsPasscode: boolean };

export interface Authenticator {
  getDeviceCredential(): Promise<DeviceCredential>;
  /** Shows the system prompt, which can move the app out of the `active` state while it is open. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  hashPin(pin: string, salt: string): Promise<string>;
}
