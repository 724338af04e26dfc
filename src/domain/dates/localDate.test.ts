import { addDays, getDaysBetween, getWeekdayIndex, parseLocalDate } from './localDate';

test.each(['2027-02-29', '2027-13-01', '2027-1-1', ''])('parseLocalDate rejects "%s"', (text) => {
  expect(parseLocalDate(text)).toBeNull();
});

test('addDays reaches a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('getDaysBetween counts whole days across a clock change', () => {
  expect(getDaysBetween('2027-03-01', '2027-03-29')).toBe(28);
});

test.each([
  ['2027-05-12', 3],
  ['1969-12-21', 0],
])('the weekday index of %s is %i', (date, expectedIndex) => {
  expect(getWeekdayIndex(date)).toBe(expectedIndex);
});
