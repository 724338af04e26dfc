import { createFormats } from './createFormats';
import { resolveRegionalPreferences } from './resolveRegionalPreferences';

function createRegionFormats(language, regionCode) {
  const device = regionCode === 'US' ? { measurementSystem: 'us', uses24HourClock: false } : {};
  return createFormats({ language, regionCode, ...resolveRegionalPreferences({}, device) });
}

test.each([
  ['en', 'GB', '24–28 May'],
  ['en', 'US', 'May 24–28'],
  ['de', 'DE', '24.–28. Mai'],
  ['pl', 'PL', '24–28 maj'],
])('a range in one month in %s-%s is "%s"', (language, regionCode, expectedText) => {
  expect(
    createRegionFormats(language, regionCode).formatDateRange({ startDate: '2027-05-24', endDate: '2027-05-28' }),
  ).toBe(expectedText);
});

test('a range across months names both months', () => {
  expect(createRegionFormats('en', 'GB').formatDateRange({ startDate: '2027-03-29', endDate: '2027-04-25' })).toBe(
    '29 Mar – 25 Apr',
  );
});

test.each([
  ['de', 'DE', '36,47\u00A0°C'],
  ['en', 'US', '97.65\u00A0°F'],
])('a temperature in %s-%s is "%s"', (language, regionCode, expectedText) => {
  expect(createRegionFormats(language, regionCode).formatTemperature(36_472)).toBe(expectedText);
});

test.each([
  ['GB', /^21:05$/],
  ['US', /^9:05\sPM$/],
])('a time in region %s matches %s', (regionCode, expectedPattern) => {
  expect(createRegionFormats('en', regionCode).formatTime('21:05')).toMatch(expectedPattern);
});

test('ounces that round up to 16 carry into pounds', () => {
  expect(createRegionFormats('en', 'US').formatWeight(3628)).toBe('8\u00A0lb 0\u00A0oz');
});
