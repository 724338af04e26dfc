import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { parseWallClock } from '@test/reminderBuilders';

import { getCareTotals, getDailyMean, getLongestSleepMilliseconds } from './careTotals';
import { describeCareDay, describeCareDays } from './describeCareDay';
import { listEntryDates } from './listEntryDates';

const NO_ENTRIES = { feeds: [], diapers: [], sleeps: [] };
const CLOCK = { now: parseWallClock('2027-11-01 03:00'), timeZone: 'Europe/Berlin' };
const OVERNIGHT_SLEEP = buildSleep('2027-05-11 22:30', '2027-05-12 01:30');

function buildSleep(startText, endText) {
  return { startedAt: parseWallClock(startText), endedAt: endText && parseWallClock(endText) };
}

function buildDay(date, entries) {
  return describeCareDay({ ...NO_ENTRIES, ...entries }, date, CLOCK);
}

function getSleepHours(date, ...sleeps) {
  return getCareTotals(buildDay(date, { sleeps })).sleepMilliseconds / MILLISECONDS_PER_HOUR;
}

test.each(['2027-05-11', '2027-05-12'])('sleep from 22:30 to 01:30 is 1.5 hours on %s', (date) => {
  expect(getSleepHours(date, OVERNIGHT_SLEEP)).toBe(1.5);
});

test.each([
  ['2027-03-28', 3],
  ['2027-10-31', 5],
])('sleep from 01:00 to 05:00 across the clock change on %s is %d hours', (date, expectedHours) => {
  expect(getSleepHours(date, buildSleep(`${date} 01:00`, `${date} 05:00`))).toBe(expectedHours);
});

test('overlapping sleeps count once', () => {
  const sleeps = [
    buildSleep('2027-05-12 10:00', '2027-05-12 12:00'),
    buildSleep('2027-05-12 10:30', '2027-05-12 11:00'),
    buildSleep('2027-05-12 11:00', '2027-05-12 13:00'),
  ];
  expect(getSleepHours('2027-05-12', ...sleeps)).toBe(3);
});

test('an ongoing sleep counts until now', () => {
  expect(getSleepHours('2027-11-01', buildSleep('2027-10-31 23:00'))).toBe(3);
});

test.each([
  ['2027-05-11', 0],
  ['2027-05-12', 1],
])('a feed at midnight on 12 May gives %s a feed count of %d', (date, expectedCount) => {
  const feeds = [{ type: 'bottle', startedAt: parseWallClock('2027-05-12 00:00') }];
  expect(getCareTotals(buildDay(date, { feeds })).feedCount).toBe(expectedCount);
});

test('a diaper of both types is one diaper, one wet and one dirty', () => {
  const diapers = [{ type: 'both', changedAt: parseWallClock('2027-05-12 08:00') }];
  expect(getCareTotals(buildDay('2027-05-12', { diapers }))).toMatchObject({
    diaperCount: 1,
    wetCount: 1,
    dirtyCount: 1,
  });
});

test('an unlogged day does not lower the daily mean', () => {
  const days = ['2027-05-10', '2027-05-11'].map((date) => buildDay(date, { sleeps: [OVERNIGHT_SLEEP] }));
  expect(getDailyMean(days, 'sleepMilliseconds')).toBe(1.5 * MILLISECONDS_PER_HOUR);
});

test('a day with only breast feeds counts as 0 in the bottle mean', () => {
  const feeds = [
    { type: 'breast', startedAt: parseWallClock('2027-05-10 08:00') },
    { type: 'bottle', startedAt: parseWallClock('2027-05-11 08:00'), volumeMilliliters: 100 },
  ];
  const days = ['2027-05-10', '2027-05-11'].map((date) => buildDay(date, { feeds }));
  expect(getDailyMean(days, 'bottleMilliliters')).toBe(50);
});

test('the daily mean is null without entries', () => {
  expect(getDailyMean([buildDay('2027-05-12')], 'feedCount')).toBeNull();
});

test('the longest sleep is not split at midnight', () => {
  expect(getLongestSleepMilliseconds([buildDay('2027-05-11', { sleeps: [OVERNIGHT_SLEEP] })])).toBe(
    3 * MILLISECONDS_PER_HOUR,
  );
});

test.each([
  ['2027-05-12 00:00', ['2027-05-11']],
  ['2027-05-12 01:30', ['2027-05-12', '2027-05-11']],
  ['2027-05-13 01:30', ['2027-05-13', '2027-05-12', '2027-05-11']],
])('a sleep from 11 May until %s is listed on %j', (endText, expectedDates) => {
  const sleeps = [buildSleep('2027-05-11 22:30', endText)];
  expect(listEntryDates({ ...NO_ENTRIES, sleeps }, 'sleeps', CLOCK)).toEqual(expectedDates);
});

test('the first day of a range includes a sleep that started before the range', () => {
  const range = { startDate: '2027-05-12', endDate: '2027-05-13' };

  const days = describeCareDays({ ...NO_ENTRIES, sleeps: [OVERNIGHT_SLEEP] }, range, CLOCK);

  expect(days.map(({ sleeps }) => sleeps)).toEqual([[OVERNIGHT_SLEEP], []]);
});
