import { buildDayLog } from '@test/builders';

import { buildSymptomTrends } from './buildSymptomTrends';

const DAY_LOGS = [
  { date: '2027-04-14', hotFlashCount: 9 },
  { date: '2027-04-15', hotFlashCount: 4, sleepQuality: 2, mood: 'sad', symptoms: ['brainFog', 'nightSweats'] },
  { date: '2027-04-16', mood: 'calm', symptoms: ['nightSweats'], tookHormoneTherapy: true },
  { date: '2027-04-17', hotFlashCount: 0, sleepQuality: 5 },
].map(buildDayLog);

const FOUR_WEEKS = buildSymptomTrends(DAY_LOGS, 'fourWeeks', '2027-05-12');
const TWELVE_MONTHS = buildSymptomTrends(DAY_LOGS, 'twelveMonths', '2027-05-12');

test('an unlogged hot flash count differs from 0', () => {
  expect(FOUR_WEEKS.buckets.slice(0, 3).map((bucket) => bucket.meanHotFlashCount)).toEqual([4, null, 0]);
});

test('means cover the logged days of the last 28', () => {
  expect(FOUR_WEEKS).toMatchObject({ meanHotFlashCount: 2, meanSleepQuality: 3.5, pleasantMoodFraction: 0.5 });
});

test('symptoms are ordered by day count', () => {
  expect(FOUR_WEEKS.symptoms).toEqual([
    { value: 'nightSweats', count: 2 },
    { value: 'brainFog', count: 1 },
  ]);
});

test('twelve months end with the current month', () => {
  expect([TWELVE_MONTHS.buckets[0].startDate, TWELVE_MONTHS.buckets.at(-1).startDate]).toEqual([
    '2026-06-01',
    '2027-05-01',
  ]);
});

test('a month averages its logged days', () => {
  expect(TWELVE_MONTHS.buckets.at(-2).meanHotFlashCount).toBeCloseTo(4.33);
});
