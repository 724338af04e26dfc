import { addMonths, listMonthWeeks } from './months';

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-15', -1, '2026-12-15'],
  ['2028-02-29', 12, '2029-02-28'],
])('%s plus %i months is %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test.each([
  [1, '2027-04-26'],
  [0, '2027-04-25'],
  [6, '2027-05-01'],
])('with first weekday %i, the grid of May 2027 starts on %s', (firstWeekdayIndex, expectedDate) => {
  expect(listMonthWeeks('2027-05-12', firstWeekdayIndex)[0][0]).toBe(expectedDate);
});
