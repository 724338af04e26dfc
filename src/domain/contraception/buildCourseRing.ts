import { groupSegments, type Ring, type WheelDayType } from '@/domain/cycle/buildWheel';
import { DAYS_PER_WEEK, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { getWholeMonthsBetween, MONTHS_PER_YEAR } from '@/domain/dates/months';

import { type CourseLog, getInjectionRange } from './doseSchedule';

/** The units of the ring are days for an injection and months for a device. */
type Progress = { elapsedUnitCount: number; unitCount: number; unitsPerInterval: number };

export type CourseRing = Ring & {
  todayIndex: number;
  /** The current week since the last injection, or the current year of a device. The first is 1. */
  intervalNumber: number;
  /** The date of the next injection or of the replacement. */
  dueDate: LocalDate | undefined;
};

function getProgress(log: CourseLog, today: LocalDate): Progress & Pick<CourseRing, 'dueDate'> {
  const { method, startDate, replacementDate } = log.course;
  if (method === 'injection') {
    const range = getInjectionRange(log);
    return {
      elapsedUnitCount: getDaysBetween(range.startDate, today),
      unitCount: getDaysBetween(range.startDate, range.endDate),
      unitsPerInterval: DAYS_PER_WEEK,
      dueDate: range.endDate,
    };
  }
  const monthCount = getWholeMonthsBetween(startDate, today);
  const startedYearCount = Math.floor(monthCount / MONTHS_PER_YEAR) + 1;
  return {
    elapsedUnitCount: monthCount,
    unitCount: replacementDate
      ? Math.max(1, getWholeMonthsBetween(startDate, replacementDate))
      : startedYearCount * MONTHS_PER_YEAR,
    unitsPerInterval: MONTHS_PER_YEAR,
    dueDate: replacementDate,
  };
}

/** The time until the next injection or the replacement. Without a replacement date, the ring ends with this year. */
export function buildCourseRing(log: CourseLog, today: LocalDate): CourseRing {
  const { unitCount, unitsPerInterval, dueDate, ...progress } = getProgress(log, today);
  // After travel to the west, `today` can precede the date that was logged.
  const elapsedUnitCount = Math.max(0, progress.elapsedUnitCount);
  const elapsedType = dueDate !== undefined && today >= dueDate ? 'overdue' : 'elapsed';
  const types = Array.from({ length: unitCount }, (_, index): WheelDayType =>
    index <= elapsedUnitCount ? elapsedType : 'hormones',
  );
  return {
    dayCount: unitCount,
    segments: groupSegments(types, unitsPerInterval),
    ovulationIndex: null,
    todayIndex: Math.min(elapsedUnitCount, unitCount - 1),
    intervalNumber: Math.floor(elapsedUnitCount / unitsPerInterval) + 1,
    dueDate,
  };
}
