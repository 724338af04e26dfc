import { getAge, isInfant } from './getAge';

test.each([
  ['2027-01-30', 0, 'day', 0],
  ['2027-02-06', 6, 'day', 0],
  ['2027-02-07', 1, 'week', 0],
  ['2027-04-29', 12, 'week', 4],
  ['2027-04-30', 3, 'month', 0],
  ['2029-01-30', 23, 'month', 30],
  ['2029-01-31', 2, 'year', 0],
])('on %s a baby born on 31 January 2027 is %d %s(s) and %d days old', (date, count, unit, remainderDays) => {
  expect(getAge('2027-01-31', date)).toEqual({ unit, count, remainderDays });
});

test.each([
  ['2027-01-30', false],
  ['2027-01-31', true],
  ['2029-01-30', true],
  ['2029-01-31', false],
])('isInfant on %s is %s for a birth on 31 January 2027', (date, expected) => {
  expect(isInfant('2027-01-31', date)).toBe(expected);
});
