import { getSum } from '@/domain/statistics/descriptiveStatistics';

/** The days of one cycle that have a subject, and a window from `startIndex` up to, not including, `endIndex`. */
export type WindowSample = { dayCount: number; dayIndexes: readonly number[]; startIndex: number; endIndex: number };

export function countInsideWindow({ dayIndexes, startIndex, endIndex }: WindowSample): number {
  return dayIndexes.filter((index) => index >= startIndex && index < endIndex).length;
}

/** Element `count` is the share of circular shifts of `sample` that put `count` occurrences inside its window. */
function getCountDistribution({ dayCount, dayIndexes, startIndex, endIndex }: WindowSample): number[] {
  if (dayIndexes.length === 0) {
    return [1];
  }
  const countByShift = Array<number>(dayCount).fill(0);
  for (const dayIndex of dayIndexes) {
    for (let windowIndex = startIndex; windowIndex < endIndex; windowIndex += 1) {
      const shift = (windowIndex - dayIndex + dayCount) % dayCount;
      countByShift[shift] = (countByShift[shift] ?? 0) + 1;
    }
  }
  const distribution = Array<number>(Math.max(...countByShift) + 1).fill(0);
  countByShift.forEach((count) => (distribution[count] = (distribution[count] ?? 0) + 1 / dayCount));
  return distribution;
}

/** The distribution of the sum of two independent counts. */
function convolveDistributions(first: readonly number[], second: readonly number[]): number[] {
  const distribution = Array<number>(first.length + second.length - 1).fill(0);
  second.forEach((secondProbability, secondCount) => {
    for (let firstCount = 0; firstCount < first.length; firstCount += 1) {
      const count = firstCount + secondCount;
      distribution[count] = (distribution[count] ?? 0) + (first[firstCount] ?? 0) * secondProbability;
    }
  });
  return distribution;
}

/**
 * The exact probability of at least the observed number of occurrences inside the windows, when each cycle is shifted
 * circularly by a random offset. Unlike a shuffle, a shift keeps a run of days together, so a run counts once.
 */
export function getCircularShiftPValue(samples: readonly WindowSample[]): number {
  const observedCount = getSum(samples.map(countInsideWindow));
  return getSum(samples.map(getCountDistribution).reduce(convolveDistributions, [1]).slice(observedCount));
}
