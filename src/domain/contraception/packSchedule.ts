import { addDays, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';

import type { ContraceptionCourse } from './contraception';

export type PackRegimen = { activeDayCount: number; breakDayCount: number };

export type PackDay = PackRegimen & {
  packStartDate: LocalDate;
  /** The first day of a pack is 1. */
  dayNumber: number;
  isBreak: boolean;
};

const PATCH_AND_RING_REGIMEN: PackRegimen = { activeDayCount: 21, breakDayCount: 7 };

/** Null for a method that has no packs. */
export function getPackRegimen(course: ContraceptionCourse): PackRegimen | null {
  return course.method === 'patch' || course.method === 'ring' ? PATCH_AND_RING_REGIMEN : (course.pill ?? null);
}

/** Null for a method that has no packs, and for a `date` before `course.startDate`. */
export function getPackDay(course: ContraceptionCourse, date: LocalDate): PackDay | null {
  const regimen = getPackRegimen(course);
  if (regimen === null || date < course.startDate) {
    return null;
  }
  const { activeDayCount, breakDayCount } = regimen;
  const anchorDate = course.packRestartDates?.findLast((restartDate) => restartDate <= date) ?? course.startDate;
  const dayIndex = getDaysBetween(anchorDate, date) % (activeDayCount + breakDayCount);
  return {
    activeDayCount,
    breakDayCount,
    packStartDate: addDays(date, -dayIndex),
    dayNumber: dayIndex + 1,
    isBreak: dayIndex >= activeDayCount,
  };
}

export function hasScheduledBreak(course: ContraceptionCourse): boolean {
  return (getPackRegimen(course)?.breakDayCount ?? 0) > 0;
}
