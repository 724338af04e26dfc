import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { submitBackupForm } from '@test/privacyActions';
import {
  advanceTime,
  createTestServices,
  flushPendingWork,
  launchApp,
  openRoute,
  resumeAfterBackground,
} from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/userActions';

import { areTabsShown, DEVICE_LOCK, launchUnlocked, launchWithLock, PIN_LOCK } from './lockFixtures';

function setLifecycleState(services, state) {
  return flushPendingWork(() => services.appLifecycle.setState(state));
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

describe('reauthentication', () => {
  /** Leaves the system prompt for turning the lock off open. */
  async function openPrompt(lockSettings) {
    const services = await launchUnlocked(lockSettings);
    services.authenticator.authenticateUser = jest.fn(() => new Promise(() => undefined));
    await openRoute('LockSettings');
    await pressControl('switch', /^App lock/);
    return services;
  }

  test('a double tap shows one prompt', async () => {
    const { authenticator } = await openPrompt(DEVICE_LOCK);

    await pressControl('switch', /^App lock/);

    expect(authenticator.authenticateUser).toHaveBeenCalledTimes(1);
  });

  test('a prompt that locks the app by backgrounding it is not repeated before its result', async () => {
    const services = await openPrompt({ isEnabled: true, timeoutSeconds: 0 });

    await resumeAfterBackground(services, 3000);

    expect(services.authenticator.authenticateUser).toHaveBeenCalledTimes(1);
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
