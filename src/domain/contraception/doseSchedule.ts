import { findPartitionIndex } from '@/domain/collections/binarySearch';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getDaysBetween,
  listDates,
  type LocalDate,
  MILLISECONDS_PER_DAY,
} from '@/domain/dates/localDate';

import type { ContraceptionCourse, ContraceptionEvent } from './contraception';
import { type Dose, type DoseAction, LOGGING_RULES } from './dose';
import { getPackDay, getPackRegimen } from './packSchedule';

/** A course with the events of all courses, in ascending date order. */
export type CourseLog = { course: ContraceptionCourse; events: readonly ContraceptionEvent[] };

const DEFAULT_INJECTION_INTERVAL_DAYS = 12 * DAYS_PER_WEEK;

const PATCH_ACTION_BY_DAY_NUMBER: Record<number, DoseAction> = {
  1: 'applyPatch',
  8: 'changePatch',
  15: 'changePatch',
  22: 'removePatch',
};
const RING_ACTION_BY_DAY_NUMBER: Record<number, DoseAction> = { 1: 'insertRing', 22: 'removeRing' };

function getPackAction(course: ContraceptionCourse, date: LocalDate): DoseAction | undefined {
  const packDay = getPackDay(course, date);
  if (!packDay) return undefined;
  if (course.method === 'patch') return PATCH_ACTION_BY_DAY_NUMBER[packDay.dayNumber];
  if (course.method === 'ring') return RING_ACTION_BY_DAY_NUMBER[packDay.dayNumber];
  if (!packDay.isBreak) return 'takePill';
  return course.isBreakReminderEnabled ? 'takeBreakPill' : undefined;
}

function listPackDoses(course: ContraceptionCourse, range: DateRange): Dose[] {
  return listDates(range).flatMap((date) => {
    const action = getPackAction(course, date);
    return action ? [{ action, date }] : [];
  });
}

export function getInjectionIntervalDays(course: ContraceptionCourse): number {
  return course.injectionIntervalDays ?? DEFAULT_INJECTION_INTERVAL_DAYS;
}

/** From the last injection given to the next one due. */
export function getInjectionRange({ course, events }: CourseLog): DateRange {
  const lastEvent = events.findLast(({ courseId, date }) => courseId === course.id && date >= course.startDate);
  const startDate = lastEvent?.date ?? course.startDate;
  return { startDate, endDate: addDays(startDate, getInjectionIntervalDays(course)) };
}

function listClinicDoses(log: CourseLog): Dose[] {
  const { method, checkDate, replacementDate } = log.course;
  if (method === 'injection') {
    return [{ action: 'getInjection', date: getInjectionRange(log).endDate }];
  }
  const doses: Dose[] = [];
  if (checkDate && (replacementDate === undefined || checkDate < replacementDate)) {
    doses.push({ action: 'checkDevice', date: checkDate });
  }
  if (replacementDate) {
    doses.push({ action: 'replaceDevice', date: replacementDate });
  }
  return doses;
}

/** In ascending date order. `packRange` limits the pill, patch and ring, whose schedules have no end. */
export function listDoses(log: CourseLog, packRange: DateRange): Dose[] {
  const { course } = log;
  const doses = getPackRegimen(course) ? listPackDoses(course, packRange) : listClinicDoses(log);
  return doses.filter(({ date }) => course.endDate === undefined || date < course.endDate);
}

export function findDose(log: CourseLog, date: LocalDate): Dose | undefined {
  return listDoses(log, { startDate: date, endDate: date }).find((dose) => dose.date === date);
}

/** True for an event before `dose.date` whose `dueAt` also lies before that date. */
function isLoggedForEarlierDose({ date, occurredAt, dueAt }: ContraceptionEvent, dose: Dose): boolean {
  if (date >= dose.date || occurredAt === undefined || dueAt === undefined) {
    return false;
  }
  return Math.ceil((dueAt - occurredAt) / MILLISECONDS_PER_DAY) < getDaysBetween(date, dose.date);
}

/** The event that logs `dose`. A pill needs an event on its own date; any other dose can be logged late. */
export function findDoseEvent({ course, events }: CourseLog, dose: Dose): ContraceptionEvent | undefined {
  const rule = LOGGING_RULES[dose.action];
  if (!rule) {
    return undefined;
  }
  const earliestDate = addDays(dose.date, -rule.maximumEarlyDays);
  const event = events
    .slice(findPartitionIndex(events, ({ date }) => date >= earliestDate))
    .filter(({ courseId, type }) => courseId === course.id && type === rule.eventType)
    // The event of one dose must not match as the early event of the next, which would cancel its reminder.
    .find((candidate) => !isLoggedForEarlierDose(candidate, dose));
  return course.method === 'pill' && event?.date !== dose.date ? undefined : event;
}

export function isDateTracked(course: ContraceptionCourse, date: LocalDate): boolean {
  return date >= (course.trackingStartDate ?? course.startDate);
}
