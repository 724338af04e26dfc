import { buildCycleHistory, buildDayLog, buildPeriod, buildPeriods } from '@test/builders';

import { analyzeCycles } from './analyzeCycles';

function analyzeLogs(dayLogs, today = '2027-12-01', profile = {}) {
  return analyzeCycles(buildCycleHistory({ dayLogs: dayLogs.flat(), profile }), today);
}

function buildFlow(date, flow = 'medium', periodOverride) {
  return buildDayLog({ date, flow, periodOverride });
}

function getStartDates(dayLogs) {
  return analyzeLogs(dayLogs).cycles.map((cycle) => cycle.startDate);
}

describe('cycle starts', () => {
  test('bleeding on 13, 14 and 17 October and 10 November is one 28-day cycle with a 5-day period', () => {
    const { cycles } = analyzeLogs(
      ['2027-10-13', '2027-10-14', '2027-10-17', '2027-11-10'].map((date) => buildFlow(date)),
    );

    expect(cycles).toMatchObject([{ lengthDays: 28, period: { lengthDays: 5 } }, { lengthDays: null }]);
  });

  test('mid-cycle spotting starts no cycle', () => {
    const { cycles } = analyzeLogs([
      buildPeriod('2027-03-01'),
      buildFlow('2027-03-16', 'spotting'),
      buildFlow('2027-03-29'),
    ]);

    expect(cycles.map((cycle) => cycle.lengthDays)).toEqual([28, null]);
  });

  test('bleeding 9 days after a start starts no cycle', () => {
    expect(getStartDates([buildFlow('2027-03-01'), buildFlow('2027-03-10')])).toEqual(['2027-03-01']);
  });

  test('bleeding 10 days after a start starts a cycle', () => {
    expect(getStartDates([buildFlow('2027-03-01'), buildFlow('2027-03-11')])).toEqual(['2027-03-01', '2027-03-11']);
  });

  test('bleeding after 1 day without bleeding starts no cycle', () => {
    expect(getStartDates([buildPeriod('2027-03-01', 10), buildFlow('2027-03-12')])).toEqual(['2027-03-01']);
  });

  test('bleeding after 2 days without bleeding starts a cycle', () => {
    expect(getStartDates([buildPeriod('2027-03-01', 10), buildFlow('2027-03-13')])).toEqual([
      '2027-03-01',
      '2027-03-13',
    ]);
  });

  test('a day marked as a new period starts a cycle within 10 days', () => {
    expect(getStartDates([buildFlow('2027-03-01'), buildFlow('2027-03-08', 'light', 'newPeriod')])).toEqual([
      '2027-03-01',
      '2027-03-08',
    ]);
  });

  test('a day marked as not a period starts no cycle', () => {
    expect(getStartDates([buildFlow('2027-03-01'), buildFlow('2027-03-18', 'heavy', 'notPeriod')])).toEqual([
      '2027-03-01',
    ]);
  });

  test('bleeding dated after today is ignored', () => {
    expect(analyzeLogs([buildFlow('2027-03-02')], '2027-03-01').status).toBe('empty');
  });
});

describe('period length', () => {
  test.each([
    ['unlogged days within the first 7 do not split a period', [buildFlow('2027-03-01'), buildFlow('2027-03-07')], 7],
    [
      'bleeding on day 8 after a long gap is outside the period',
      [buildPeriod('2027-03-01', 2), buildFlow('2027-03-08')],
      2,
    ],
    [
      '3 days logged as none split a period',
      [buildPeriod('2027-03-01', 2), buildPeriod('2027-03-03', 3, 'none'), buildFlow('2027-03-06')],
      2,
    ],
    ['a lone logged day has no recorded length', [buildFlow('2027-03-01')], null],
  ])('%s', (_title, dayLogs, expectedLengthDays) => {
    expect(analyzeLogs(dayLogs).cycles[0].period.lengthDays).toBe(expectedLengthDays);
  });

  test('the usual length is the profile value until 2 periods are recorded', () => {
    expect(analyzeLogs([buildPeriod('2027-03-01', 3), buildFlow('2027-03-29')]).usualPeriodLengthDays).toBe(5);
  });

  test('the usual length is the median of the recorded periods', () => {
    expect(
      analyzeLogs([buildPeriod('2027-03-01', 3), buildPeriod('2027-03-29', 3), buildPeriod('2027-04-26', 7)])
        .usualPeriodLengthDays,
    ).toBe(3);
  });

  test('a period in progress does not shorten the usual length', () => {
    expect(
      analyzeLogs([buildPeriod('2027-03-01', 5), buildPeriod('2027-03-29', 2)], '2027-03-30').usualPeriodLengthDays,
    ).toBe(5);
  });
});

describe('period end', () => {
  const threeDays = buildPeriod('2027-03-01', 3);
  const startOnly = buildFlow('2027-03-01', 'unspecified');

  test.each([
    ['a short period has not ended 1 day after its last bleeding', [threeDays], '2027-03-04', false],
    ['a short period has ended 2 days after its last bleeding', [threeDays], '2027-03-05', true],
    [
      'a period has ended on the next day when none is logged',
      [threeDays, buildFlow('2027-03-04', 'none')],
      '2027-03-04',
      true,
    ],
    ['a period of the usual length has ended on the next day', [buildPeriods('2027-03-01')], '2027-03-06', true],
    ['a lone unspecified day runs to the end of the usual length', [startOnly], '2027-03-05', false],
    ['a lone unspecified day has ended after the usual length', [startOnly], '2027-03-06', true],
    ['none ends a lone unspecified day early', [startOnly, buildFlow('2027-03-03', 'none')], '2027-03-03', true],
  ])('%s', (_title, dayLogs, today, expectedHasEnded) => {
    expect(analyzeLogs(dayLogs, today).cycles[0].period.hasEnded).toBe(expectedHasEnded);
  });

  test('the next period ends a lone unspecified day early', () => {
    const { cycles } = analyzeLogs([startOnly, buildFlow('2027-03-04', 'medium', 'newPeriod')], '2027-03-04');

    expect(cycles[0].period).toMatchObject({ expectedEndDate: '2027-03-03', hasEnded: true });
  });
});

test('the annotation of a period after today does not apply to the current cycle', () => {
  const history = buildCycleHistory({
    dayLogs: buildPeriods('2027-03-01', '2027-03-29'),
    cycleAnnotations: [{ date: '2027-03-29', inclusion: 'excluded' }],
  });

  expect(analyzeCycles(history, '2027-03-28').cycles[0].exclusionReason).toBeNull();
});
