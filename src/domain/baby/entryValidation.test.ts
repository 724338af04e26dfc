import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import { findFeedError, findMeasurementError, findSleepError, isDurationPlausible } from './entryValidation';

const NOW = 1000;

test.each([
  ['feeds', 120, true],
  ['feeds', 121, false],
  ['sleeps', 840, true],
  ['sleeps', 841, false],
])('for %s, the plausibility of %d minutes is %s', (category, minuteCount, expected) => {
  expect(isDurationPlausible(category, minuteCount * MILLISECONDS_PER_MINUTE)).toBe(expected);
});

test.each([
  [{ startedAt: 500, endedAt: 499 }, 'endBeforeStart'],
  [{ startedAt: 500, endedAt: 1001 }, 'futureTime'],
  [{ startedAt: 1001 }, 'futureTime'],
  [{ startedAt: 500, endedAt: 1000 }, null],
])('the sleep %j has the error %s', (sleep, expectedError) => {
  expect(findSleepError(sleep, NOW)).toBe(expectedError);
});

test.each([
  [{ volumeMilliliters: 500 }, null],
  [{ volumeMilliliters: 501 }, 'invalidQuantity'],
  [{ leftMilliseconds: NaN }, 'invalidQuantity'],
  [{ startedAt: 1001 }, 'futureTime'],
])('a feed with %p has the error %s', (fields, expectedError) => {
  expect(findFeedError({ startedAt: 500, ...fields }, NOW)).toBe(expectedError);
});

test.each([
  [{}, 'noMeasurement'],
  [{ weightGrams: 299 }, 'invalidQuantity'],
  [{ weightGrams: 300 }, null],
])('the measurement %j has the error %s', (measurement, expectedError) => {
  expect(findMeasurementError(measurement)).toBe(expectedError);
});
