import { buildCourseLog } from '@test/reminderBuilders';

import { buildCourseRing } from './buildCourseRing';

const IMPLANT = buildCourseLog({ method: 'implant', replacementDate: '2030-06-01' });

test('a device has one segment per year, and the current year is split at today', () => {
  expect(buildCourseRing(IMPLANT, '2028-10-15').segments).toEqual([
    { type: 'elapsed', startIndex: 0, endIndex: 11 },
    { type: 'elapsed', startIndex: 12, endIndex: 16 },
    { type: 'hormones', startIndex: 17, endIndex: 23 },
    { type: 'hormones', startIndex: 24, endIndex: 35 },
  ]);
});

test.each([
  ['2027-05-31', 1],
  ['2028-05-31', 1],
  ['2028-06-01', 2],
])('on %s a device is in year %i', (today, expectedNumber) => {
  expect(buildCourseRing(IMPLANT, today).intervalNumber).toBe(expectedNumber);
});

test.each([
  ['2030-05-31', 'elapsed'],
  ['2030-06-01', 'overdue'],
])('on %s the ring of a device is %s', (today, expectedType) => {
  expect(buildCourseRing(IMPLANT, today).segments.at(-1).type).toBe(expectedType);
});

test('past the replacement date, today stays on the last month', () => {
  expect(buildCourseRing(IMPLANT, '2031-01-01').todayIndex).toBe(35);
});

test('without a replacement date, the ring ends with the current year', () => {
  expect(buildCourseRing(buildCourseLog({ method: 'implant' }), '2028-10-15').dayCount).toBe(24);
});

test('an injection counts weeks from the last one given', () => {
  const log = buildCourseLog({ method: 'injection' }, { '2027-08-24': 'taken' });
  expect(buildCourseRing(log, '2027-09-07')).toMatchObject({ intervalNumber: 3, dueDate: '2027-11-16' });
});
