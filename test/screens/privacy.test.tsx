import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BACKUP_TABLE_IDS } from '@/storage/backup/backupTables';
import { buildPeriods } from '@test/builders';
import { readCommittedStore, readRecords, readSettings } from '@test/committedData';
import { COMPLETE_SAMPLE_DATA } from '@test/completeSampleData';
import { confirmDeletion } from '@test/privacyActions';
import { createTestServices, launchApp, openRoute, renderApp, restartApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const ANALYTICS_ON = { analyticsSettings: { isEnabled: true, installId: 'first-id' } };

describe('delete all data', () => {
  /** Launches with something for each deletion step to delete. */
  async function launchWithDeviceData() {
    const services = await createTestServices({
      data: {
        ...ANALYTICS_ON,
        dayLogs: buildPeriods('2027-03-29', '2027-04-26'),
        reminderSettings: { isDailyLogReminderEnabled: true },
        calendarLink: { isEnabled: true, account: { id: 'local', name: 'Local', isOnDevice: true } },
      },
    });
    await launchApp(services);
    await services.temporaryFiles.writeText('export.csv', 'date');
    expect(listRemainingData(services)).toEqual(['calendar', 'reminders', 'analyticsQueue', 'temporaryFiles']);
    return services;
  }

  function listRemainingData({ deviceCalendar, reminderScheduler, analytics, fileSystem }) {
    const counts = {
      calendar: deviceCalendar.calendars.length,
      reminders: reminderScheduler.pendingReminders.length,
      analyticsQueue: analytics.queuedEvents.length,
      temporaryFiles: fileSystem.bytesByUri.size,
    };
    return Object.keys(counts).filter((name) => counts[name] > 0);
  }

  test('it deletes every row and photo, and the PIN', async () => {
    const lockSettings = { ...COMPLETE_SAMPLE_DATA.lockSettings, allowsBiometricsWithPin: true };
    const services = await renderApp({ data: { ...COMPLETE_SAMPLE_DATA, lockSettings } });

    await confirmDeletion();

    const tableIds = [...BACKUP_TABLE_IDS, 'lockSettings', 'analyticsSettings'];
    expect((await readCommittedStore(services)).getStoredRows(tableIds)).toEqual([]);
    expect(await services.photoRepository.listPhotoIds()).toEqual([]);
  });

  test('it deletes the calendar, reminders, analytics queue and temporary files', async () => {
    const services = await launchWithDeviceData();

    await confirmDeletion();

    expect(listRemainingData(services)).toEqual([]);
  });

  test.each([undefined, 'corrupt'])('it ends at onboarding when unreadableReason is %p', async (unreadableReason) => {
    const services = await createTestServices({ data: {} });
    services.recordRepository.unreadableReason = unreadableReason;
    await launchApp(services);

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });

  test('cancelling the confirmation deletes nothing', async () => {
    const services = await launchWithDeviceData();
    await openRoute('DeleteData');

    await pressButton('Delete everything');
    await pressButton('Cancel');

    expect(await readRecords(services, 'dayLogs')).toHaveLength(10);
  });

  test('a failed calendar step is reported and stops no other step', async () => {
    const services = await launchWithDeviceData();
    services.deviceCalendar.isFailing = true;

    await confirmDeletion();

    expect(await screen.findByText('The calendar that this app created')).toBeVisible();
    expect(listRemainingData(services)).toEqual(['calendar']);
  });

  test('a failed database step is reported and stops no other step', async () => {
    const services = await launchWithDeviceData();
    services.recordRepository.eraseDatabase = () => Promise.reject(new Error('injected failure'));

    await confirmDeletion();

    expect(await screen.findByText('May still be on this phone')).toBeVisible();
    expect(services.fileSystem.bytesByUri.size).toBe(0);
  });

  test('the report lists no calendar as deleted when none was known', async () => {
    const services = await renderApp({ data: {} });
    services.fileSystem.deleteAllFiles = () => Promise.reject(new Error('injected failure'));
    await openRoute('DeleteData');

    await confirmDeletion();

    expect(await screen.findByText('Already deleted')).toBeVisible();
    expect(screen.queryByText('The calendar that this app created')).toBeNull();
  });

  test('a retry deletes the calendar and closes the report', async () => {
    const services = await launchWithDeviceData();
    services.deviceCalendar.isFailing = true;
    await confirmDeletion();
    services.deviceCalendar.isFailing = false;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
    expect(listRemainingData(services)).toEqual([]);
  });
});

describe('analytics consent in onboarding', () => {
  async function openConsentStep() {
    const services = await renderApp();
    await openRoute('Onboarding', { stepIndex: 6 });
    return services;
  }

  test('the switch is on, and nothing is recorded yet', async () => {
    const { analytics } = await openConsentStep();

    expect(screen.getByRole('switch', { name: 'Usage statistics' })).toBeChecked();
    expect(analytics.queuedEvents).toEqual([]);
  });

  test('continuing starts the recording', async () => {
    const { analytics } = await openConsentStep();

    await pressButton('Continue');

    expect([...analytics.sentEvents, ...analytics.queuedEvents]).toMatchObject([
      { name: 'screen_view', screen: 'home' },
    ]);
  });

  test('switching it off before continuing leaves analytics off', async () => {
    const services = await openConsentStep();

    await pressControl('switch', 'Usage statistics');
    await pressButton('Continue');

    expect((await readSettings(services, 'analyticsSettings')).isEnabled).toBe(false);
  });

  test('skipping leaves analytics off', async () => {
    const services = await openConsentStep();

    await pressButton('Skip the setup');

    expect((await readSettings(services, 'analyticsSettings')).isEnabled).toBe(false);
  });
});

describe('analytics', () => {
  test('only tabs and the Premium screen are recorded', async () => {
    const { analytics } = await renderApp({ data: ANALYTICS_ON });

    await openRoute('DayLog', { date: '2027-05-12' });
    await pressButton('Close');
    await pressControl('tab', 'Calendar');
    await openRoute('Premium');

    expect(analytics.queuedEvents.map((event) => event.screen)).toEqual(['home', 'calendar', 'premium']);
  });

  test('switching off replaces the install id', async () => {
    const services = await renderApp({ data: ANALYTICS_ON });
    await openRoute('Privacy');

    await pressControl('switch', 'Usage statistics');

    expect((await readSettings(services, 'analyticsSettings')).installId).not.toBe('first-id');
  });

  test('the privacy screen says when the build has no endpoint', async () => {
    const { analytics } = await renderApp({ data: ANALYTICS_ON });
    analytics.hasEndpoint = false;
    await openRoute('Privacy');

    await pressButton('What statistics include');

    expect(screen.getByText(/has no statistics server/)).toBeVisible();
  });
});

test.each([
  [true, /^Reminders, Neutral words/],
  [false, /^Reminders, Full details/],
])('with isDiscreet %p the privacy screen shows %p', async (isDiscreet, expectedName) => {
  await renderApp({ data: { profile: { isDiscreet } } });

  await openRoute('Privacy');

  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});

test('the privacy screen names the system backup on iOS only', async () => {
  await renderApp({ data: {} });

  await openRoute('Privacy');

  expect(screen.queryAllByText('Your iPhone’s own backup')).toHaveLength({ ios: 1, android: 0 }[Platform.OS]);
});

test('turning discreet mode off changes the preview', async () => {
  await renderApp({ data: {} });
  await openRoute('DiscreetMode');
  expect(screen.queryByRole('img', { name: /period/i })).toBeNull();

  await pressControl('switch', 'Discreet mode');

  expect(screen.getAllByRole('img', { name: /period/i })).toHaveLength(2);
});

test('a launch deletes leftover temporary files', async () => {
  const services = await renderApp({ data: {} });
  await services.temporaryFiles.writeText('export.csv', 'date');

  await restartApp(services);

  expect(services.fileSystem.bytesByUri.size).toBe(0);
});
