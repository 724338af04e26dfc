import { createCalendar, getCalendars, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { createExpoDeviceCalendar } from './createExpoDeviceCalendar';

jest.mock('expo-calendar', () => ({
  Availability: { FREE: 'free' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(async () => ({ id: 'created' })),
  getCalendars: jest.fn(),
  requestCalendarPermissions: jest.fn(async () => ({ status: 'denied' })),
}));

const CONTENT = { startDate: '2027-05-24', endDate: '2027-05-28', title: 'Reminder', notes: '' };
const NATIVE_RANGE = Platform.select({
  android: { startDate: '2027-05-24T00:00:00.000Z', endDate: '2027-05-29T00:00:00.000Z', timeZone: 'UTC' },
  ios: { startDate: '2027-05-24T04:00:00.000Z', endDate: '2027-05-29T03:59:59.000Z' },
});
const SOURCES = {
  local: { id: 'local-id', name: 'Default', type: 'local' },
  iCloud: { id: 'icloud-id', name: 'iCloud', type: 'caldav' },
  work: { id: 'work-id', name: 'Work', type: 'exchange' },
};

const deviceCalendar = createExpoDeviceCalendar({ getTimeZone: () => 'America/New_York' });
let ownCalendar;
let otherCalendar;

function createNativeCalendar(id) {
  const events = ['first', 'second'].map((eventId) => ({
    ...NATIVE_RANGE,
    id: eventId,
    title: 'Reminder',
    notes: null,
    delete: jest.fn(),
  }));
  return {
    id,
    events,
    color: '#112233',
    delete: jest.fn(),
    update: jest.fn(),
    createEvent: jest.fn(async () => events[0]),
    listEvents: async () => events,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  ownCalendar = createNativeCalendar('own');
  otherCalendar = createNativeCalendar('other');
  getCalendars.mockResolvedValue([otherCalendar, ownCalendar]);
});

test('requestPermission resolves to the answer to a prompt for full access', async () => {
  expect(await deviceCalendar.requestPermission()).toBe('denied');
  expect(requestCalendarPermissions).toHaveBeenCalledWith();
});

test.each([
  [['iCloud', 'local'], { id: 'local-id', name: 'Default', isOnDevice: true }],
  [['work', 'iCloud'], { id: 'icloud-id', name: 'iCloud', isOnDevice: false }],
  [['work'], { id: 'work-id', name: 'Work', isOnDevice: false }],
  [[], null],
])('the sources %j give the account %j on iOS, and a local one on Android', async (sourceNames, expectedIosAccount) => {
  getCalendars.mockResolvedValue(sourceNames.map((name) => ({ allowsModifications: true, source: SOURCES[name] })));
  expect(await deviceCalendar.findPreferredAccount()).toEqual(
    Platform.select({ ios: expectedIosAccount, android: { id: 'Almanac', name: 'Almanac', isOnDevice: true } }),
  );
});

test('a calendar is created in the given account', async () => {
  await deviceCalendar.createCalendar('account', 'Almanac');
  expect(createCalendar.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { title: 'Almanac', sourceId: 'account', entityType: 'event' },
      android: { title: 'Almanac', source: { isLocalAccount: true, name: 'account' }, accessLevel: 'owner' },
    }),
  );
});

test('an event is all-day and free, has no alarm and uses the day boundaries of the platform', async () => {
  await deviceCalendar.createEvent('own', CONTENT);
  const serializedEvent = JSON.parse(JSON.stringify(ownCalendar.createEvent.mock.lastCall[0]));
  expect(serializedEvent).toEqual({
    ...NATIVE_RANGE,
    title: 'Reminder',
    notes: '',
    allDay: true,
    availability: 'free',
    alarms: [],
  });
});

test('an event reads back with the dates that were written', async () => {
  expect((await deviceCalendar.listEvents('own', CONTENT))[0]).toEqual({ ...CONTENT, id: 'first' });
});

test('deleteEvent deletes only the event with the given id', async () => {
  await deviceCalendar.deleteEvent('own', { ...CONTENT, id: 'second' });
  expect(ownCalendar.events.map((event) => event.delete.mock.calls.length)).toEqual([0, 1]);
});

test.each([
  ['own', [1, 0]],
  ['unknown', [0, 0]],
])('deleteCalendar of %s deletes the own and the other calendar %j times', async (calendarId, expectedCounts) => {
  await deviceCalendar.deleteCalendar(calendarId);
  expect([ownCalendar, otherCalendar].map((calendar) => calendar.delete.mock.calls.length)).toEqual(expectedCounts);
});

test('renaming keeps the color', async () => {
  await deviceCalendar.renameCalendar('own', 'Almanac');
  expect(ownCalendar.update).toHaveBeenCalledWith({ title: 'Almanac', color: '#112233' });
});

test.each([
  ['own', undefined, 'visible'],
  ['own', false, 'hidden'],
  ['unknown', true, 'missing'],
])('the calendar %s with isVisible %s is %s', async (calendarId, isVisible, expectedStatus) => {
  ownCalendar.isVisible = isVisible;
  expect(await deviceCalendar.getCalendarStatus(calendarId)).toBe(expectedStatus);
});

test('only event calendars are requested, which needs no permission for reminders', async () => {
  await deviceCalendar.getCalendarStatus('own');
  expect(getCalendars).toHaveBeenCalledWith('event');
});

test('a missing permission is an error, not a missing calendar', async () => {
  getCalendars.mockRejectedValue(new Error('CALENDAR permission is required'));
  await expect(deviceCalendar.getCalendarStatus('own')).rejects.toThrow('permission');
});
