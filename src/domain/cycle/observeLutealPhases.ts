import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { observeCompletedCycleOvulation } from '@/domain/ovulation/observeOvulation';
import type { Ovulation } from '@/domain/ovulation/ovulation';
import { LUTEAL_LENGTH_LIMITS } from '@/domain/profile/profile';
import { getMean } from '@/domain/statistics/descriptiveStatistics';
import { isWithinLimits } from '@/domain/units/limits';

import type { Cycle, CycleHistory } from './cycleAnalysis';

export const OBSERVED_CYCLE_COUNT = 12;
const LUTEAL_SAMPLE_COUNT = 6;

export type LutealObservation = {
  ovulationByStartDate: Map<LocalDate, Ovulation>;
  lutealLengthDays: number;
};

/** `observedLengths` are the days from ovulation to the next period in the last 12 cycles, oldest first. */
export function estimateLutealLength(observedLengths: readonly number[], defaultLengthDays: number): number {
  const samples = observedLengths
    .filter((lengthDays) => isWithinLimits(lengthDays, LUTEAL_LENGTH_LIMITS))
    .slice(-LUTEAL_SAMPLE_COUNT);
  return Math.round(getMean([defaultLengthDays, ...samples]));
}

/** Finds observed ovulations in the last 12 completed cycles, and the luteal length that they imply. */
export function observeLutealPhases(cycles: readonly Cycle[], { dayLogs, profile }: CycleHistory): LutealObservation {
  const ovulationByStartDate = new Map<LocalDate, Ovulation>();
  const lengths: number[] = [];
  for (const { startDate, endDate, exclusionReason } of cycles.slice(-OBSERVED_CYCLE_COUNT - 1)) {
    if (endDate === null || exclusionReason === 'hormones') {
      continue;
    }
    const ovulation = observeCompletedCycleOvulation(sliceByDateRange(dayLogs, { startDate, endDate }));
    if (ovulation) {
      ovulationByStartDate.set(startDate, ovulation);
    }
    if (ovulation && exclusionReason !== 'excludedByUser' && exclusionReason !== 'pregnancy') {
      lengths.push(getDaysBetween(ovulation.date, endDate) + 1);
    }
  }
  return { ovulationByStartDate, lutealLengthDays: estimateLutealLength(lengths, profile.lutealLengthDays) };
}
