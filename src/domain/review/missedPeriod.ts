import type { Cycle, CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { type CompletedCycle, isCompletedCycle } from '@/domain/cycle/cyclePredicates';
import { RECENT_CYCLE_COUNT } from '@/domain/cycle/lengthStatistics';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { NoticeDismissal } from '@/domain/notices/noticeDismissal';

export function hasProbableMissedPeriod(cycle: Cycle): cycle is CompletedCycle {
  return cycle.exclusionReason === 'probableMissedPeriod';
}

export function getMissedPeriodNoticeId({ startDate }: CompletedCycle): string {
  return `missedPeriod:${startDate}`;
}

/** The start of the first unlogged period, if `cycle` is really two or more cycles of equal length. */
export function estimateMissedStartDate({ startDate, lengthDays }: CompletedCycle, usualLengthDays: number): LocalDate {
  const cycleCount = Math.max(2, Math.round(lengthDays / usualLengthDays));
  return addDays(startDate, Math.round(lengthDays / cycleCount));
}

/** The latest of the last 6 completed cycles with a probable missed period whose question is not dismissed. */
export function findRecentMissedPeriod(
  { cycles, status }: CycleAnalysis,
  dismissals: readonly NoticeDismissal[],
): CompletedCycle | undefined {
  if (status === 'paused') {
    return undefined;
  }
  return cycles
    .filter(isCompletedCycle)
    .slice(-RECENT_CYCLE_COUNT)
    .filter(hasProbableMissedPeriod)
    .findLast((cycle) => !dismissals.some(({ id }) => id === getMissedPeriodNoticeId(cycle)));
}
