import { getMean, getSum } from '@/domain/statistics/descriptiveStatistics';

import type { CareCategory } from './baby';
import type { CareDay } from './describeCareDay';
import { getBreastMilliseconds } from './feedTimer';

type CareTotals = {
  feedCount: number;
  breastMilliseconds: number;
  bottleMilliliters: number;
  diaperCount: number;
  /** A diaper of type `both` counts as wet and as dirty. */
  wetCount: number;
  dirtyCount: number;
  sleepMilliseconds: number;
};

const CATEGORY_BY_FIELD: Record<keyof CareTotals, CareCategory> = {
  feedCount: 'feeds',
  breastMilliseconds: 'feeds',
  bottleMilliliters: 'feeds',
  diaperCount: 'diapers',
  wetCount: 'diapers',
  dirtyCount: 'diapers',
  sleepMilliseconds: 'sleeps',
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

/** Omits the `days` with no entry in the category of `field`: an unlogged day is not a zero. Null if all are 0. */
export function getDailyMean(days: readonly CareDay[], field: keyof CareTotals): number | null {
  const values = days.filter((day) => day[CATEGORY_BY_FIELD[field]].length > 0).map((day) => getCareTotals(day)[field]);
  return getSum(values) === 0 ? null : getMean(values);
}

/** The whole duration of the longest finished sleep that overlaps `days`. Null without any. */
export function getLongestSleepMilliseconds(days: readonly CareDay[]): number | null {
  const durations = days
    .flatMap((day) => day.sleeps)
    .flatMap(({ startedAt, endedAt }) => (endedAt === undefined ? [] : [endedAt - startedAt]));
  return durations.length === 0 ? null : Math.max(...durations);
}
