import {
  buildContraceptionCourse,
  buildCycleHistory,
  buildCycles,
  buildDayLog,
  buildPeriod,
  buildPeriods,
  buildPregnancy,
} from '@test/builders';

import { analyzeCycles } from './analyzeCycles';

/** Six 28-day cycles, then a period on 1 March 2027. */
function analyzeAfterRegularCycles(today, { dayLogs = [], ...history }) {
  return analyzeCycles(
    buildCycleHistory({ dayLogs: [...buildCycles([28, 28, 28, 28, 28, 28], '2027-03-01'), ...dayLogs], ...history }),
    today,
  );
}

describe('on a 21/7 pill from 1 March', () => {
  const course = buildContraceptionCourse({ startDate: '2027-03-01' });
  const contraceptionCourses = [course];

  test('a bleed is predicted from the third day of the break, with no fertile window', () => {
    expect(analyzeAfterRegularCycles('2027-03-10', { contraceptionCourses }).predictions[0]).toMatchObject({
      startDate: '2027-03-24',
      fertileWindow: null,
    });
  });

  test('confidence is low', () => {
    expect(analyzeAfterRegularCycles('2027-03-10', { contraceptionCourses }).confidence).toBe('low');
  });

  test('bleeding that begins on an active day starts no cycle', () => {
    const { cycles } = analyzeAfterRegularCycles('2027-03-26', {
      contraceptionCourses,
      dayLogs: buildPeriod('2027-03-20'),
    });

    expect(cycles.at(-1).startDate).toBe('2027-03-01');
  });

  test('restarting the pack moves the predicted bleed', () => {
    const { predictions } = analyzeAfterRegularCycles('2027-03-22', {
      contraceptionCourses: [{ ...course, packRestartDates: ['2027-03-22'] }],
    });

    expect(predictions[0].startDate).toBe('2027-04-14');
  });

  test('a break that fell within a pregnancy makes no bleed late', () => {
    const pregnancies = [buildPregnancy({ gestationalStartDate: '2027-03-01', endDate: '2027-04-28' })];

    expect(analyzeAfterRegularCycles('2027-04-29', { contraceptionCourses, pregnancies }).status).toBe('current');
  });
});

describe('other methods', () => {
  test('a copper IUD leaves the forecast as it is', () => {
    const contraceptionCourses = [buildContraceptionCourse({ method: 'copperIud', startDate: '2026-12-01' })];

    expect(analyzeAfterRegularCycles('2027-03-10', { contraceptionCourses })).toEqual(
      analyzeAfterRegularCycles('2027-03-10', {}),
    );
  });

  test('a bleed is never late on hormones without a break', () => {
    const contraceptionCourses = [buildContraceptionCourse({ method: 'implant', startDate: '2027-03-02' })];

    expect(analyzeAfterRegularCycles('2027-09-01', { contraceptionCourses })).toMatchObject({
      status: 'current',
      predictions: [],
    });
  });

  test('without a break, bleeds are predicted from the logged bleeds', () => {
    const contraceptionCourses = [buildContraceptionCourse({ method: 'hormonalIud', startDate: '2027-03-02' })];
    const dayLogs = buildPeriods('2027-04-01', '2027-05-11', '2027-06-20');

    expect(analyzeAfterRegularCycles('2027-07-01', { contraceptionCourses, dayLogs }).predictions[0].startDate).toBe(
      '2027-07-30',
    );
  });
});

describe('after stopping hormones on 1 May', () => {
  const contraceptionCourses = [buildContraceptionCourse({ startDate: '2027-03-01', endDate: '2027-05-01' })];

  test('predictions wait for a period', () => {
    expect(analyzeAfterRegularCycles('2027-05-20', { contraceptionCourses })).toMatchObject({
      status: 'paused',
      pauseReason: 'afterHormones',
      predictions: [],
    });
  });

  test.each([
    [7, 'paused', '2027-05-08'],
    [8, 'current', '2027-05-09'],
  ])('after a bleed that starts %i days later, the status is %s', (_dayCount, expectedStatus, startDate) => {
    const dayLogs = buildPeriod(startDate);

    expect(analyzeAfterRegularCycles('2027-05-20', { contraceptionCourses, dayLogs }).status).toBe(expectedStatus);
  });

  test('the cycle of the last withdrawal bleed is not eligible', () => {
    const dayLogs = buildPeriods('2027-05-04', '2027-06-10');
    const { cycles } = analyzeAfterRegularCycles('2027-06-20', { contraceptionCourses, dayLogs });

    expect(cycles.at(-2)).toMatchObject({ startDate: '2027-05-04', exclusionReason: 'hormones' });
  });

  test.each([
    [2, '2027-08-10', 'low'],
    [3, '2027-09-01', 'high'],
  ])('with %i new cycles on %s, confidence is %s', (_cycleCount, today, expectedConfidence) => {
    const dayLogs = buildPeriods('2027-06-01', '2027-06-29', '2027-07-27', '2027-08-24');

    expect(analyzeAfterRegularCycles(today, { contraceptionCourses, dayLogs }).confidence).toBe(expectedConfidence);
  });
});

describe('pregnancy', () => {
  const pregnancy = buildPregnancy({ gestationalStartDate: '2027-03-01' });
  const endedPregnancies = [{ ...pregnancy, endDate: '2027-04-26' }];
  const confirmedPeriod = buildDayLog({ date: '2027-06-01', flow: 'medium', periodOverride: 'newPeriod' });

  test('an ongoing pregnancy pauses predictions', () => {
    expect(analyzeAfterRegularCycles('2027-04-10', { pregnancies: [pregnancy] })).toMatchObject({
      status: 'paused',
      predictions: [],
    });
  });

  test('bleeding in pregnancy starts no cycle', () => {
    expect(
      analyzeAfterRegularCycles('2027-04-20', { pregnancies: [pregnancy], dayLogs: buildPeriod('2027-04-10') }).cycles,
    ).toHaveLength(7);
  });

  test('bleeding after a pregnancy waits for confirmation', () => {
    expect(
      analyzeAfterRegularCycles('2027-06-10', { pregnancies: endedPregnancies, dayLogs: buildPeriod('2027-06-01') }),
    ).toMatchObject({
      pauseReason: 'afterPregnancy',
      unconfirmedBleeding: { startDate: '2027-06-01', endDate: '2027-06-05' },
    });
  });

  test('bleeding that continues from the end of a pregnancy is not offered as a period', () => {
    expect(
      analyzeAfterRegularCycles('2027-05-05', { pregnancies: endedPregnancies, dayLogs: buildPeriod('2027-04-25', 8) })
        .unconfirmedBleeding,
    ).toBeNull();
  });

  test('unconfirmed bleeding is not asked about during a later pregnancy', () => {
    const pregnancies = [...endedPregnancies, buildPregnancy({ gestationalStartDate: '2027-06-01' })];
    const dayLogs = buildPeriod('2027-06-01');

    expect(analyzeAfterRegularCycles('2027-08-01', { pregnancies, dayLogs }).unconfirmedBleeding).toBeNull();
  });

  test('a confirmed period resumes predictions with low confidence', () => {
    expect(
      analyzeAfterRegularCycles('2027-06-10', { pregnancies: endedPregnancies, dayLogs: [confirmedPeriod] }),
    ).toMatchObject({ status: 'current', confidence: 'low' });
  });

  test('the cycle that holds a pregnancy is not eligible', () => {
    expect(
      analyzeAfterRegularCycles('2027-06-10', { pregnancies: endedPregnancies, dayLogs: [confirmedPeriod] }).cycles.at(
        -2,
      ).exclusionReason,
    ).toBe('pregnancy');
  });

  test.each([
    [42, '2028-01-12', null],
    [43, '2028-01-13', { startDate: '2028-01-13', endDate: '2028-01-13' }],
  ])('bleeding %i days after a birth, on %s, gives the question %j', (_dayCount, date, expectedRange) => {
    const pregnancies = [{ ...pregnancy, endDate: '2027-12-01', hasEndedInBirth: true }];

    expect(
      analyzeAfterRegularCycles('2028-01-20', { pregnancies, dayLogs: buildPeriod(date, 1) }).unconfirmedBleeding,
    ).toEqual(expectedRange);
  });
});

describe('on hormones from 1 February, before the first period after a birth', () => {
  function analyzeOnMethod(method, today, dayLogs = []) {
    return analyzeAfterRegularCycles(today, {
      dayLogs,
      pregnancies: [
        buildPregnancy({ gestationalStartDate: '2027-03-01', endDate: '2027-12-01', hasEndedInBirth: true }),
      ],
      contraceptionCourses: [buildContraceptionCourse({ method, startDate: '2028-02-01' })],
    });
  }

  test('without a break, predictions still wait for a period', () => {
    expect(analyzeOnMethod('implant', '2028-02-10').pauseReason).toBe('afterPregnancy');
  });

  test('a scheduled break predicts its bleed', () => {
    expect(analyzeOnMethod('pill', '2028-02-10').predictions[0].startDate).toBe('2028-02-24');
  });

  test('no cycle day counts from the period before the pregnancy', () => {
    expect(analyzeOnMethod('pill', '2028-02-10').cycleDay).toBeNull();
  });

  test('a bleed in the break needs no confirmation', () => {
    expect(analyzeOnMethod('pill', '2028-03-01', buildPeriod('2028-02-24')).cycles.at(-1).startDate).toBe('2028-02-24');
  });
});
