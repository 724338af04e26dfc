import { buildContraceptionCourse, buildCycleHistory, buildDayLog, buildPeriods } from '@test/builders';

import { analyzeCycles } from './analyzeCycles';
import { describeDay } from './describeDay';

function describeDate(date, fields) {
  const history = buildCycleHistory({ dayLogs: buildPeriods('2027-03-01'), ...fields });
  return describeDay(analyzeCycles(history, '2027-12-01'), history, date);
}

test.each([
  ['perimenopause', '2027-04-29', 60],
  ['perimenopause', '2027-04-30', null],
  ['cycle', '2027-04-30', 61],
])('in %s mode after a period on 1 March, the cycle day of %s is %s', (mode, date, expectedCycleDay) => {
  expect(describeDate(date, { profile: { mode } }).cycleDay).toBe(expectedCycleDay);
});

test('a day of a deleted pregnancy has no cycle day', () => {
  const dayLogs = [
    ...buildPeriods('2027-03-01'),
    buildDayLog({ date: '2027-07-01', flow: 'medium', periodOverride: 'newPeriod' }),
  ];
  const cycleAnnotations = [{ date: '2027-03-01', inclusion: 'excluded', isAwaitingPeriod: true }];

  expect(describeDate('2027-05-20', { dayLogs, cycleAnnotations }).cycleDay).toBeNull();
});

test('a bleed 3 days after stopping the pill is a withdrawal bleed', () => {
  const dayLogs = buildPeriods('2027-03-01', '2027-03-25');
  const contraceptionCourses = [buildContraceptionCourse({ startDate: '2027-03-01', endDate: '2027-03-22' })];

  expect(describeDate('2027-03-25', { dayLogs, contraceptionCourses }).phase).toBe('withdrawalBleed');
});
