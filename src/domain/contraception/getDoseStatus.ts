import { type Instant, MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE, toLocalDate } from '@/domain/dates/instant';
import { addDays, getDaysBetween, getLaterDate, type LocalDate } from '@/domain/dates/localDate';

import type { ContraceptionEvent } from './contraception';
import { type Dose, LOGGING_RULES } from './dose';
import { listEventsOnDate } from './doseEvents';
import { type CourseLog, findDose, findDoseEvent, isDateTracked, listDoses } from './doseSchedule';
import { getDueInstant } from './doseTime';
import { getPackRegimen } from './packSchedule';

export type DoseStatus =
  | { state: 'upcoming' | 'due' | 'overdue'; dose: Dose }
  | { state: 'done'; event: ContraceptionEvent }
  // A device without a check or replacement date ahead.
  | { state: 'unscheduled' };

const PILL_GRACE_MILLISECONDS = 30 * MILLISECONDS_PER_MINUTE;
// A pill that is logged after midnight belongs to the evening before.
const PILL_CARRYOVER_MILLISECONDS = 12 * MILLISECONDS_PER_HOUR;
// The ring's 21 days are the longest interval between two pack doses.
const SEARCH_RADIUS_DAYS = 22;

function listNearbyDoses(log: CourseLog, today: LocalDate, pastDayCount: number): Dose[] {
  const date = getLaterDate(today, log.course.startDate);
  return listDoses(log, { startDate: addDays(date, -pastDayCount), endDate: addDays(date, SEARCH_RADIUS_DAYS) });
}

function getPillStatus(log: CourseLog, now: Instant, timeZone: string): DoseStatus {
  const today = toLocalDate(now, timeZone);

  function isCurrentDose(candidate: Dose): boolean {
    const candidateDueAt = getDueInstant(log.course, candidate.date, timeZone);
    if (toLocalDate(candidateDueAt, timeZone) >= today) return true;
    if (now - candidateDueAt >= PILL_CARRYOVER_MILLISECONDS || !isDateTracked(log.course, candidate.date)) return false;
    // A pill that was logged today stays current, so that a second press cannot log the next one.
    const candidateEvent = findDoseEvent(log, candidate);
    return !candidateEvent || toLocalDate(candidateEvent.occurredAt ?? candidateDueAt, timeZone) === today;
  }

  // Across the date line, the current pill can be dated two days before `today`.
  const dose = listNearbyDoses(log, today, 2).find(isCurrentDose);
  if (!dose) return { state: 'unscheduled' };
  const event = findDoseEvent(log, dose);
  if (event) return { state: 'done', event };
  const dueAt = getDueInstant(log.course, dose.date, timeZone);
  if (toLocalDate(dueAt, timeZone) > today) return { state: 'upcoming', dose };
  return { state: now > dueAt + PILL_GRACE_MILLISECONDS ? 'overdue' : 'due', dose };
}

function getIntervalStatus(log: CourseLog, today: LocalDate): DoseStatus {
  const { course } = log;
  const doses = listNearbyDoses(log, today, SEARCH_RADIUS_DAYS);
  const pastDoses = doses.filter(({ date }) => date <= today);
  // Each patch or ring dose supersedes the one before it.
  const openDoses = getPackRegimen(course)
    ? pastDoses.slice(-1).filter(({ date }) => isDateTracked(course, date))
    : pastDoses;
  const dueDose = openDoses.findLast((dose) => !findDoseEvent(log, dose));
  if (dueDose) {
    return { state: dueDose.date === today ? 'due' : 'overdue', dose: dueDose };
  }
  const event = listEventsOnDate(log, today).at(-1);
  if (event) {
    return { state: 'done', event };
  }
  const nextDose = doses.find((dose) => dose.date > today && !findDoseEvent(log, dose));
  return nextDose ? { state: 'upcoming', dose: nextDose } : { state: 'unscheduled' };
}

/** What is due, done or overdue at `now`. */
export function getDoseStatus(log: CourseLog, now: Instant, timeZone: string): DoseStatus {
  return log.course.method === 'pill'
    ? getPillStatus(log, now, timeZone)
    : getIntervalStatus(log, toLocalDate(now, timeZone));
}

/** The dose that the main button acts on, if any. */
export function getActionableDose(status: DoseStatus, today: LocalDate): Dose | null {
  if (status.state === 'done' || status.state === 'unscheduled') {
    return null;
  }
  const maximumEarlyDays = LOGGING_RULES[status.dose.action]?.maximumEarlyDays ?? 0;
  return status.state !== 'upcoming' || getDaysBetween(today, status.dose.date) <= maximumEarlyDays
    ? status.dose
    : null;
}

/** The day of the pack that `status` is about. For a pill it differs from `today` after midnight or after travel. */
export function getPackDate({ course }: CourseLog, status: DoseStatus, today: LocalDate): LocalDate {
  if (course.method === 'pill' && status.state === 'done') return status.event.date;
  if (course.method === 'pill' && (status.state === 'due' || status.state === 'overdue')) return status.dose.date;
  return getLaterDate(today, course.startDate);
}

/** The active pill of the day before `packDate`, if it is not logged. */
export function findUnloggedPreviousPill(log: CourseLog, packDate: LocalDate): Dose | null {
  const dose = findDose(log, addDays(packDate, -1));
  return dose?.action === 'takePill' && isDateTracked(log.course, dose.date) && !findDoseEvent(log, dose) ? dose : null;
}
