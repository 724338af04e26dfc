import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildCycleHistory, buildCycles } from '@test/builders';

import { findUpcomingPattern } from './findUpcomingPattern';

const BEFORE_PERIOD = { firstOffset: -3, lastOffset: -1 };
const DURING_PERIOD = { firstOffset: 0, lastOffset: 4 };

/** The last period started on 26 April, and the next is predicted for 24 May ± 3 days. */
function findNearRange(window, today) {
  const analysis = analyzeCycles(buildCycleHistory({ dayLogs: buildCycles([28, 28]) }), today);
  return findUpcomingPattern([{ subject: 'headache', window }], analysis, today)?.range;
}

test('a pattern is upcoming 2 days before its first day', () => {
  expect(findNearRange(BEFORE_PERIOD, '2027-05-19')).toEqual({ startDate: '2027-05-21', endDate: '2027-05-23' });
});

test('a pattern is not upcoming 3 days before its first day', () => {
  expect(findNearRange(BEFORE_PERIOD, '2027-05-18')).toBeUndefined();
});

test('a period in progress dates a pattern from its logged start', () => {
  expect(findNearRange(DURING_PERIOD, '2027-04-27')).toEqual({ startDate: '2027-04-26', endDate: '2027-04-30' });
});

test('a late period dates no pattern', () => {
  expect(findNearRange(DURING_PERIOD, '2027-05-28')).toBeUndefined();
});
