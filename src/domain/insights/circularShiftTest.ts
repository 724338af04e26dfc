import { getSum } from '@/domain/statistics/descriptiveStatistics';

/** The days of one cycle, as 1 with the subject and 0 without, split around a window. */
export type WindowSample = { before: number[]; inside: number[]; after: number[] };

/** Element `count` is the share of circular shifts of `sample` that put `count` occurrences inside its window. */
function getCountDistribution({ before, inside, after }: WindowSample): number[] {
  if (inside.length === 0) {
    return [1];
  }
  const values = [...inside, ...after, ...before];
  const distribution = Array<number>(inside.length + 1).fill(0);
  let count = getSum(inside);
  values.forEach((leavingValue, index) => {
    distribution[count] = (distribution[count] ?? 0) + 1 / values.length;
    count += (values[(index + inside.length) % values.length] ?? 0) - leavingValue;
  });
  return distribution;
}

/** The distribution of the sum of two independent counts. */
function convolveDistributions(first: readonly number[], second: readonly number[]): number[] {
  const distribution = Array<number>(first.length + second.length - 1).fill(0);
  second.forEach((secondProbability, secondCount) => {
    if (secondProbability > 0) {
      first.forEach((firstProbability, firstCount) => {
        const count = firstCount + secondCount;
        distribution[count] = (distribution[count] ?? 0) + firstProbability * secondProbability;
      });
    }
  });
  return distribution;
}

/**
 * The exact probability of at least the observed number of occurrences inside the windows, when each cycle is shifted
 * circularly by a random offset. Unlike a shuffle, a shift keeps a run of days together, so one run is one piece of evidence.
 */
export function getCircularShiftPValue(samples: readonly WindowSample[]): number {
  const observedCount = getSum(samples.map(({ inside }) => getSum(inside)));
  return getSum(samples.map(getCountDistribution).reduce(convolveDistributions, [1]).slice(observedCount));
}
