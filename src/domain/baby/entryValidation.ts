import { type Instant, MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { isWithinLimits, type Limits } from '@/domain/units/limits';

import {
  BREAST_SIDES,
  type Diaper,
  type Feed,
  GROWTH_INDICATORS,
  GROWTH_LIMITS,
  type GrowthMeasurement,
  isChronological,
  type Sleep,
  VOLUME_MILLILITER_LIMITS,
} from './baby';
import { SIDE_DURATION_FIELDS } from './feedTimer';

export const SIDE_MILLISECOND_LIMITS: Limits = { minimum: 0, maximum: MILLISECONDS_PER_DAY };

const MAXIMUM_PLAUSIBLE_MILLISECONDS = { feeds: 2 * MILLISECONDS_PER_HOUR, sleeps: 14 * MILLISECONDS_PER_HOUR };

export type TimedCategory = keyof typeof MAXIMUM_PLAUSIBLE_MILLISECONDS;

export type EntryError = 'futureTime' | 'endBeforeStart' | 'invalidQuantity' | 'noMeasurement';

/** A blank quantity is `undefined` and valid. Text that is not a number is `NaN` and invalid. */
export function isQuantityValid(quantity: number | undefined, limits: Limits): boolean {
  return quantity === undefined || isWithinLimits(quantity, limits);
}

export function isDurationPlausible(category: TimedCategory, durationMilliseconds: number): boolean {
  return durationMilliseconds <= MAXIMUM_PLAUSIBLE_MILLISECONDS[category];
}

export function findFeedError(feed: Feed, now: Instant): EntryError | null {
  const areQuantitiesValid =
    isQuantityValid(feed.volumeMilliliters, VOLUME_MILLILITER_LIMITS) &&
    BREAST_SIDES.every((side) => isQuantityValid(feed[SIDE_DURATION_FIELDS[side]], SIDE_MILLISECOND_LIMITS));
  if (!areQuantitiesValid) return 'invalidQuantity';
  return feed.startedAt > now ? 'futureTime' : null;
}

export function findDiaperError(diaper: Diaper, now: Instant): EntryError | null {
  return diaper.changedAt > now ? 'futureTime' : null;
}

export function findSleepError(sleep: Sleep, now: Instant): EntryError | null {
  if (!isChronological(sleep)) return 'endBeforeStart';
  return (sleep.endedAt ?? sleep.startedAt) > now ? 'futureTime' : null;
}

export function findMeasurementError(measurement: GrowthMeasurement): EntryError | null {
  if (GROWTH_INDICATORS.every((indicator) => measurement[indicator] === undefined)) return 'noMeasurement';
  return GROWTH_INDICATORS.every((indicator) => isQuantityValid(measurement[indicator], GROWTH_LIMITS[indicator]))
    ? null
    : 'invalidQuantity';
}
