import { digestStringAsync } from 'expo-crypto';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { expoAuthenticator } from './expoAuthenticator';

jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digestStringAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Confirm', cancelLabel: 'Cancel', allowsPasscode: true };

beforeEach(() => authenticateAsync.mockResolvedValue({ success: true }));

test.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometrics'],
  [3, 'biometrics'],
])('security level %i is the credential %s', async (level, expectedCredential) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await expoAuthenticator.getDeviceCredential()).toBe(expectedCredential);
});

test('a successful prompt authenticates', async () => {
  expect(await expoAuthenticator.authenticateUser(PROMPT)).toBe('authenticated');
});

test('a prompt that allows the passcode keeps the device fallback', async () => {
  await expoAuthenticator.authenticateUser(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Confirm',
    cancelLabel: 'Cancel',
    disableDeviceFallback: false,
    requireConfirmation: false,
  });
});

test('a prompt that forbids the passcode disables the fallback and hides its button', async () => {
  await expoAuthenticator.authenticateUser({ ...PROMPT, allowsPasscode: false });

  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({ disableDeviceFallback: true, fallbackLabel: '' });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['user_fallback', 'cancelled'],
  ['lockout', 'lockedOut'],
  ['not_enrolled', 'unavailable'],
  ['not_available', 'unavailable'],
  ['passcode_not_set', 'unavailable'],
  ['authentication_failed', 'failed'],
  ['invalid_context', 'failed'],
  ['no_space', 'failed'],
  ['timeout', 'failed'],
  ['unable_to_process', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
])('the error %s gives %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await expoAuthenticator.authenticateUser(PROMPT)).toBe(expectedResult);
});

test('a rejected prompt gives unavailable', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await expoAuthenticator.authenticateUser(PROMPT)).toBe('unavailable');
});

test('a PIN is hashed with its salt by SHA-256', async () => {
  await expoAuthenticator.hashPin('246810', 'salt');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'salt:246810');
});
