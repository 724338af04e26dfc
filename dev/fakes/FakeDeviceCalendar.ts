import { areRangesOverlapping, type DateRange } from '@/domain/dates/localDate';
import type {
  CalendarAccount,
  CalendarEventContent,
  CalendarStatus,
  DeviceCalendar,
  DeviceCalendarEvent,
} from '@/services/DeviceCalendar';
import type { PermissionStatus } from '@/services/PermissionStatus';

import type { FakeDisk } from './FakeDisk';
import { fakeRandomSource } from './fakeRandomSource';

const DISK_KEY = 'deviceCalendar/calendars';
const LOCAL_ACCOUNT: CalendarAccount = { id: 'local', name: 'On My iPhone', isOnDevice: true };
const CLOUD_ACCOUNT: CalendarAccount = { id: 'cloud', name: 'iCloud', isOnDevice: false };

type FakeCalendar = { id: string; accountId: string; title: string; events: DeviceCalendarEvent[] };

export class FakeDeviceCalendar implements DeviceCalendar {
  permission: PermissionStatus = 'granted';
  /** The user's answer to the system prompt, which is shown only while `permission` is `undetermined`. */
  promptAnswer: PermissionStatus = 'granted';
  hasLocalAccount = true;
  isCalendarHidden = false;
  /** While true, every write rejects. */
  isFailing = false;

  constructor(private readonly disk: FakeDisk) {}

  get calendars(): FakeCalendar[] {
    return this.disk.readValue<FakeCalendar[]>(DISK_KEY) ?? [];
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async findPreferredAccount(): Promise<CalendarAccount | null> {
    this.assertPermission();
    return this.hasLocalAccount ? LOCAL_ACCOUNT : CLOUD_ACCOUNT;
  }

  async createCalendar(accountId: string, title: string): Promise<string> {
    const id = fakeRandomSource.createId();
    await this.writeCalendars([...this.calendars, { id, accountId, title, events: [] }]);
    return id;
  }

  async getCalendarStatus(calendarId: string): Promise<CalendarStatus> {
    const status = this.isCalendarHidden ? 'hidden' : 'visible';
    return this.findCalendar(calendarId) ? status : 'missing';
  }

  renameCalendar(calendarId: string, title: string): Promise<void> {
    return this.updateCalendar(calendarId, { title });
  }

  deleteCalendar(calendarId: string): Promise<void> {
    return this.writeCalendars(this.calendars.filter(({ id }) => id !== calendarId));
  }

  async listEvents(calendarId: string, range: DateRange): Promise<DeviceCalendarEvent[]> {
    return this.getEvents(calendarId).filter((event) => !this.isCalendarHidden && areRangesOverlapping(event, range));
  }

  async createEvent(calendarId: string, content: CalendarEventContent): Promise<string> {
    const id = fakeRandomSource.createId();
    const events = [...this.getEvents(calendarId), { ...content, id }];
    events.sort((first, second) => first.startDate.localeCompare(second.startDate));
    await this.updateCalendar(calendarId, { events });
    return id;
  }

  async deleteEvent(calendarId: string, event: DeviceCalendarEvent): Promise<void> {
    await this.updateCalendar(calendarId, { events: this.getEvents(calendarId).filter(({ id }) => id !== event.id) });
  }

  /** Models a deletion in the system's calendar app, which needs no permission. */
  deleteCalendarsExternally(): Promise<void> {
    return this.disk.deleteValue(DISK_KEY);
  }

  private assertPermission(): void {
    if (this.permission !== 'granted') {
      throw new Error(`permission must be granted; received ${this.permission}`);
    }
  }

  private findCalendar(calendarId: string): FakeCalendar | undefined {
    this.assertPermission();
    return this.calendars.find(({ id }) => id === calendarId);
  }

  private getEvents(calendarId: string): DeviceCalendarEvent[] {
    const calendar = this.findCalendar(calendarId);
    if (!calendar) {
      throw new RangeError(`calendarId must name an existing calendar; received ${calendarId}`);
    }
    return calendar.events;
  }

  private updateCalendar(calendarId: string, fields: Partial<FakeCalendar>): Promise<void> {
    return this.writeCalendars(
      this.calendars.map((calendar) => (calendar.id === calendarId ? { ...calendar, ...fields } : calendar)),
    );
  }

  private async writeCalendars(calendars: FakeCalendar[]): Promise<void> {
    this.assertPermission();
    if (this.isFailing) {
      throw new Error('writeCalendars failed because isFailing is true');
    }
    await this.disk.writeValue(DISK_KEY, calendars);
  }
}
