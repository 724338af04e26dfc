import type { CalendarLink } from '@/domain/calendarSync/calendarLink';
import type { PlannedEvent } from '@/domain/calendarSync/planCalendarEvents';
import type { LocalDate } from '@/domain/dates/localDate';
import { addMonths } from '@/domain/dates/months';
import { type CalendarTextOptions, getCalendarTitle, getEventNotes, getEventTitle } from '@/i18n/calendarTexts';
import type { CalendarEventContent, DeviceCalendar, DeviceCalendarEvent } from '@/services/DeviceCalendar';
import { awaitDeviceCall, DeviceError } from '@/services/DeviceError';

// iOS lists the events of at most four years per query.
const PAGE_MONTH_COUNT = 47;
const MAXIMUM_PAGE_COUNT = 10;
const FUTURE_MONTH_COUNT = 14;

const UNLINKED_FIELDS = { isEnabled: false, deviceCalendarId: undefined, calendarTitle: undefined, eventIds: [] };

type SynchronizationInput = {
  deviceCalendar: DeviceCalendar;
  link: CalendarLink;
  plannedEvents: readonly PlannedEvent[];
  textOptions: CalendarTextOptions;
  today: LocalDate;
  patchLink: (fields: Partial<CalendarLink>) => Promise<unknown>;
};

type SynchronizationResult = { status: 'completed' } | { status: 'writeFailed'; cause: unknown };

function createEventContent(event: PlannedEvent, textOptions: CalendarTextOptions): CalendarEventContent {
  const { type, startDate, endDate } = event;
  return { startDate, endDate, title: getEventTitle(type, textOptions), notes: getEventNotes(event, textOptions) };
}

function getContentKey({ startDate, endDate, title, notes }: CalendarEventContent): string {
  return JSON.stringify([startDate, endDate, title, notes]);
}

/** Pages backward until every event of `link` is found, because the app can stay closed for years. */
async function listCalendarEvents(calendarId: string, input: SynchronizationInput): Promise<DeviceCalendarEvent[]> {
  const eventById = new Map<string, DeviceCalendarEvent>();
  for (let pageIndex = 0; pageIndex < MAXIMUM_PAGE_COUNT; pageIndex += 1) {
    const endDate = addMonths(input.today, FUTURE_MONTH_COUNT - pageIndex * PAGE_MONTH_COUNT);
    const range = { startDate: addMonths(endDate, -PAGE_MONTH_COUNT), endDate };
    for (const event of await awaitDeviceCall(input.deviceCalendar.listEvents(calendarId, range))) {
      eventById.set(event.id, event);
    }
    if (input.link.eventIds.every((eventId) => eventById.has(eventId))) {
      break;
    }
  }
  return [...eventById.values()];
}

/** Events are matched by content, so one whose id was never saved is adopted instead of duplicated. */
async function synchronizeEvents(calendarId: string, input: SynchronizationInput): Promise<void> {
  const { deviceCalendar, link } = input;
  const contents = input.plannedEvents.map((event) => createEventContent(event, input.textOptions));
  const missingContentByKey = new Map(contents.map((content) => [getContentKey(content), content]));
  const eventIds = new Set(link.eventIds);
  try {
    for (const event of await listCalendarEvents(calendarId, input)) {
      if (missingContentByKey.delete(getContentKey(event))) {
        eventIds.add(event.id);
      } else if (eventIds.has(event.id)) {
        await awaitDeviceCall(deviceCalendar.deleteEvent(calendarId, event));
        eventIds.delete(event.id);
      }
    }
    for (const content of missingContentByKey.values()) {
      eventIds.add(await awaitDeviceCall(deviceCalendar.createEvent(calendarId, content)));
    }
  } finally {
    await input.patchLink({ eventIds: [...eventIds] });
  }
}

async function createLinkedCalendar(input: SynchronizationInput, calendarTitle: string): Promise<string> {
  const { account } = input.link;
  if (!account) {
    throw new TypeError('link.account must be set while link.isEnabled is true');
  }
  const deviceCalendarId = await awaitDeviceCall(input.deviceCalendar.createCalendar(account.id, calendarTitle));
  await input.patchLink({ deviceCalendarId, calendarTitle });
  return deviceCalendarId;
}

async function updateCalendar(input: SynchronizationInput): Promise<void> {
  const { deviceCalendar, link, patchLink } = input;
  const calendarTitle = getCalendarTitle(input.textOptions);
  const calendarId = link.deviceCalendarId ?? (await createLinkedCalendar(input, calendarTitle));
  const status = await awaitDeviceCall(deviceCalendar.getCalendarStatus(calendarId));
  if (status === 'missing') {
    // Deleting the calendar withdraws the consent, so it is not created again.
    await patchLink({ ...UNLINKED_FIELDS, problem: 'calendarDeleted' });
    return;
  }
  if (link.deviceCalendarId !== undefined && link.calendarTitle !== calendarTitle) {
    await awaitDeviceCall(deviceCalendar.renameCalendar(calendarId, calendarTitle));
    await patchLink({ calendarTitle });
  }
  if (status === 'visible') {
    await synchronizeEvents(calendarId, input);
  }
  await patchLink({ problem: undefined });
}

async function applyLink(input: SynchronizationInput): Promise<void> {
  const { deviceCalendar, link, patchLink } = input;
  if (!link.isEnabled && link.deviceCalendarId === undefined) {
    // Sync can be turned off before its calendar was created, which leaves nothing to repair.
    if (link.problem === 'writeFailed' || link.problem === 'permissionRevoked') {
      await patchLink({ problem: undefined });
    }
  } else if ((await awaitDeviceCall(deviceCalendar.getPermission())) !== 'granted') {
    await patchLink({ problem: 'permissionRevoked' });
  } else if (link.isEnabled) {
    await updateCalendar(input);
  } else if (link.deviceCalendarId !== undefined) {
    await awaitDeviceCall(deviceCalendar.deleteCalendar(link.deviceCalendarId));
    await patchLink({ ...UNLINKED_FIELDS, problem: undefined });
  }
}

/**
 * Creates, updates or deletes the app's own calendar, so that it matches `link` and `plannedEvents`. Rejects only on a
 * programming error.
 */
export async function synchronizeCalendar(input: SynchronizationInput): Promise<SynchronizationResult> {
  try {
    await applyLink(input);
    return { status: 'completed' };
  } catch (error) {
    if (error instanceof DeviceError) {
      return { status: 'writeFailed', cause: error.cause };
    }
    throw error;
  }
}
