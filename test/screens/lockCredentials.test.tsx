import { screen } from '@testing-library/react-native';

import { computeFakePinHash } from '@dev/fakes/FakeAuthenticator';
import { readRecords, readSettings } from '@test/committedData';
import { confirmDeletion, enterPin, submitBackupForm } from '@test/privacyActions';
import { advanceTime, openRoute, restartApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

import { areTabsShown, DEVICE_LOCK, launchUnlocked, launchWithLock, PIN, PIN_LOCK } from './lockFixtures';

const WRONG_PIN = '111111';

describe('PIN', () => {
  test('the correct PIN unlocks', async () => {
    await launchWithLock(PIN_LOCK);

    await enterPin(PIN);

    expect(areTabsShown()).toBe(true);
  });

  test('a wrong PIN is refused', async () => {
    await launchWithLock(PIN_LOCK);

    await enterPin(WRONG_PIN);

    expect(screen.getByText('That PIN isn’t right.')).toBeVisible();
  });

  test('the biometric prompt does not accept the device passcode', async () => {
    const services = await launchWithLock({ ...PIN_LOCK, allowsBiometricsWithPin: true });

    expect(services.authenticator.prompts).toMatchObject([{ allowsPasscode: false }]);
  });

  test('removing the device passcode does not bypass the PIN', async () => {
    await launchWithLock({ ...PIN_LOCK, allowsBiometricsWithPin: true }, { credential: 'none' });

    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  test('after the fifth wrong PIN and a restart, even the correct PIN is refused', async () => {
    const services = await launchWithLock({ ...PIN_LOCK, failedPinAttemptCount: 4 });
    await enterPin(WRONG_PIN);
    await restartApp(services);

    await enterPin(PIN);

    expect(screen.getByText(/try again in 0:30/)).toBeVisible();
  });

  test('setting the clock forward does not shorten the delay', async () => {
    const services = await launchWithLock({ ...PIN_LOCK, failedPinAttemptCount: 5 });
    services.clock.now += 86_400_000;

    await advanceTime(services, 1000);

    expect(screen.getByText(/try again in 0:29/)).toBeVisible();
  });

  test('the correct PIN after the delay resets the attempt count', async () => {
    const services = await launchWithLock({ ...PIN_LOCK, failedPinAttemptCount: 5 });
    for (let secondIndex = 0; secondIndex < 30; secondIndex += 1) {
      await advanceTime(services, 1000);
    }

    await enterPin(PIN);

    expect((await readSettings(services, 'lockSettings')).failedPinAttemptCount).toBe(0);
  });

  test('a forgotten PIN leads to erasing and then to the welcome screen', async () => {
    const services = await launchWithLock(PIN_LOCK, {}, { dayLogs: [{ date: '2027-05-01', flow: 'light' }] });

    await pressButton('Forgot your PIN?');
    expect(screen.getByRole('button', { name: 'Erase and start again' })).toBeDisabled();
    await pressControl('switch', 'I understand that everything will be erased');
    await pressButton('Erase and start again');

    expect(screen.getByRole('button', { name: 'Restore or import my data' })).toBeVisible();
    expect(await readRecords(services, 'dayLogs')).toEqual([]);
  });
});

describe('settings', () => {
  async function openLockSettings(lockSettings, authenticatorFields) {
    const services = await launchWithLock(lockSettings, authenticatorFields);
    await openRoute('LockSettings');
    return services;
  }

  test('a cancelled prompt leaves the lock off', async () => {
    await openLockSettings({}, { result: 'cancelled' });

    await pressControl('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  test('without a device passcode, turning the lock on asks for a PIN and warns about forgetting it', async () => {
    await openLockSettings({}, { credential: 'none' });

    await pressControl('switch', 'App lock');

    expect(screen.getByText(/^If you forget it, you’ll have to erase/)).toBeVisible();
  });

  test('a PIN that is entered twice is stored as a hash and turns the lock on', async () => {
    const services = await openLockSettings({});

    await pressControl('switch', 'App PIN');
    await enterPin(PIN + PIN);

    const { isEnabled, pin } = await readSettings(services, 'lockSettings');
    expect([isEnabled, pin.hash]).toEqual([true, computeFakePinHash(PIN, pin.salt)]);
  });

  test('two different PINs start the setup again', async () => {
    await openLockSettings({});

    await pressControl('switch', 'App PIN');
    await enterPin(PIN + WRONG_PIN);

    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeVisible();
  });

  test('turning a PIN lock off asks for the PIN and removes it', async () => {
    const services = await openLockSettings(PIN_LOCK);
    await enterPin(PIN);

    await pressControl('switch', 'App lock');
    await enterPin(PIN);

    const { isEnabled, pin } = await readSettings(services, 'lockSettings');
    expect([isEnabled, pin]).toEqual([false, undefined]);
  });

  test('the timeout can be set to 0', async () => {
    const services = await openLockSettings(DEVICE_LOCK);

    await pressControl('radio', 'Immediately');

    expect((await readSettings(services, 'lockSettings')).timeoutSeconds).toBe(0);
  });
});

describe('a cancelled reauthentication', () => {
  test('keeps the lock on', async () => {
    const services = await launchUnlocked();
    await openRoute('LockSettings');

    await pressControl('switch', 'App lock');

    expect((await readSettings(services, 'lockSettings')).isEnabled).toBe(true);
  });

  test('shares no backup', async () => {
    const services = await launchUnlocked();

    await submitBackupForm();

    expect(services.fileSystem.sharedFiles).toEqual([]);
  });

  test('deletes nothing', async () => {
    const services = await launchUnlocked(DEVICE_LOCK, { dayLogs: [{ date: '2027-05-01', flow: 'light' }] });

    await confirmDeletion();

    expect(await readRecords(services, 'dayLogs')).toHaveLength(1);
  });
});
