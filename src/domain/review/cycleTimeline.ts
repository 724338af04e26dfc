import type { Cycle, CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { isInterruptedCycle } from '@/domain/cycle/cyclePredicates';
import { describeFertility } from '@/domain/cycle/describeFertility';
import { getCycleDay } from '@/domain/cycle/getCycleDay';
import { addDays, type DateRange, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';

/** Index 0 is cycle day 1. `endIndex` is exclusive. */
type IndexRange = { startIndex: number; endIndex: number };

export type CycleTimeline = { dayCount: number; periodDayCount: number; fertileRange: IndexRange | null };

/** The part of `range` within the `dayCount` days from `startDate`, or null when there is none. */
function toIndexRange(range: DateRange | null, startDate: LocalDate, dayCount: number): IndexRange | null {
  if (!range) {
    return null;
  }
  const startIndex = Math.max(0, getDaysBetween(startDate, range.startDate));
  const endIndex = Math.min(dayCount, getDaysBetween(startDate, range.endDate) + 1);
  return startIndex < endIndex ? { startIndex, endIndex } : null;
}

/** The current cycle is counted up to and including `today`. */
export function getCycleDayCount({ startDate, lengthDays }: Cycle, today: LocalDate): number {
  return lengthDays ?? getCycleDay(startDate, today);
}

export function getCycleTimeline(cycle: Cycle, today: LocalDate): CycleTimeline {
  const { startDate, period, fertileWindow } = cycle;
  const dayCount = getCycleDayCount(cycle, today);
  return {
    dayCount,
    periodDayCount: Math.min(dayCount, getDaysBetween(startDate, period.expectedEndDate) + 1),
    fertileRange: toIndexRange(fertileWindow, startDate, dayCount),
  };
}

/** The timeline of a cycle of the usual length that starts on `startDate`. */
export function getUsualTimeline(analysis: CycleAnalysis, startDate: LocalDate): CycleTimeline {
  const dayCount = Math.round(analysis.usualLengthDays);
  const { fertileWindow } = describeFertility(undefined, addDays(startDate, dayCount), analysis);
  return {
    dayCount,
    periodDayCount: Math.min(dayCount, analysis.usualPeriodLengthDays),
    fertileRange: toIndexRange(fertileWindow, startDate, dayCount),
  };
}

/** Positive when `cycle` was longer than usual. Null unless it is a completed natural cycle. */
export function getLengthDifferenceDays(cycle: Cycle, { usualLengthDays }: CycleAnalysis): number | null {
  return cycle.lengthDays === null || isInterruptedCycle(cycle) ? null : cycle.lengthDays - Math.round(usualLengthDays);
}
