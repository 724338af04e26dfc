import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildCycleHistory, buildDayLog, buildPeriods, buildPregnancy } from '@test/builders';

import { findPendingReview } from './findPendingReview';

const PERIODS = buildPeriods('2027-03-01', '2027-03-29', '2027-04-26');
const RESUMED_PERIODS = [...PERIODS, buildDayLog({ date: '2027-08-01', flow: 'medium', periodOverride: 'newPeriod' })];

function findReview(today, fields) {
  return findPendingReview(analyzeCycles(buildCycleHistory({ dayLogs: PERIODS, ...fields }), today));
}

test('no review is pending on the last day of a period', () => {
  expect(findReview('2027-04-30')).toBeNull();
});

test('the end of the period of 26 April opens the review of 29 March to 25 April', () => {
  expect(findReview('2027-05-01').cycle).toMatchObject({ startDate: '2027-03-29', endDate: '2027-04-25' });
});

test('a review is still pending on cycle day 60', () => {
  expect(findReview('2027-06-24').cycle.startDate).toBe('2027-03-29');
});

test('no review is pending on cycle day 61', () => {
  expect(findReview('2027-06-25')).toBeNull();
});

test.each([
  [180, true, '2026-10-28'],
  [181, false, '2026-10-27'],
])('after a cycle of %i days, a review is pending: %s', (_lengthDays, expected, startDate) => {
  expect(findReview('2027-05-01', { dayLogs: buildPeriods(startDate, '2027-04-26') }) !== null).toBe(expected);
});

test('seeing the latest review leaves none pending for older cycles', () => {
  const { seenAnnotation } = findReview('2027-05-01');
  expect(findReview('2027-05-01', { cycleAnnotations: [seenAnnotation] })).toBeNull();
});

test('a first-ever period opens a review without a length', () => {
  expect(findReview('2027-03-06').cycle).toMatchObject({ startDate: '2027-03-01', lengthDays: null });
});

test('the first cycle is offered again once it has a length', () => {
  const { seenAnnotation } = findReview('2027-03-06');
  expect(findReview('2027-04-03', { cycleAnnotations: [seenAnnotation] }).cycle.lengthDays).toBe(28);
});

test('no review is pending during a pregnancy', () => {
  expect(
    findReview('2027-06-01', { pregnancies: [buildPregnancy({ gestationalStartDate: '2027-04-26' })] }),
  ).toBeNull();
});

test('the first period after a pregnancy opens no review', () => {
  const pregnancies = [buildPregnancy({ gestationalStartDate: '2027-04-26', endDate: '2027-06-25' })];
  expect(findReview('2027-08-10', { dayLogs: RESUMED_PERIODS, pregnancies })).toBeNull();
});

test('the first period after a deleted pregnancy opens no review', () => {
  const cycleAnnotations = [{ date: '2027-04-26', inclusion: 'excluded', isAwaitingPeriod: true }];
  expect(findReview('2027-08-10', { dayLogs: RESUMED_PERIODS, cycleAnnotations })).toBeNull();
});
