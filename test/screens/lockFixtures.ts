import { screen } from '@testing-library/react-native';

import { computeFakePinHash } from '@dev/fakes/FakeAuthenticator';
import { createTestServices, launchApp } from '@test/renderApp';

export const PIN = '246810';
export const DEVICE_LOCK = { isEnabled: true };
export const PIN_LOCK = {
  isEnabled: true,
  pin: { salt: 'salt', hash: computeFakePinHash(PIN, 'salt') },
  allowsBiometricsWithPin: false,
};

export async function launchWithLock(lockSettings, authenticatorFields, data) {
  const services = await createTestServices({ data: { lockSettings, ...data } });
  Object.assign(services.authenticator, authenticatorFields);
  return launchApp(services);
}

/** Unlocked, and every later system prompt is cancelled. */
export async function launchUnlocked(lockSettings = DEVICE_LOCK, data) {
  const services = await launchWithLock(lockSettings, {}, data);
  services.authenticator.result = 'cancelled';
  return services;
}

export function areTabsShown() {
  return screen.queryByRole('tab', { name: 'Today' }) !== null;
}
