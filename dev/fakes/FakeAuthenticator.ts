import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
  DeviceCredential,
} from '@/services/Authenticator';

import { computeChecksum } from './computeChecksum';

export function computeFakePinHash(pin: string, salt: string): string {
  return computeChecksum(`${salt}:${pin}`);
}

/** Answers each prompt at once with `result`. */
export class FakeAuthenticator implements Authenticator {
  credential: DeviceCredential = 'biometrics';
  result: AuthenticationResult = 'authenticated';
  readonly prompts: AuthenticationPrompt[] = [];

  async getDeviceCredential(): Promise<DeviceCredential> {
    return this.credential;
  }

  async authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
    this.prompts.push(prompt);
    const isAvailable = this.credential === 'biometrics' || (this.credential === 'passcode' && prompt.allowsPasscode);
    return isAvailable ? this.result : 'unavailable';
  }

  async hashPin(pin: string, salt: string): Promise<string> {
    return computeFakePinHash(pin, salt);
  }
}
