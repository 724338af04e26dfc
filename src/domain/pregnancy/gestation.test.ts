import { getDueDate, getGestationalAge, getTrimester, isPreterm } from './gestation';

const PREGNANCY = { gestationalStartDate: '2027-03-01' };

test('the due date is 280 days after the start', () => {
  expect(getDueDate(PREGNANCY)).toBe('2027-12-06');
});

test('a French due date is a week later', () => {
  expect(getDueDate({ ...PREGNANCY, isDueAt41Weeks: true })).toBe('2027-12-13');
});

test.each([
  ['2027-02-20', 0, 0, 0, 1],
  ['2027-03-07', 6, 0, 6, 1],
  ['2027-11-08', 252, 36, 0, 37],
  ['2027-12-23', 297, 42, 3, 43],
])('%s is day %i, %i+%i, in week %i', (date, totalDays, completedWeeks, extraDays, weekNumber) => {
  expect(getGestationalAge(PREGNANCY, date)).toEqual({ totalDays, completedWeeks, extraDays, weekNumber });
});

test.each([
  [97, 1],
  [98, 2],
  [195, 2],
  [196, 3],
])('day %i is in trimester %i', (totalDays, expected) => {
  expect(getTrimester({ totalDays })).toBe(expected);
});

test.each([
  [258, true],
  [259, false],
])('isPreterm on day %i is %s', (totalDays, expected) => {
  expect(isPreterm({ totalDays })).toBe(expected);
});
