import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { buildPeriods, buildPregnancy } from '@test/builders';
import { confirmDeletion, openBackupFile, submitBackupForm } from '@test/privacyActions';
import { formatWallClock } from '@test/reminderBuilders';
import {
  advanceTime,
  createTestServices,
  flushPendingWork,
  launchApp,
  openRoute,
  renderApp,
  resumeAfterBackground,
} from '@test/renderApp';
import { pickValue, pressButton, pressControl } from '@test/userActions';

const INTRODUCTION_TITLE = 'How reminders will look';

function getNextTime({ reminderScheduler, clock }) {
  return formatWallClock(reminderScheduler.pendingReminders[0].firesAt, clock.timeZone);
}

function listAllReminders({ reminderScheduler }) {
  return [...reminderScheduler.displayedReminders, ...reminderScheduler.pendingReminders];
}

/** Launches the pill scenario and lets its 21:00 reminder fire. */
async function displayPillReminder(data) {
  const services = await renderApp({ scenario: 'pill', time: '20:59', data });
  await advanceTime(services, 2 * MILLISECONDS_PER_MINUTE);
  return services;
}

async function launchWithScheduler(schedulerFields) {
  const services = await createTestServices({ scenario: 'pill' });
  Object.assign(services.reminderScheduler, schedulerFields);
  return launchApp(services);
}

describe('a notification', () => {
  test('opens the birth control screen', async () => {
    const { reminderScheduler } = await displayPillReminder();
    await flushPendingWork(() => reminderScheduler.pressLatestReminder());
    expect(screen.getByRole('heading', { name: 'Birth control' })).toBeVisible();
  });

  test('cancels its repeat after Taken', async () => {
    const services = await displayPillReminder();
    await flushPendingWork(() => services.reminderScheduler.pressLatestReminder('logDose'));
    expect(getNextTime(services)).toBe('2027-05-13 21:00');
  });

  test('returns 15 minutes after Snooze', async () => {
    const services = await displayPillReminder();
    await flushPendingWork(() => services.reminderScheduler.pressLatestReminder('snooze'));
    expect(getNextTime(services)).toBe('2027-05-12 21:16');
  });

  test('logs the pill when Taken launches the app', async () => {
    const services = await displayPillReminder();
    await screen.unmount();
    await services.reminderScheduler.pressLatestReminder('logDose');
    await launchApp(services);
    expect(screen.getByText('Pill 12 taken')).toBeVisible();
  });

  test('logs the pill only after the unlock', async () => {
    const services = await displayPillReminder({ lockSettings: { isEnabled: true } });
    const prompt = Promise.withResolvers();
    jest.spyOn(services.authenticator, 'authenticateUser').mockReturnValue(prompt.promise);
    await flushPendingWork(() => services.appLifecycle.setState('background'));
    await advanceTime(services, 2 * MILLISECONDS_PER_MINUTE);

    await flushPendingWork(() => services.reminderScheduler.pressLatestReminder('logDose'));
    await flushPendingWork(() => services.appLifecycle.setState('active'));
    expect(getNextTime(services)).toBe('2027-05-12 21:30');

    await flushPendingWork(() => prompt.resolve('authenticated'));
    expect(getNextTime(services)).toBe('2027-05-13 21:00');
  });

  test('names the pill once discreet mode is off', async () => {
    const { reminderScheduler } = await renderApp({ scenario: 'pill' });
    await openRoute('Reminders');
    await pressControl('switch', 'Discreet mode');
    expect(reminderScheduler.pendingReminders[0]).toMatchObject({
      title: 'Take your pill',
      actions: [{ label: 'Taken' }, { label: 'Snooze' }],
    });
  });

  test('follows a change of the reminder time', async () => {
    const services = await renderApp({ scenario: 'pill' });
    await openRoute('ContraceptionReminder');
    await pickValue('Time, 21:00', '18:15');
    expect(getNextTime(services)).toBe('2027-05-12 18:15');
  });
});

describe('no stale reminder remains after', () => {
  test('logging a dose early', async () => {
    const services = await renderApp({ scenario: 'pill' });
    await pressButton('Mark as taken');
    expect(getNextTime(services)).toBe('2027-05-13 21:00');
  });

  test('logging a period early', async () => {
    const reminderSettings = { isPeriodSoonReminderEnabled: true, isPeriodLateReminderEnabled: true };
    const services = await renderApp({ scenario: 'regular-cycles', data: { reminderSettings } });
    await pressButton('Period started');
    expect(getNextTime(services)).toBe('2027-06-07 09:00');
  });

  test('stopping the method', async () => {
    const services = await displayPillReminder();
    await openRoute('Contraception');
    await pressButton('Stop this method');
    await pressButton('Save');
    expect(listAllReminders(services)).toEqual([]);
  });

  test('restoring a backup from before the method', async () => {
    const services = await renderApp({
      data: { dayLogs: buildPeriods('2027-04-26'), reminderState: { hasSeenIntroduction: true } },
    });
    await submitBackupForm();
    await openRoute('ContraceptionCourse', { method: 'pill' });
    await pressButton('Save');
    expect(listAllReminders(services)).toHaveLength(40);

    [services.fileSystem.fileToPick] = services.fileSystem.sharedFiles;
    await openBackupFile();
    await pressButton('Replace my data');

    expect(listAllReminders(services)).toEqual([]);
  });

  test('deleting all data', async () => {
    const services = await displayPillReminder();
    await confirmDeletion();
    expect(listAllReminders(services)).toEqual([]);
  });
});

describe('Home', () => {
  test('links to the system settings while notifications are blocked', async () => {
    const { appLifecycle } = await launchWithScheduler({ permission: 'denied' });
    await pressButton('Open settings');
    expect(appLifecycle.systemSettingsOpenCount).toBe(1);
  });

  test('links to the alarm settings while exact alarms are blocked', async () => {
    const { reminderScheduler } = await launchWithScheduler({ canScheduleExactAlarms: false });
    await pressButton('Open settings');
    expect(reminderScheduler.exactAlarmSettingsOpenCount).toBe(1);
  });

  test('drops the notice after a return from the system settings with the permission', async () => {
    const services = await launchWithScheduler({ permission: 'denied' });
    services.reminderScheduler.permission = 'granted';
    await resumeAfterBackground(services, 0);
    expect(screen.queryByText('Reminders can’t reach you')).toBeNull();
  });

  test('leads to the permission request when it was never made', async () => {
    const services = await launchWithScheduler({ permission: 'undetermined' });
    await pressButton('Allow notifications');
    await pressButton('Continue');
    expect(getNextTime(services)).toBe('2027-05-12 21:00');
  });

  test('offers a retry after a scheduling failure', async () => {
    const services = await launchWithScheduler({ isFailing: true });
    services.reminderScheduler.isFailing = false;
    await pressButton('Try again');
    expect(getNextTime(services)).toBe('2027-05-12 21:00');
  });
});

describe('after a flight from Berlin to New York', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ scenario: 'pill' });
    services.clock.timeZone = 'America/New_York';
    await resumeAfterBackground(services, 480 * MILLISECONDS_PER_MINUTE);
  });

  test('Home shows the gap that a move to local time causes', () => {
    expect(screen.getByText(/due at 15:00.*Moving it to 21:00 makes one gap of 30\sh/)).toBeVisible();
  });

  test.each([
    ['Keep 15:00', '2027-05-12 15:00'],
    ['Move to 21:00', '2027-05-12 21:00'],
  ])('"%s" closes the notice and leaves the next reminder at %s', async (buttonName, expectedTime) => {
    await pressButton(buttonName);
    expect(screen.queryByText('Your time zone changed')).toBeNull();
    expect(getNextTime(services)).toBe(expectedTime);
  });
});

describe('the introduction', () => {
  async function isIntroductionShown(services) {
    await advanceTime(services, 1000);
    return screen.queryByText(INTRODUCTION_TITLE) !== null;
  }

  async function turnOnFirstReminder() {
    const services = await renderApp({ scenario: 'regular-cycles' });
    await openRoute('Reminders');
    await pressControl('switch', 'Period soon');
    return services;
  }

  test('follows the first reminder that is turned on', async () => {
    expect(await isIntroductionShown(await turnOnFirstReminder())).toBe(true);
  });

  test('does not return after it was closed', async () => {
    const services = await turnOnFirstReminder();
    await advanceTime(services, 1000);
    await pressButton('Close');
    await pressControl('switch', 'Day log');
    expect(await isIntroductionShown(services)).toBe(false);
  });

  test('does not open at launch', async () => {
    expect(await isIntroductionShown(await renderApp({ scenario: 'pill', data: { reminderState: {} } }))).toBe(false);
  });

  test('waits until an open form has closed', async () => {
    const services = await turnOnFirstReminder();
    await openRoute('DayLog', { date: '2027-05-12' });
    expect(await isIntroductionShown(services)).toBe(false);
    await pressButton('Close');
    expect(await isIntroductionShown(services)).toBe(true);
  });

  test('waits until onboarding has finished', async () => {
    const services = await renderApp();
    await openRoute('Onboarding', { stepIndex: 4 });
    await pressButton('Pill, Every day');
    await pressButton('Continue');
    expect(await isIntroductionShown(services)).toBe(false);
    await pressButton('Skip the setup');
    expect(await isIntroductionShown(services)).toBe(true);
  });

  test('waits until a kick count has finished', async () => {
    const pregnancies = [buildPregnancy({ gestationalStartDate: '2026-10-01' })];
    const services = await renderApp({ data: { profile: { mode: 'pregnancy' }, pregnancies } });
    await openRoute('KickCounter');
    await pressButton('No kick yet? Start the timer');
    expect(await isIntroductionShown(services)).toBe(false);
    for (let kickCount = 0; kickCount < 10; kickCount += 1) {
      await pressButton('I felt a kick');
    }
    expect(await isIntroductionShown(services)).toBe(true);
  });
});

test('a save that changes no reminder does not query the scheduler', async () => {
  const { reminderScheduler } = await renderApp({ scenario: 'pill' });
  const listPendingReminders = jest.spyOn(reminderScheduler, 'listPendingReminders');

  await openRoute('DayLog', { date: '2027-05-12' });
  await pressControl('checkbox', 'Cramps');
  await pressButton('Save');

  expect(listPendingReminders).not.toHaveBeenCalled();
});
