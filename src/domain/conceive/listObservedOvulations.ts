import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';

const LISTED_CYCLE_COUNT = 6;

export type ObservedOvulation = {
  cycleStartDate: LocalDate;
  cycleDay: number;
  lutealLengthDays: number;
  evidence: 'temperature' | 'ovulationTest';
};

/** The last 6 eligible cycles whose ovulation has evidence other than the calendar, newest first. */
export function listObservedOvulations(cycles: readonly Cycle[]): ObservedOvulation[] {
  return cycles
    .flatMap(({ startDate, lengthDays, exclusionReason, ovulation }) => {
      if (lengthDays === null || exclusionReason !== null || !ovulation || ovulation.evidence === 'calendar') {
        return [];
      }
      const offsetDays = getDaysBetween(startDate, ovulation.date);
      return {
        cycleStartDate: startDate,
        cycleDay: offsetDays + 1,
        lutealLengthDays: lengthDays - offsetDays,
        evidence: ovulation.evidence,
      };
    })
    .slice(-LISTED_CYCLE_COUNT)
    .reverse();
}
