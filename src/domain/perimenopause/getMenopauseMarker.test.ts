import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildContraceptionCourse, buildCycleHistory, buildDayLog, buildPeriod, buildPregnancy } from '@test/builders';

import { findBleedingAfterMarker } from './findBleedingAfterMarker';
import { getMenopauseMarker } from './getMenopauseMarker';

// The last bleeding day is 5 January 2026, so day 365 is 5 January 2027 and day 410 is 19 February 2027.
const LAST_PERIOD = buildPeriod('2026-01-01');
const CONFIRMED_PROFILE = { mode: 'perimenopause', menopauseMarkerDate: '2027-01-05' };

function buildHistory({ dayLog, ...tables } = {}) {
  return buildCycleHistory({ dayLogs: dayLog ? [...LAST_PERIOD, buildDayLog(dayLog)] : LAST_PERIOD, ...tables });
}

describe('the count', () => {
  test('needs a date when no flow is logged', () => {
    expect(getMenopauseMarker(buildCycleHistory(), '2027-01-04')).toEqual({ status: 'noDate' });
  });

  test('has not reached the marker on day 364', () => {
    expect(getMenopauseMarker(buildHistory(), '2027-01-04')).toMatchObject({ status: 'counting', dayCount: 364 });
  });

  test('has reached the marker on day 365, pending confirmation', () => {
    expect(getMenopauseMarker(buildHistory(), '2027-01-05')).toMatchObject({ status: 'unconfirmed', dayCount: 365 });
  });

  test('keeps day 365 as the marker date when it is confirmed later', () => {
    expect(getMenopauseMarker(buildHistory(), '2027-03-01').markerDate).toBe('2027-01-05');
  });

  test.each([
    ['restarts with spotting', { date: '2027-01-01', flow: 'spotting' }, 3],
    [
      'restarts with bleeding that is not a period',
      { date: '2027-01-01', flow: 'light', periodOverride: 'notPeriod' },
      3,
    ],
    ['ignores the flow none', { date: '2027-01-01', flow: 'none' }, 364],
    ['ignores flow after today', { date: '2027-01-05', flow: 'light' }, 364],
  ])('%s', (_, dayLog, expectedDayCount) => {
    expect(getMenopauseMarker(buildHistory({ dayLog }), '2027-01-04').dayCount).toBe(expectedDayCount);
  });
});

describe('suspension', () => {
  test('hormonal contraception suspends the marker', () => {
    const contraceptionCourses = [buildContraceptionCourse({ method: 'hormonalIud', startDate: '2026-02-01' })];

    expect(getMenopauseMarker(buildHistory({ contraceptionCourses }), '2027-03-01')).toEqual({
      status: 'suspended',
      reason: 'hormones',
    });
  });

  test('a copper IUD does not suspend the marker', () => {
    const contraceptionCourses = [buildContraceptionCourse({ method: 'copperIud', startDate: '2026-02-01' })];

    expect(getMenopauseMarker(buildHistory({ contraceptionCourses }), '2027-01-04').status).toBe('counting');
  });

  test('a pregnancy suspends the marker', () => {
    const pregnancies = [buildPregnancy({ gestationalStartDate: '2026-01-01' })];

    expect(getMenopauseMarker(buildHistory({ pregnancies }), '2026-06-01')).toEqual({
      status: 'suspended',
      reason: 'pregnancy',
    });
  });

  test('the count restarts on the day that hormones stop', () => {
    const contraceptionCourses = [
      buildContraceptionCourse({ method: 'implant', startDate: '2026-02-01', endDate: '2027-03-01' }),
    ];

    expect(getMenopauseMarker(buildHistory({ contraceptionCourses }), '2027-03-01')).toMatchObject({
      status: 'counting',
      dayCount: 0,
      isAfterSuspension: true,
    });
  });
});

describe('bleeding on day 410', () => {
  const spotting = { date: '2027-02-19', flow: 'spotting' };

  test('keeps a confirmed marker', () => {
    const history = buildHistory({ dayLog: spotting, profile: CONFIRMED_PROFILE });

    expect(getMenopauseMarker(history, '2027-02-19')).toEqual({ status: 'reached', markerDate: '2027-01-05' });
  });

  test('starts no cycle after a confirmed marker', () => {
    const history = buildHistory({ dayLog: { ...spotting, flow: 'heavy' }, profile: CONFIRMED_PROFILE });

    expect(analyzeCycles(history, '2027-02-19').cycles.map((cycle) => cycle.startDate)).toEqual(['2026-01-01']);
  });

  test('needs advice without a time limit after a confirmed marker', () => {
    const history = buildHistory({ dayLog: spotting, profile: CONFIRMED_PROFILE });

    expect(findBleedingAfterMarker(history, '2027-12-01')).toEqual({ date: '2027-02-19', isMarkerConfirmed: true });
  });

  test.each([
    ['2027-03-21', { date: '2027-02-19', isMarkerConfirmed: false }],
    ['2027-03-22', null],
  ])('needs advice for 30 days without a confirmed marker: %s', (today, expectedBleeding) => {
    expect(findBleedingAfterMarker(buildHistory({ dayLog: spotting }), today)).toEqual(expectedBleeding);
  });
});

test('bleeding on day 300 needs no advice', () => {
  expect(
    findBleedingAfterMarker(buildHistory({ dayLog: { date: '2026-11-01', flow: 'light' } }), '2026-11-01'),
  ).toBeNull();
});
