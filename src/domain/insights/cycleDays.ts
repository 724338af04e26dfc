import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { type DateRange, toEpochDay } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

/** One entry per day of a cycle, at the index of its cycle day minus 1. An unlogged day is null. */
export type CycleDays = (DayLog | null)[];

export type Peak = { level: number; cycleDay: number };

export function listCycleDays(dayLogs: readonly DayLog[], range: DateRange): CycleDays {
  const startDay = toEpochDay(range.startDate);
  const days: CycleDays = Array<null>(toEpochDay(range.endDate) - startDay + 1).fill(null);
  for (const dayLog of sliceByDateRange(dayLogs, range)) {
    days[toEpochDay(dayLog.date) - startDay] = dayLog;
  }
  return days;
}

/** The first day with the highest of `levels`, or null when none is logged. */
export function findPeak(levels: readonly (number | null)[]): Peak | null {
  return levels.reduce<Peak | null>(
    (peak, level, index) => (level !== null && (!peak || level > peak.level) ? { level, cycleDay: index + 1 } : peak),
    null,
  );
}

/** As `findPeak`, but also null when all logged `levels` are equal. */
export function findDistinctPeak(levels: readonly (number | null)[]): Peak | null {
  const peak = findPeak(levels);
  return levels.some((level) => level !== null && level !== peak?.level) ? peak : null;
}
