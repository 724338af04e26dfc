import { addDays } from '@/domain/dates/localDate';

import { buildPercentileCurves } from './buildPercentileCurves';
import { getGrowthPercentile } from './getGrowthPercentile';

const BIRTH_DATE = '2027-01-01';

function getPercentile(indicator, sex, ageDays, value) {
  return getGrowthPercentile(
    { birthDate: BIRTH_DATE, sex },
    { date: addDays(BIRTH_DATE, ageDays), [indicator]: value },
    indicator,
  );
}

test.each([
  ['weightGrams', 'male', 0, 2459, 2.28],
  ['lengthMillimeters', 'male', 44, 500, 0.05],
  ['weightGrams', 'female', 365, 10_000, 81.53],
  ['headCircumferenceMillimeters', 'female', 91, 410, 88.33],
])(
  '%s of a %s baby at %d days of %d is within 0.1 of WHO percentile %d',
  (indicator, sex, ageDays, value, expected) => {
    expect(Math.abs(getPercentile(indicator, sex, ageDays, value) - expected)).toBeLessThan(0.1);
  },
);

test.each([
  ['without a sex', undefined, 30, 4000],
  ['without a value', 'female', 30, undefined],
  ['before the birth', 'female', -1, 4000],
  ['after 24 months', 'female', 731, 12_000],
])('there is no percentile %s', (_description, sex, ageDays, value) => {
  expect(getPercentile('weightGrams', sex, ageDays, value)).toBeNull();
});

test.each(['female', 'male'])('the weight percentile of a %s baby is finite on every day up to 730', (sex) => {
  const percentiles = Array.from({ length: 731 }, (_, ageDays) => getPercentile('weightGrams', sex, ageDays, 8000));
  expect(percentiles.filter((percentile) => !Number.isFinite(percentile))).toEqual([]);
});

test('the curves of a boy start at the birth weights of the WHO chart', () => {
  const curves = buildPercentileCurves('weightGrams', 'male', 91);
  expect(curves.map(({ percentile, points }) => [percentile, (points[0].value / 1000).toFixed(1)])).toEqual([
    [3, '2.5'],
    [15, '2.9'],
    [50, '3.3'],
    [85, '3.9'],
    [97, '4.3'],
  ]);
});

test('the curves end at 24 months', () => {
  expect(buildPercentileCurves('weightGrams', 'male', 1000)[0].points.at(-1).ageDays).toBe(730.5);
});
