import { CYCLE_LENGTH_LIMITS } from '@/domain/profile/profile';
import { getMedian, getStandardDeviation } from '@/domain/statistics/descriptiveStatistics';

import { MARGIN_CYCLE_COUNT, MAXIMUM_REGULAR_DEVIATION_DAYS, RECENT_CYCLE_COUNT } from './lengthStatistics';

export const MAXIMUM_LONG_CYCLE_DAYS = 180;
const MINIMUM_LONG_CYCLE_COUNT = 2;
const REGULAR_COUNT_AGAINST_LONG_PATTERN = 4;
const MISSED_PERIOD_LENGTH_RATIO = 1.6;
const REGULAR_COUNT_FOR_MISSED_PERIOD = 2;

/** A completed cycle that the user has not excluded and that overlaps no interruption. */
export type NaturalCycle = { lengthDays: number; isIncludedByUser?: boolean };

type LengthExclusionReason = 'tooShort' | 'tooLong' | 'probableMissedPeriod';

type LengthSelection<Item> = {
  /** The last 12 eligible lengths at most, oldest first. */
  eligibleLengths: number[];
  hasLongCyclePattern: boolean;
  exclusionReasons: Map<Item, LengthExclusionReason>;
};

function getLengths(cycles: readonly NaturalCycle[]): number[] {
  return cycles.map((cycle) => cycle.lengthDays);
}

function isLongCycle({ lengthDays }: NaturalCycle): boolean {
  return lengthDays > CYCLE_LENGTH_LIMITS.maximum && lengthDays <= MAXIMUM_LONG_CYCLE_DAYS;
}

function areCyclesRegular(cycles: readonly NaturalCycle[], minimumCount: number): boolean {
  return cycles.length >= minimumCount && getStandardDeviation(getLengths(cycles)) <= MAXIMUM_REGULAR_DEVIATION_DAYS;
}

function findProbableMissedPeriods<Item extends NaturalCycle>(cycles: Item[], defaultLengthDays: number): Item[] {
  const thresholdDays = MISSED_PERIOD_LENGTH_RATIO * getMedian([...getLengths(cycles), defaultLengthDays]);
  const otherCycles = cycles.filter((cycle) => cycle.lengthDays <= thresholdDays);
  return areCyclesRegular(otherCycles, REGULAR_COUNT_FOR_MISSED_PERIOD)
    ? cycles.filter((cycle) => cycle.lengthDays > thresholdDays)
    : [];
}

/** Applies the outlier, long-cycle and missed-period rules to `cycles`, which must be oldest first. */
export function selectEligibleLengths<Item extends NaturalCycle>(
  cycles: readonly Item[],
  defaultLengthDays: number,
): LengthSelection<Item> {
  const exclusionReasons = new Map<Item, LengthExclusionReason>();
  function excludeCycles(excludedCycles: readonly Item[], reason: LengthExclusionReason): void {
    excludedCycles.filter((cycle) => !cycle.isIncludedByUser).forEach((cycle) => exclusionReasons.set(cycle, reason));
  }

  const recentCycles = cycles.slice(-RECENT_CYCLE_COUNT);
  const longCycles = recentCycles.filter(isLongCycle);
  const otherCycles = recentCycles.filter((cycle) => !isLongCycle(cycle));
  const hasRepeatedLongCycles = longCycles.length >= MINIMUM_LONG_CYCLE_COUNT;
  const hasLongCyclePattern =
    hasRepeatedLongCycles && !areCyclesRegular(otherCycles, REGULAR_COUNT_AGAINST_LONG_PATTERN);

  const maximumLengthDays = hasLongCyclePattern ? MAXIMUM_LONG_CYCLE_DAYS : CYCLE_LENGTH_LIMITS.maximum;
  const shortOutliers = cycles.filter((cycle) => cycle.lengthDays < CYCLE_LENGTH_LIMITS.minimum);
  const longOutliers = cycles.filter((cycle) => cycle.lengthDays > maximumLengthDays);
  excludeCycles(shortOutliers, 'tooShort');
  excludeCycles(longOutliers, 'tooLong');

  const candidates = cycles.filter((cycle) => !exclusionReasons.has(cycle)).slice(-MARGIN_CYCLE_COUNT);
  if (!hasLongCyclePattern) {
    excludeCycles(hasRepeatedLongCycles ? longCycles : [], 'probableMissedPeriod');
    excludeCycles(findProbableMissedPeriods(candidates, defaultLengthDays), 'probableMissedPeriod');
  }
  const eligibleLengths = getLengths(candidates.filter((cycle) => !exclusionReasons.has(cycle)));
  return { eligibleLengths, hasLongCyclePattern, exclusionReasons };
}
