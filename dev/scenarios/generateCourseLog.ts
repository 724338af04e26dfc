import type { ContraceptionCourse, ContraceptionEvent } from '@/domain/contraception/contraception';
import { LOGGING_RULES } from '@/domain/contraception/dose';
import { createEvent } from '@/domain/contraception/doseEvents';
import { listDoses } from '@/domain/contraception/doseSchedule';
import { getDueInstant } from '@/domain/contraception/doseTime';
import { getPackDay } from '@/domain/contraception/packSchedule';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { listDates, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

const LATE_DAY_NUMBER = 5;
const LATE_DELAY_MINUTES = 610;
const BLEEDING_BREAK_DAY_NUMBERS = [3, 4, 5, 6];

/** An event for each dose of `course` up to `lastDate`. The fifth pill of each pack is late. */
export function generateDoseEvents(course: ContraceptionCourse, lastDate: LocalDate): ContraceptionEvent[] {
  const log = { course, events: [] };
  const timeZone = course.reminderTimeZone;
  return listDoses(log, { startDate: course.startDate, endDate: lastDate }).flatMap(({ action, date }, index) => {
    const type = LOGGING_RULES[action]?.eventType;
    const delayMinutes =
      getPackDay(course, date)?.dayNumber === LATE_DAY_NUMBER ? LATE_DELAY_MINUTES : (index * 7) % 25;
    const occurredAt = getDueInstant(course, date, timeZone) + delayMinutes * MILLISECONDS_PER_MINUTE;
    const id = `${course.id}-${date}`;
    return type && date <= lastDate ? [createEvent(log, { id, type, doseDate: date, occurredAt }, timeZone)] : [];
  });
}

/** Light bleeding in each break of `course` up to `lastDate`. */
export function generateWithdrawalBleeds(course: ContraceptionCourse, lastDate: LocalDate): DayLog[] {
  return listDates({ startDate: course.startDate, endDate: course.endDate ?? lastDate }).flatMap((date): DayLog[] => {
    const packDay = getPackDay(course, date);
    const isBleeding = packDay && BLEEDING_BREAK_DAY_NUMBERS.includes(packDay.dayNumber - packDay.activeDayCount);
    return isBleeding ? [{ date, flow: 'light' }] : [];
  });
}
