import type { LocalDate } from '@/domain/dates/localDate';

import type { Cycle } from './cycleAnalysis';

export type CompletedCycle = Cycle & { endDate: LocalDate; lengthDays: number };

export function isCompletedCycle(cycle: Cycle): cycle is CompletedCycle {
  return cycle.endDate !== null;
}

/** True for a completed cycle that no rule and no annotation leaves out of the forecast. */
export function isEligibleCycle(cycle: Cycle): cycle is CompletedCycle {
  return isCompletedCycle(cycle) && cycle.exclusionReason === null;
}

/** True when `cycle` overlaps a pregnancy, even a deleted one, or a postpartum pause. */
export function isPregnancyCycle({ exclusionReason, annotation }: Cycle): boolean {
  return exclusionReason === 'pregnancy' || exclusionReason === 'postpartum' || annotation.isAwaitingPeriod === true;
}

/** True when `cycle` overlaps a pregnancy, a postpartum pause or hormonal contraception. */
export function isInterruptedCycle(cycle: Cycle): boolean {
  return isPregnancyCycle(cycle) || cycle.exclusionReason === 'hormones';
}
