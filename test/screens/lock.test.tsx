import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { computeFakePinHash } from '@dev/fakes/FakeAuthenticator';
import { readRecords, readSettings } from '@test/committedData';
import { confirmDeletion, enterPin, submitBackupForm } from '@test/privacyActions';
import {
  advanceTime,
  createTestServices,
  flushPendingWork,
  launchApp,
  openRoute,
  restartApp,
  resumeAfterBackground,
} from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/userActions';

const PIN = '246810';
const WRONG_PIN = '111111';
const DEVICE_LOCK = { isEnabled: true };
const PIN_LOCK = {
  isEnabled: true,
  pin: { salt: 'salt', hash: computeFakePinHash(PIN, 'salt') },
  allowsBiometricsWithPin: false,
};

async function launchWithLock(lockSettings, authenticatorFields, data) {
  const services = await createTestServices({ data: { lockSettings, ...data } });
  Object.assign(services.authenticator, authenticatorFields);
  return launchApp(services);
}

/** Unlocked, and every later system prompt is cancelled. */
async function launchUnlocked(lockSettings = DEVICE_LOCK, data) {
  const services = await launchWithLock(lockSettings, {}, data);
  services.authenticator.result = 'cancelled';
  return services;
}

function setLifecycleState(services, state) {
  return flushPendingWork(() => services.appLifecycle.setState(state));
}

function areTabsShown() {
  return screen.queryByRole('tab', { name: 'Today' }) !== null;
}

describe('locking', () => {
  test('no route is mounted at launch until the app is unlocked', async () => {
    await launchWithLock(DEVICE_LOCK, { result: 'cancelled' });

    expect(screen.queryByText('Calendar', { includeHiddenElements: true })).toBeNull();
  });

  test('Unlock shows the prompt again', async () => {
    const services = await launchWithLock(DEVICE_LOCK, { result: 'cancelled' });
    services.authenticator.result = 'authenticated';

    await pressButton('Unlock');

    expect(areTabsShown()).toBe(true);
  });

  test.each([
    ['failed', /couldn’t confirm/],
    ['lockedOut', /^Too many attempts/],
    ['unavailable', /didn’t respond/],
  ])('a %s prompt stays locked and says why', async (result, expectedText) => {
    await launchWithLock(DEVICE_LOCK, { result });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([
    [60, 59_999, true],
    [60, 60_000, false],
    [0, 0, false],
  ])(
    'with a %i-second timeout, %i ms in the background shows the tabs: %p',
    async (timeoutSeconds, duration, expected) => {
      const services = await launchUnlocked({ isEnabled: true, timeoutSeconds });

      await resumeAfterBackground(services, duration);

      expect(areTabsShown()).toBe(expected);
    },
  );

  test('setting the clock back to the time of backgrounding does not skip the lock', async () => {
    const services = await launchUnlocked();
    await setLifecycleState(services, 'background');
    await advanceTime(services, 600_000);
    services.clock.now -= 600_000;

    await setLifecycleState(services, 'active');

    expect(areTabsShown()).toBe(false);
  });

  test.each([
    ['authenticated', true],
    ['cancelled', false],
  ])('a prompt that backgrounds the app and ends %s is not repeated', async (result, expectedTabsShown) => {
    const prompt = Promise.withResolvers();
    const authenticateUser = jest.fn(() => prompt.promise);
    const services = await launchWithLock({ isEnabled: true, timeoutSeconds: 0 }, { authenticateUser });

    await setLifecycleState(services, 'background');
    await flushPendingWork(() => prompt.resolve(result));
    await setLifecycleState(services, 'active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
    expect(areTabsShown()).toBe(expectedTabsShown);
  });

  test('a removed device passcode does not lock the user out', async () => {
    await launchWithLock(DEVICE_LOCK, { credential: 'none' });

    await pressControl('tab', 'Settings');

    expect(screen.getByRole('button', { name: 'App lock, Needs a PIN' })).toBeVisible();
  });

  test('a database that opens on a retry is locked', async () => {
    const services = await createTestServices({ data: { lockSettings: PIN_LOCK } });
    services.recordRepository.unreadableReason = 'corrupt';
    await launchApp(services);
    services.recordRepository.unreadableReason = undefined;

    await pressButton('Try again');

    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  test.each([true, false])('the app switcher cover follows isEnabled %p', async (isEnabled) => {
    const services = await launchWithLock({ isEnabled });

    expect(services.appSwitcherCover.isEnabled).toBe(isEnabled);
  });

  test('an inactive app is covered', async () => {
    const services = await launchUnlocked();

    await setLifecycleState(services, 'inactive');

    expect(screen.getByRole('heading', { name: 'Almanac' })).toBeVisible();
  });
});

describe('behind the lock', () => {
  async function lockDuringDayLog() {
    const services = await launchUnlocked();
    await openRoute('DayLog', { date: '2027-05-12' });
    await enterText('Waking temperature', '36.71');
    await resumeAfterBackground(services, 120_000);
    services.authenticator.result = 'authenticated';
  }

  test('an open form is hidden', async () => {
    await lockDuringDayLog();

    expect(screen.queryByDisplayValue('36.71')).toBeNull();
  });

  test('the keyboard is dismissed', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const services = await launchUnlocked();
    dismissKeyboard.mockClear();

    await resumeAfterBackground(services, 120_000);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('a half-filled form keeps its input after unlocking', async () => {
    await lockDuringDayLog();

    await pressButton('Unlock');

    expect(screen.getByDisplayValue('36.71')).toBeVisible();
  });

  test('going back while locked does not discard a half-filled form', async () => {
    await lockDuringDayLog();
    await flushPendingWork(() => navigationRef.goBack());

    await pressButton('Unlock');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('36.71')).toBeVisible();
  });

  test('a route that opens while locked shows the lock screen', async () => {
    await launchWithLock(DEVICE_LOCK, { result: 'cancelled' });

    await openRoute('DayLog', { date: '2027-05-12' });

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });

  test('a message that appears while locked is not announced', async () => {
    const services = await launchWithLock(DEVICE_LOCK);
    const write = Promise.withResolvers();
    services.backupArchive.writeArchive = () => write.promise;
    await submitBackupForm();
    services.authenticator.result = 'cancelled';
    await resumeAfterBackground(services, 120_000);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await flushPendingWork(() => write.reject(new Error('injected failure')));

    expect(screen.getByText(/^The backup couldn’t be made/, { includeHiddenElements: true })).not.toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('a native picker dialog is unmounted', async () => {
    const services = await launchUnlocked(DEVICE_LOCK, { reminderSettings: { isDailyLogReminderEnabled: true } });
    services.datePicker = { presentation: 'dialog', View: () => <Text>Native dialog</Text> };
    await openRoute('Reminders');
    await pressButton(/20:00/);
    expect(screen.getByText('Native dialog')).toBeVisible();

    await resumeAfterBackground(services, 120_000);

    expect(screen.queryByText('Native dialog', { includeHiddenElements: true })).toBeNull();
  });
});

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
