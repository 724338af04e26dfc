import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isInterruptedCycle } from '@/domain/cycle/cyclePredicates';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';

const LISTED_GAP_COUNT = 8;

/** The STRAW+10 criterion for the late menopausal transition. */
export const LONG_GAP_DAYS = 60;

type PeriodGap = { startDate: LocalDate; dayCount: number; isOngoing: boolean };

/** The start-to-start intervals of the last 8 natural cycles, newest first. It includes those the forecast omits. */
export function listPeriodGaps(cycles: readonly Cycle[], today: LocalDate): PeriodGap[] {
  return cycles
    .filter((cycle) => !isInterruptedCycle(cycle))
    .slice(-LISTED_GAP_COUNT)
    .map(({ startDate, lengthDays }) => {
      const dayCount = lengthDays ?? getDaysBetween(startDate, today);
      return { startDate, dayCount, isOngoing: lengthDays === null };
    })
    .reverse();
}
