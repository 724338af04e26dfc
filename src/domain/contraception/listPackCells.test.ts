import { buildCourseLog } from '@test/reminderBuilders';

import { findPackCell } from './listPackCells';

test.each([
  ['2027-06-01', 'taken'],
  ['2027-06-21', 'notLogged'],
  ['2027-06-22', 'break'],
])('the cell of %s has the state %s', (date, expectedState) => {
  const log = buildCourseLog({}, { '2027-06-01': 'taken' });
  expect(findPackCell(log, date, '2027-07-01')?.state).toBe(expectedState);
});

test('a date before the course has no cell', () => {
  expect(findPackCell(buildCourseLog(), '2027-05-31', '2027-07-01')).toBeNull();
});

test('the end date of the course has no cell', () => {
  expect(findPackCell(buildCourseLog({ endDate: '2027-06-10' }), '2027-06-10', '2027-07-01')).toBeNull();
});

test('a future date has no cell', () => {
  expect(findPackCell(buildCourseLog(), '2027-07-02', '2027-07-01')).toBeNull();
});
