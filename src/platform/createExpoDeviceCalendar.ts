import {
  Availability,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { APP_NAME } from '@/domain/appName';
import { MILLISECONDS_PER_SECOND, toInstant, toLocalDate } from '@/domain/dates/instant';
import { addDays, type DateRange } from '@/domain/dates/localDate';
import type { Clock } from '@/services/Clock';
import type { CalendarAccount, DeviceCalendar, DeviceCalendarEvent } from '@/services/DeviceCalendar';

const CALENDAR_COLOR = '#6E3A5F';
const ANDROID_ACCOUNT: CalendarAccount = { id: APP_NAME, name: APP_NAME, isOnDevice: true };

async function findCalendar(calendarId: string): Promise<ExpoCalendar | undefined> {
  // Without an entity type, iOS would also require the permission for its Reminders app.
  return (await getCalendars(EntityTypes.EVENT)).find(({ id }) => id === calendarId);
}

async function getCalendar(calendarId: string): Promise<ExpoCalendar> {
  const calendar = await findCalendar(calendarId);
  if (!calendar) {
    throw new RangeError(`calendarId must name an existing calendar; received ${calendarId}`);
  }
  return calendar;
}

/** With iCloud on, iOS still lists the local source but hides its calendars, so only sources in use are considered. */
async function findIosAccount(): Promise<CalendarAccount | null> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const sources = calendars.filter((calendar) => calendar.allowsModifications).map((calendar) => calendar.source);
  const source =
    sources.find(({ type }) => type === SourceType.LOCAL) ??
    sources.find(({ name }) => name === 'iCloud') ??
    sources[0];
  return source?.id ? { id: source.id, name: source.name, isOnDevice: source.type === SourceType.LOCAL } : null;
}

async function createOwnedCalendar(accountId: string, title: string): Promise<string> {
  const accountFields =
    Platform.OS === 'ios'
      ? { sourceId: accountId, entityType: EntityTypes.EVENT }
      : {
          source: { isLocalAccount: true, name: accountId, type: SourceType.LOCAL },
          name: APP_NAME,
          ownerAccount: accountId,
          accessLevel: CalendarAccessLevel.OWNER,
        };
  return (await createCalendar({ title, color: CALENDAR_COLOR, ...accountFields })).id;
}

export function createExpoDeviceCalendar(clock: Pick<Clock, 'getTimeZone'>): DeviceCalendar {
  /** Android stores all-day events in UTC, and iOS in the device's zone. */
  function getEventTimeZone(): string {
    return Platform.OS === 'android' ? 'UTC' : clock.getTimeZone();
  }

  /** An all-day event ends at the following midnight on Android, and one second earlier on iOS. */
  function toNativeRange({ startDate, endDate }: DateRange): { startDate: Date; endDate: Date } {
    const endOffsetMilliseconds = Platform.OS === 'android' ? 0 : MILLISECONDS_PER_SECOND;
    const timeZone = getEventTimeZone();
    return {
      startDate: new Date(toInstant(startDate, '00:00', timeZone)),
      endDate: new Date(toInstant(addDays(endDate, 1), '00:00', timeZone) - endOffsetMilliseconds),
    };
  }

  function toDeviceEvent({ id, title, notes, startDate, endDate }: ExpoCalendarEvent): DeviceCalendarEvent {
    const timeZone = getEventTimeZone();
    return {
      id,
      title,
      notes: notes ?? '',
      startDate: toLocalDate(new Date(startDate).getTime(), timeZone),
      endDate: toLocalDate(new Date(endDate).getTime() - 1, timeZone),
    };
  }

  async function listNativeEvents(calendarId: string, range: DateRange): Promise<ExpoCalendarEvent[]> {
    const { startDate, endDate } = toNativeRange(range);
    return (await getCalendar(calendarId)).listEvents(startDate, endDate);
  }

  return {
    getPermission: async () => (await getCalendarPermissions()).status,
    requestPermission: async () => (await requestCalendarPermissions()).status,
    findPreferredAccount: async () => (Platform.OS === 'ios' ? findIosAccount() : ANDROID_ACCOUNT),
    createCalendar: createOwnedCalendar,
    async getCalendarStatus(calendarId) {
      const calendar = await findCalendar(calendarId);
      if (!calendar) {
        return 'missing';
      }
      return calendar.isVisible === false ? 'hidden' : 'visible';
    },
    async renameCalendar(calendarId, title) {
      const calendar = await getCalendar(calendarId);
      await calendar.update({ title, color: calendar.color });
    },
    deleteCalendar: async (calendarId) => (await findCalendar(calendarId))?.delete(),
    listEvents: async (calendarId, range) => (await listNativeEvents(calendarId, range)).map(toDeviceEvent),
    async createEvent(calendarId, { title, notes, ...range }) {
      const calendar = await getCalendar(calendarId);
      const event = await calendar.createEvent({
        ...toNativeRange(range),
        ...(Platform.OS === 'android' && { timeZone: 'UTC' }),
        title,
        notes,
        allDay: true,
        availability: Availability.FREE,
        alarms: [],
      });
      return event.id;
    },
    async deleteEvent(calendarId, event) {
      // On iOS, `ExpoCalendarEvent.get` expects another identifier than the one that `id` holds.
      await (await listNativeEvents(calendarId, event)).find(({ id }) => id === event.id)?.delete();
    },
  };
}
