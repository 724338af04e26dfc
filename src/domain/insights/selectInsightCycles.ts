import type { CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { type CompletedCycle, isCompletedCycle, isEligibleCycle } from '@/domain/cycle/cyclePredicates';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { CYCLE_LENGTH_LIMITS } from '@/domain/profile/profile';
import { isWithinLimits } from '@/domain/units/limits';

import { type CycleDays, listCycleDays } from './cycleDays';

const INSIGHT_CYCLE_COUNT = 12;

/** Hormones change symptoms, so the cycles of the current hormonal course are never mixed with natural ones. */
function listComparableCycles({ cycles, hormonalCourse }: CycleAnalysis): CompletedCycle[] {
  if (!hormonalCourse) {
    return cycles.filter(isEligibleCycle);
  }
  return cycles
    .filter(isCompletedCycle)
    .filter(({ startDate, exclusionReason }) => startDate >= hormonalCourse.startDate && exclusionReason === 'hormones')
    .filter(({ lengthDays }) => isWithinLimits(lengthDays, CYCLE_LENGTH_LIMITS));
}

function hasWellbeingEntry(day: DayLog | null): boolean {
  return (day?.symptoms ?? day?.mood ?? day?.pain ?? day?.energy) !== undefined;
}

/** The days of the last 12 comparable cycles, oldest first, from the first with a symptom, mood, pain or energy. */
export function selectInsightCycles(analysis: CycleAnalysis, dayLogs: readonly DayLog[]): CycleDays[] {
  const cycles = listComparableCycles(analysis)
    .slice(-INSIGHT_CYCLE_COUNT)
    .map((cycle) => listCycleDays(dayLogs, cycle));
  const firstIndex = cycles.findIndex((days) => days.some(hasWellbeingEntry));
  return firstIndex === -1 ? [] : cycles.slice(firstIndex);
}
