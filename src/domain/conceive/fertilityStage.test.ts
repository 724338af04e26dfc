import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildContraceptionCourse, buildCycleHistory, buildCycles } from '@test/builders';

import { findFertilityOutlook, findPregnancyTestDate, getFertilityStage } from './fertilityStage';

const HISTORY = buildCycleHistory({ dayLogs: buildCycles([28, 28, 28]) });

test.each([
  ['2027-05-04', { type: 'beforeWindow', daysUntilWindow: 1 }],
  ['2027-05-05', { type: 'beforeBestDays', daysUntilBestDays: 3 }],
  ['2027-05-07', { type: 'beforeBestDays', daysUntilBestDays: 1 }],
  ['2027-05-08', { type: 'bestDay', isOvulationDay: false }],
  ['2027-05-10', { type: 'bestDay', isOvulationDay: true }],
  ['2027-05-11', { type: 'pastOvulation', daysPastOvulation: 1 }],
])('with ovulation on 10 May, the stage of %s is %j', (date, expectedStage) => {
  expect(getFertilityStage('2027-05-10', date)).toEqual(expectedStage);
});

test.each([
  ['during the period', '2027-04-28'],
  ['once the period is due', '2027-05-24'],
])('there is no outlook %s', (_, today) => {
  expect(findFertilityOutlook(analyzeCycles(HISTORY, today))).toBeNull();
});

test('the first useful pregnancy test is on the expected period date', () => {
  expect(findPregnancyTestDate(analyzeCycles(HISTORY, '2027-05-12'))).toBe('2027-05-24');
});

test('a withdrawal bleed gives no pregnancy test date', () => {
  const history = { ...HISTORY, contraceptionCourses: [buildContraceptionCourse({ startDate: '2027-04-26' })] };

  expect(findPregnancyTestDate(analyzeCycles(history, '2027-05-12'))).toBeNull();
});

test('cycles too variable to date ovulation give no pregnancy test date', () => {
  const history = buildCycleHistory({ dayLogs: buildCycles([21, 50, 28, 45, 24, 38]) });

  expect(findPregnancyTestDate(analyzeCycles(history, '2027-05-12'))).toBeNull();
});
