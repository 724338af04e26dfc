import type { Cycle, CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import type { CycleAnnotation } from '@/domain/cycle/cycleAnnotation';
import { isPregnancyCycle } from '@/domain/cycle/cyclePredicates';
import { MAXIMUM_LONG_CYCLE_DAYS } from '@/domain/cycle/selectEligibleLengths';

const LAST_PENDING_CYCLE_DAY = 60;

/** Saving `seenAnnotation` clears the pending review. */
type PendingReview = { cycle: Cycle; seenAnnotation: CycleAnnotation };

/**
 * The end of the latest period opens the review of the cycle before it, or of its own cycle after a first-ever
 * period. `isReviewSeen` is stored with that latest period, so the first cycle is offered again once it is complete.
 */
export function findPendingReview({ cycles, cycleDay }: CycleAnalysis): PendingReview | null {
  const currentCycle = cycles.at(-1);
  // `cycleDay` is null while predictions are paused.
  const isRecent = cycleDay !== null && cycleDay <= LAST_PENDING_CYCLE_DAY;
  if (!isRecent || !currentCycle?.period.hasEnded || currentCycle.annotation.isReviewSeen) {
    return null;
  }
  const cycle = cycles.at(-2) ?? currentCycle;
  const isLoggingGap = (cycle.lengthDays ?? 0) > MAXIMUM_LONG_CYCLE_DAYS;
  if (isPregnancyCycle(cycle) || isLoggingGap) {
    return null;
  }
  return { cycle, seenAnnotation: { ...currentCycle.annotation, isReviewSeen: true } };
}
