import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { type Instant, toLocalDate } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';

import type { ContraceptionCourse, ContraceptionEvent } from './contraception';
import { EVENT_TYPES_BY_METHOD, LOGGING_RULES } from './dose';
import { findDose, findDoseEvent, type CourseLog } from './doseSchedule';
import { getDueInstant } from './doseTime';
import { getPackDay } from './packSchedule';

export type EventFields = Pick<ContraceptionEvent, 'id' | 'type'> & { doseDate: LocalDate; occurredAt: Instant };

export type EventError = 'inFuture' | 'duplicate';

/**
 * Only a pill is stored under `doseDate`. Any other event is stored under the day on which it occurred. An edited event
 * keeps its `dueAt`.
 */
export function createEvent(log: CourseLog, fields: EventFields, timeZone: string): ContraceptionEvent {
  const { course } = log;
  const { doseDate, ...sharedFields } = fields;
  if (course.method !== 'pill') {
    const dueAt = log.events.findLast(({ id, type }) => id === fields.id && type === fields.type)?.dueAt;
    return { ...sharedFields, courseId: course.id, date: toLocalDate(fields.occurredAt, timeZone), dueAt };
  }
  const dueAt = listEventsOnDate(log, doseDate)[0]?.dueAt ?? getDueInstant(course, doseDate, timeZone);
  return { ...sharedFields, courseId: course.id, date: doseDate, dueAt };
}

/** The event that logs the scheduled dose of `fields.doseDate`. Null when that date has no unlogged dose. */
export function createDoseEvent(
  log: CourseLog,
  fields: Omit<EventFields, 'type'>,
  timeZone: string,
): ContraceptionEvent | null {
  const dose = findDose(log, fields.doseDate);
  const type = dose && LOGGING_RULES[dose.action]?.eventType;
  if (!dose || !type || findDoseEvent(log, dose)) {
    return null;
  }
  return { ...createEvent(log, { ...fields, type }, timeZone), dueAt: getDueInstant(log.course, dose.date, timeZone) };
}

/** `now` for today, and the scheduled time for an earlier `date`. */
export function getDefaultOccurredAt(
  course: ContraceptionCourse,
  date: LocalDate,
  now: Instant,
  timeZone: string,
): Instant {
  return date < toLocalDate(now, timeZone) ? Math.min(now, getDueInstant(course, date, timeZone)) : now;
}

type EventFieldsInput = { id: string; date: LocalDate; now: Instant; timeZone: string };

/** The fields of the event with `id` on `date`, or the defaults for a new one. */
export function getEventFields(log: CourseLog, { id, date, now, timeZone }: EventFieldsInput): EventFields {
  const event = listEventsOnDate(log, date).find((candidate) => candidate.id === id);
  const isBreak = getPackDay(log.course, date)?.isBreak ?? false;
  const [activeType, breakType = activeType] = EVENT_TYPES_BY_METHOD[log.course.method];
  return {
    id,
    doseDate: date,
    type: event?.type ?? (isBreak ? breakType : activeType),
    occurredAt: event?.occurredAt ?? getDefaultOccurredAt(log.course, date, now, timeZone),
  };
}

/** In ascending order of `occurredAt`. */
export function listEventsOnDate({ course, events }: CourseLog, date: LocalDate): ContraceptionEvent[] {
  return sliceByDateRange(events, { startDate: date, endDate: date })
    .filter(({ courseId }) => courseId === course.id)
    .sort((first, second) => (first.occurredAt ?? 0) - (second.occurredAt ?? 0));
}

export function findEventError(log: CourseLog, event: ContraceptionEvent, now: Instant): EventError | null {
  if ((event.occurredAt ?? now) > now) {
    return 'inFuture';
  }
  const isDuplicate = listEventsOnDate(log, event.date).some(({ id, type }) => id !== event.id && type === event.type);
  return isDuplicate ? 'duplicate' : null;
}
