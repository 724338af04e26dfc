import { buildContraceptionCourse, buildCycleHistory, buildPeriod } from '@test/builders';

import { analyzeCycles } from './analyzeCycles';
import { getPeriodAction } from './getPeriodAction';

const PERIOD = buildPeriod('2027-05-01');

function getAction(data, today) {
  const history = buildCycleHistory(data);
  return getPeriodAction(analyzeCycles(history, today), history, today);
}

test.each([
  ['on a logged period day', PERIOD, '2027-05-05', 'edit'],
  ['on an unlogged period day', buildPeriod('2027-05-01', 2), '2027-05-03', 'continue'],
  ['on cycle day 10', PERIOD, '2027-05-10', 'logBleeding'],
  ['on cycle day 11', PERIOD, '2027-05-11', 'start'],
  ['once bleeding outside a period is logged', [...PERIOD, ...buildPeriod('2027-05-10', 1)], '2027-05-10', 'edit'],
  ['2 days after 11 days of bleeding', buildPeriod('2027-05-01', 11), '2027-05-13', 'logBleeding'],
  ['3 days after 11 days of bleeding', buildPeriod('2027-05-01', 11), '2027-05-14', 'start'],
  ['when the period is late', PERIOD, '2027-06-10', 'startOverdue'],
])('the action %s', (_, dayLogs, today, expectedAction) => {
  expect(getAction({ dayLogs }, today)).toBe(expectedAction);
});

test.each([
  ['2027-05-07', 'continue'],
  ['2027-05-08', 'edit'],
])('with only the start of a 12-day period logged, the action on %s is %s', (today, expectedAction) => {
  const dayLogs = buildPeriod('2027-05-01', 1, 'unspecified');

  expect(getAction({ dayLogs, profile: { usualPeriodLengthDays: 12 } }, today)).toBe(expectedAction);
});

test.each([
  ['2027-05-03', 'logBleeding'],
  ['2027-05-20', 'start'],
])('after the pill was stopped on 1 May, the action on %s is %s', (today, expectedAction) => {
  const contraceptionCourses = [buildContraceptionCourse({ startDate: '2027-01-01', endDate: '2027-05-01' })];

  expect(getAction({ contraceptionCourses }, today)).toBe(expectedAction);
});
