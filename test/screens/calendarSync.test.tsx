import { screen } from '@testing-library/react-native';

import { confirmDeletion, openBackupFile, submitBackupForm } from '@test/privacyActions';
import { ENABLED_CALENDAR_LINK } from '@test/reminderBuilders';
import { openRoute, renderApp, restartApp, resumeAfterBackground } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const SYNC_SWITCH = 'Add predicted periods';

function launchWithSync(data, scenario = 'regular-cycles') {
  return renderApp({ scenario, data: { calendarLink: ENABLED_CALENDAR_LINK, ...data } });
}

function describeEvents({ deviceCalendar }) {
  return deviceCalendar.calendars.flatMap(({ events }) =>
    events.map(({ startDate, title }) => `${startDate} ${title}`),
  );
}

async function changeDevice(services, calendarFields) {
  Object.assign(services.deviceCalendar, calendarFields);
  await resumeAfterBackground(services, 0);
}

describe('turning sync on', () => {
  async function pressSyncSwitch(calendarFields, scenario = 'regular-cycles') {
    const services = await renderApp({ scenario });
    Object.assign(services.deviceCalendar, calendarFields);
    await openRoute('CalendarSync');
    await pressControl('switch', SYNC_SWITCH);
    return services;
  }

  test('requests no permission without consent', async () => {
    const { deviceCalendar } = await pressSyncSwitch({ permission: 'undetermined' });
    await pressButton('Cancel');
    expect(deviceCalendar.permission).toBe('undetermined');
  });

  test.each([
    ['Use iCloud', ['cloud']],
    ['Cancel', []],
  ])('without an on-device account, "%s" creates calendars in %j', async (buttonName, expectedAccountIds) => {
    const { deviceCalendar } = await pressSyncSwitch({ hasLocalAccount: false });
    await pressButton('Turn on sync');
    await pressButton(buttonName);
    expect(deviceCalendar.calendars.map(({ accountId }) => accountId)).toEqual(expectedAccountIds);
  });

  test('records sync_enabled', async () => {
    const { analytics } = await pressSyncSwitch({}, 'analytics-on');
    await pressButton('Turn on sync');
    expect(analytics.queuedEvents.at(-1)).toMatchObject({ name: 'sync_enabled' });
  });
});

describe('the events', () => {
  test('are not duplicated by a restart', async () => {
    const services = await launchWithSync();
    await restartApp(services);
    expect(describeEvents(services)).toEqual(['2027-05-24 Reminder', '2027-06-21 Reminder']);
  });

  test('are not duplicated while the calendar is hidden', async () => {
    const services = await launchWithSync();
    await changeDevice(services, { isCalendarHidden: true });
    expect(describeEvents(services)).toHaveLength(2);
  });

  test('cover 12 months with Premium', async () => {
    expect(describeEvents(await launchWithSync({ entitlement: { isPremium: true } }))).toHaveLength(13);
  });

  test('move when a period is logged early', async () => {
    const services = await launchWithSync();
    await pressButton('Period started');
    expect(describeEvents(services)).toEqual(['2027-06-09 Reminder', '2027-07-07 Reminder']);
  });

  test('that the user added to the calendar stay', async () => {
    const services = await launchWithSync();
    const content = { startDate: '2027-05-20', endDate: '2027-05-20', title: 'Dentist', notes: '' };
    await services.deviceCalendar.createEvent(services.deviceCalendar.calendars[0].id, content);
    await pressButton('Period started');
    expect(describeEvents(services)[0]).toBe('2027-05-20 Dentist');
  });

  test('and the calendar name follow discreet mode', async () => {
    const { deviceCalendar } = await launchWithSync({ profile: { isDiscreet: false } });
    await openRoute('CalendarSync');
    await pressControl('switch', 'Discreet mode');
    const event = { title: 'Reminder', notes: '' };
    expect(deviceCalendar.calendars).toMatchObject([{ title: 'Almanac', events: [event, event] }]);
  });

  test('follow the language', async () => {
    const services = await launchWithSync();
    await pressControl('tab', 'Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'Deutsch');
    expect(describeEvents(services)).toEqual(['2027-05-24 Erinnerung', '2027-06-21 Erinnerung']);
  });

  test('lose the fertile window in perimenopause mode', async () => {
    const services = await renderApp({ scenario: 'calendar-sync' });
    await pressButton(/^Switch mode/);
    await pressControl('radio', /^Track perimenopause/);
    expect(describeEvents(services)).toEqual(['2027-05-24 Reminder', '2027-06-21 Reminder']);
  });

  test('are absent in pregnancy mode', async () => {
    expect(describeEvents(await launchWithSync({ profile: { mode: 'pregnancy' } }))).toEqual([]);
  });

  test('are withdrawal bleeds on the pill', async () => {
    const services = await launchWithSync({ profile: { isDiscreet: false } }, 'pill');
    expect(describeEvents(services)[0]).toBe('2027-05-24 Predicted withdrawal bleed');
  });

  test('return to the forecast of a restored backup', async () => {
    const services = await launchWithSync();
    await submitBackupForm();
    await restartApp(services);
    await pressButton('Period started');
    [services.fileSystem.fileToPick] = services.fileSystem.sharedFiles;
    await openBackupFile();
    await pressButton('Replace my data');
    expect(describeEvents(services)).toEqual(['2027-05-24 Reminder', '2027-06-21 Reminder']);
  });

  test('are updated when a failed write is retried from Home', async () => {
    const services = await launchWithSync();
    services.deviceCalendar.isFailing = true;
    await pressButton('Period started');
    services.deviceCalendar.isFailing = false;
    await pressButton('Try again');
    expect(describeEvents(services)).toEqual(['2027-06-09 Reminder', '2027-07-07 Reminder']);
  });
});

describe('the calendar', () => {
  test('is removed when sync is turned off', async () => {
    const { deviceCalendar } = await launchWithSync();
    await openRoute('CalendarSync');
    await pressControl('switch', SYNC_SWITCH);
    expect(deviceCalendar.calendars).toEqual([]);
  });

  test('is removed when all data is deleted', async () => {
    const { deviceCalendar } = await launchWithSync();
    await confirmDeletion();
    expect(deviceCalendar.calendars).toEqual([]);
  });

  test('is reported and not created again after a deletion outside the app', async () => {
    const services = await launchWithSync();
    await services.deviceCalendar.deleteCalendarsExternally();
    await resumeAfterBackground(services, 0);
    expect(screen.getByText('Calendar sync is off')).toBeVisible();
    expect(services.deviceCalendar.calendars).toEqual([]);
  });

  test('is reported on Home when the permission is revoked', async () => {
    await changeDevice(await launchWithSync(), { permission: 'denied' });
    expect(screen.getByText('No access to your calendar')).toBeVisible();
  });

  test('is removed once the permission returns, if sync was turned off without it', async () => {
    const services = await launchWithSync();
    await changeDevice(services, { permission: 'denied' });
    await openRoute('CalendarSync');
    await pressControl('switch', SYNC_SWITCH);
    await changeDevice(services, { permission: 'granted' });
    expect(services.deviceCalendar.calendars).toEqual([]);
  });
});
