import { getMean, getSum } from '@/domain/statistics/descriptiveStatistics';

import type { CareDay } from './describeCareDay';
import { getBreastMilliseconds } from './feedTimer';

export type CareTotals = {
  feedCount: number;
  breastMilliseconds: number;
  bottleMilliliters: number;
  diaperCount: number;
  /** A diaper of type `both` counts as wet and as dirty. */
  wetCount: number;
  dirtyCount: number;
  sleepMilliseconds: number;
};

export function getCareTotals({ feeds, diapers, sleepIntervals }: CareDay): CareTotals {
  return {
    feedCount: feeds.length,
    breastMilliseconds: getSum(feeds.map(getBreastMilliseconds)),
    bottleMilliliters: getSum(feeds.map((feed) => feed.volumeMilliliters ?? 0)),
    diaperCount: diapers.length,
    wetCount: diapers.filter((diaper) => diaper.type !== 'dirty').length,
    dirtyCount: diapers.filter((diaper) => diaper.type !== 'wet').length,
    sleepMilliseconds: getSum(sleepIntervals.map(({ startedAt, endedAt }) => endedAt - startedAt)),
  };
}

/** The mean over the `days` on which `field` was logged, because an unlogged day is not a zero. Null without any. */
export function getDailyMean(days: readonly CareDay[], field: keyof CareTotals): number | null {
  const loggedValues = days.map((day) => getCareTotals(day)[field]).filter((value) => value > 0);
  return loggedValues.length === 0 ? null : getMean(loggedValues);
}

/** The whole duration of the longest finished sleep that overlaps `days`. Null without any. */
export function getLongestSleepMilliseconds(days: readonly CareDay[]): number | null {
  const durations = days
    .flatMap((day) => day.sleeps)
    .flatMap(({ startedAt, endedAt }) => (endedAt === undefined ? [] : [endedAt - startedAt]));
  return durations.length === 0 ? null : Math.max(...durations);
}
