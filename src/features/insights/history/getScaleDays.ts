import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isEligibleCycle, isPregnancyCycle } from '@/domain/cycle/cyclePredicates';
import type { LocalDate } from '@/domain/dates/localDate';
import { getCycleDayCount } from '@/domain/review/cycleTimeline';

const MINIMUM_SCALE_DAYS = 28;
// One long gap in the log would otherwise shrink every other bar to a few points.
const MAXIMUM_EXCLUDED_SCALE_DAYS = 60;

/** The number of days that the full width of a bar stands for, shared by the rows of `cycles`. */
export function getScaleDays(cycles: readonly Cycle[], today: LocalDate): number {
  const dayCounts = cycles
    .filter((cycle) => !isPregnancyCycle(cycle))
    .map((cycle) =>
      isEligibleCycle(cycle) ? cycle.lengthDays : Math.min(MAXIMUM_EXCLUDED_SCALE_DAYS, getCycleDayCount(cycle, today)),
    );
  return Math.max(MINIMUM_SCALE_DAYS, ...dayCounts);
}
