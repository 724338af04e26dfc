import { buildContraceptionCourse, buildCycleHistory, buildCycles, buildDayLog } from '@test/builders';

import { analyzeCycles } from './analyzeCycles';
import { buildDefaultRing, buildWheel } from './buildWheel';

function buildWheelOn(today, history = { dayLogs: buildCycles([28, 28]) }) {
  return buildWheel(analyzeCycles(buildCycleHistory(history), today), today);
}

test('a regular cycle has four phases', () => {
  expect(buildWheelOn('2027-05-12').segments).toEqual([
    { type: 'period', startIndex: 0, endIndex: 4 },
    { type: 'neutral', startIndex: 5, endIndex: 8 },
    { type: 'fertile', startIndex: 9, endIndex: 15 },
    { type: 'luteal', startIndex: 16, endIndex: 27 },
  ]);
});

test('the unlogged days of a period are drawn as predicted', () => {
  expect(
    buildWheelOn('2027-05-12', { dayLogs: [buildDayLog({ date: '2027-05-12', flow: 'unspecified' })] }).segments[1],
  ).toEqual({ type: 'predictedPeriod', startIndex: 1, endIndex: 4 });
});

test('a very late period adds at most 10 days to the ring', () => {
  expect(buildWheelOn('2027-09-01')).toMatchObject({ dayCount: 38, todayIndex: 37, dayNumber: 129 });
});

describe('the ring of the cycle defaults', () => {
  const defaults = {
    usualCycleLengthDays: 30,
    usualPeriodLengthDays: 4,
    lutealLengthDays: 12,
    fertileWindowHiddenReason: null,
  };

  test('counts the fertile window back from the next period', () => {
    expect(buildDefaultRing(defaults, '2027-05-12').segments).toEqual([
      { type: 'period', startIndex: 0, endIndex: 3 },
      { type: 'neutral', startIndex: 4, endIndex: 12 },
      { type: 'fertile', startIndex: 13, endIndex: 19 },
      { type: 'luteal', startIndex: 20, endIndex: 29 },
    ]);
  });

  test('omits a hidden fertile window', () => {
    const { segments } = buildDefaultRing({ ...defaults, fertileWindowHiddenReason: 'setting' }, '2027-05-12');
    expect(segments.map(({ type }) => type)).toEqual(['period', 'neutral']);
  });

  test('has no ovulation when the luteal phase is longer than the cycle', () => {
    const ring = buildDefaultRing({ ...defaults, usualCycleLengthDays: 15, lutealLengthDays: 20 }, '2027-05-12');
    expect(ring.ovulationIndex).toBeNull();
  });
});

test('on the pill the ring is the pack', () => {
  expect(
    buildWheelOn('2027-05-12', { contraceptionCourses: [buildContraceptionCourse({ startDate: '2027-05-01' })] })
      .segments,
  ).toEqual([
    { type: 'hormones', startIndex: 0, endIndex: 20 },
    { type: 'neutral', startIndex: 21, endIndex: 22 },
    { type: 'predictedPeriod', startIndex: 23, endIndex: 27 },
  ]);
});
