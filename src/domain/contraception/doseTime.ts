import { type Instant, type LocalTime, toInstant, toLocalTime } from '@/domain/dates/instant';
import { isKnownTimeZone } from '@/domain/dates/isKnownTimeZone';
import { type LocalDate, MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { getUtcOffsetMilliseconds } from '@/domain/dates/utcOffset';

import type { ContraceptionCourse } from './contraception';

/**
 * A pill keeps the zone in which its time was set, and so its 24-hour spacing. Other methods follow the device, as does
 * a pill whose zone name the device rejects: the accepted names differ between systems and their versions.
 */
function getScheduleTimeZone({ method, reminderTimeZone }: ContraceptionCourse, deviceTimeZone: string): string {
  return method === 'pill' && isKnownTimeZone(reminderTimeZone) ? reminderTimeZone : deviceTimeZone;
}

export function getDueInstant(course: ContraceptionCourse, date: LocalDate, deviceTimeZone: string): Instant {
  return toInstant(date, course.reminderTime, getScheduleTimeZone(course, deviceTimeZone));
}

/** The time on the device's clock at which the dose of `date` is due. */
export function getDueTime(course: ContraceptionCourse, date: LocalDate, deviceTimeZone: string): LocalTime {
  return toLocalTime(getDueInstant(course, date, deviceTimeZone), deviceTimeZone);
}

/**
 * Makes doses due at `time` on the device's clock. After travel, a pill can fall on another local date than its own;
 * adopting `deviceTimeZone` would then shift it by a whole day, so it keeps its zone.
 */
export function setDueTime(
  course: ContraceptionCourse,
  time: LocalTime,
  today: LocalDate,
  deviceTimeZone: string,
): ContraceptionCourse {
  function getShiftMilliseconds(candidate: ContraceptionCourse): number {
    return Math.abs(getDueInstant(candidate, today, deviceTimeZone) - getDueInstant(course, today, deviceTimeZone));
  }
  const scheduleTimeZone = getScheduleTimeZone(course, deviceTimeZone);
  const localCourse = { ...course, reminderTime: time, reminderTimeZone: deviceTimeZone };
  const convertedTime = toLocalTime(toInstant(today, time, deviceTimeZone), scheduleTimeZone);
  const convertedCourse = { ...course, reminderTime: convertedTime };
  const isInOtherTimeZone = scheduleTimeZone !== deviceTimeZone;
  return isInOtherTimeZone && getShiftMilliseconds(convertedCourse) < getShiftMilliseconds(localCourse)
    ? convertedCourse
    : localCourse;
}

/** The one interval between two pills that a move to `deviceTimeZone` causes. Null when the move changes nothing. */
export function getZoneChangeGapMilliseconds(
  course: ContraceptionCourse,
  now: Instant,
  deviceTimeZone: string,
): number | null {
  const scheduleTimeZone = getScheduleTimeZone(course, deviceTimeZone);
  const delayMilliseconds =
    getUtcOffsetMilliseconds(now, scheduleTimeZone) - getUtcOffsetMilliseconds(now, deviceTimeZone);
  return delayMilliseconds === 0 ? null : MILLISECONDS_PER_DAY + delayMilliseconds;
}
