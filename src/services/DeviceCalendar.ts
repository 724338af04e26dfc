import type { DateRange } from '@/domain/dates/localDate';

import type { PermissionStatus } from './PermissionStatus';

/** Events in an account that is not `isOnDevice` are uploaded by the operating system. */
export type CalendarAccount = { id: string; name: string; isOnDevice: boolean };

/** Android lists no events for a calendar that the user has `hidden`. */
export type CalendarStatus = 'visible' | 'hidden' | 'missing';

/** An all-day event. */
export type CalendarEventContent = DateRange & { title: string; notes: string };

export type DeviceCalendarEvent = CalendarEventContent & { id: string };

/** Every method but the first two rejects unless the permission is granted. */
export interface DeviceCalendar {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The on-device account, or a cloud account where iOS offers none. Null when there is neither. */
  findPreferredAccount(): Promise<CalendarAccount | null>;
  /** Resolves to the id of the new calendar. */
  createCalendar(accountId: string, title: string): Promise<string>;
  getCalendarStatus(calendarId: string): Promise<CalendarStatus>;
  renameCalendar(calendarId: string, title: string): Promise<void>;
  /** Also deletes its events. Does nothing when no calendar has `calendarId`. */
  deleteCalendar(calendarId: string): Promise<void>;
  listEvents(calendarId: string, range: DateRange): Promise<DeviceCalendarEvent[]>;
  /** Resolves to the id of the new event. */
  createEvent(calendarId: string, content: CalendarEventContent): Promise<string>;
  deleteEvent(calendarId: string, event: DeviceCalendarEvent): Promise<void>;
}
