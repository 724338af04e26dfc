import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildContraceptionCourse, buildCycleHistory, buildPeriods } from '@test/builders';

import { selectInsightCycles } from './selectInsightCycles';

// Cycles of 26, 27 and 29 days.
const PERIODS = buildPeriods('2027-02-03', '2027-03-01', '2027-03-28', '2027-04-26');

function selectLengths(firstMoodDate, fields) {
  const history = buildCycleHistory({ dayLogs: [...PERIODS, { date: firstMoodDate, mood: 'calm' }], ...fields });
  return selectInsightCycles(analyzeCycles(history, '2027-05-12'), history.dayLogs).map((days) => days.length);
}

test('cycles before the first wellbeing entry are skipped', () => {
  expect(selectLengths('2027-03-10')).toEqual([27, 29]);
});

test('an excluded cycle is skipped', () => {
  const cycleAnnotations = [{ date: '2027-03-01', inclusion: 'excluded' }];
  expect(selectLengths('2027-02-10', { cycleAnnotations })).toEqual([26, 29]);
});

test('on hormones, the cycles of the current course are selected', () => {
  const contraceptionCourses = [buildContraceptionCourse({ method: 'implant', startDate: '2027-03-28' })];
  expect(selectLengths('2027-04-10', { contraceptionCourses })).toEqual([29]);
});
