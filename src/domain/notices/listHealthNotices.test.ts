import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import {
  buildContraceptionCourse,
  buildCycleHistory,
  buildDayLog,
  buildPeriod,
  buildPeriods,
  buildPregnancy,
} from '@test/builders';

import { listHealthNotices } from './listHealthNotices';

const PERIODS = buildPeriods('2027-02-01', '2027-03-01', '2027-03-29', '2027-04-26');

function listNoticeTypes({ today = '2027-05-12', dismissals = [], ...fields }) {
  const history = buildCycleHistory(fields);
  const analysis = analyzeCycles(history, today);
  return listHealthNotices({ history, analysis, dismissals, today }).map(({ type }) => type);
}

function addToPeriods(fields, ...dates) {
  return [...PERIODS, ...dates.map((date) => buildDayLog({ date, ...fields }))];
}

test('regular cycles give no notice', () => {
  expect(listNoticeTypes({ dayLogs: PERIODS })).toEqual([]);
});

describe('long bleeding', () => {
  test('8 days of bleeding give no notice', () => {
    expect(listNoticeTypes({ dayLogs: buildPeriod('2027-04-26', 8) })).toEqual([]);
  });

  test('9 days of bleeding give a notice', () => {
    expect(listNoticeTypes({ dayLogs: buildPeriod('2027-04-26', 9) })).toEqual(['longBleeding']);
  });

  test('a long period that ended over 60 days ago gives no notice', () => {
    expect(listNoticeTypes({ dayLogs: [...PERIODS, ...buildPeriod('2027-02-01', 9)] })).toEqual([]);
  });

  test.each([
    [8, []],
    [9, ['longBleeding']],
  ])('%i days of breakthrough bleeding on the pill give %j', (dayCount, expectedTypes) => {
    const contraceptionCourses = [buildContraceptionCourse({ startDate: '2027-04-20' })];
    const dayLogs = [...buildPeriod('2027-04-20'), ...buildPeriod('2027-05-01', dayCount)];
    expect(listNoticeTypes({ dayLogs, contraceptionCourses })).toEqual(expectedTypes);
  });

  test('9 days of breakthrough bleeding give a notice when no period was ever logged', () => {
    const contraceptionCourses = [buildContraceptionCourse({ startDate: '2027-04-20' })];
    expect(listNoticeTypes({ dayLogs: buildPeriod('2027-05-01', 9), contraceptionCourses })).toEqual(['longBleeding']);
  });

  test('bleeding after a birth gives no notice once the first period is confirmed', () => {
    const firstPeriod = buildDayLog({ date: '2027-05-10', flow: 'medium', periodOverride: 'newPeriod' });
    const dayLogs = [...buildPeriod('2027-03-15', 20), firstPeriod];
    expect(listNoticeTypes({ dayLogs, profile: { reportedBirthDate: '2027-03-15' } })).toEqual([]);
  });

  test('a dismissal survives an edit of the start date', () => {
    const dismissals = [{ id: 'longBleeding:2027-04-26', date: '2027-05-05' }];
    expect(listNoticeTypes({ dayLogs: buildPeriod('2027-04-25', 10), dismissals })).toEqual([]);
  });

  test('a dismissal does not apply to a later long period', () => {
    const dismissals = [{ id: 'longBleeding:2027-03-29', date: '2027-04-08' }];
    expect(listNoticeTypes({ dayLogs: buildPeriod('2027-04-26', 9), dismissals })).toEqual(['longBleeding']);
  });
});

describe('an absent period', () => {
  const dayLogs = buildPeriod('2027-02-11');

  test('89 days after the last start give no notice', () => {
    expect(listNoticeTypes({ dayLogs, today: '2027-05-11' })).toEqual([]);
  });

  test('90 days after the last start give a notice', () => {
    expect(listNoticeTypes({ dayLogs, today: '2027-05-12' })).toEqual(['absentPeriod']);
  });

  test.each([
    ['a pregnancy', { pregnancies: [buildPregnancy({ gestationalStartDate: '2027-02-11' })] }],
    [
      'an implant',
      { contraceptionCourses: [buildContraceptionCourse({ method: 'implant', startDate: '2027-02-12' })] },
    ],
    ['perimenopause', { profile: { mode: 'perimenopause' } }],
    ['a positive test', { dayLogs: [...dayLogs, buildDayLog({ date: '2027-03-20', pregnancyTest: 'positive' })] }],
  ])('%s explains it', (_, fields) => {
    expect(listNoticeTypes({ dayLogs, ...fields })).toEqual([]);
  });

  test.each([
    [89, 'pill', [], '2027-06-29'],
    [90, 'pill', ['absentPeriod'], '2027-06-30'],
    [90, 'injection', [], '2027-06-30'],
  ])('%i days after stopping the %s give %j', (_dayCount, method, expectedTypes, today) => {
    const contraceptionCourses = [buildContraceptionCourse({ method, startDate: '2027-02-12', endDate: '2027-04-01' })];
    expect(listNoticeTypes({ dayLogs, contraceptionCourses, today })).toEqual(expectedTypes);
  });

  test('90 days after the removal of an implant give a notice when no period was ever logged', () => {
    const course = buildContraceptionCourse({ method: 'implant', startDate: '2026-01-01', endDate: '2027-04-01' });
    expect(listNoticeTypes({ contraceptionCourses: [course], today: '2027-06-30' })).toEqual(['absentPeriod']);
  });

  test('a copper IUD does not explain it', () => {
    const contraceptionCourses = [buildContraceptionCourse({ method: 'copperIud', startDate: '2027-02-12' })];
    expect(listNoticeTypes({ dayLogs, contraceptionCourses })).toEqual(['absentPeriod']);
  });
});

describe('bleeding between periods', () => {
  const spotting = { flow: 'spotting' };

  test('mid-cycle spotting in 2 cycles gives a notice', () => {
    const dayLogs = addToPeriods(spotting, '2027-03-15', '2027-04-12');
    expect(listNoticeTypes({ dayLogs })).toEqual(['intermenstrualBleeding']);
  });

  test.each([
    ['twice in one cycle', ['2027-03-11', '2027-03-20']],
    ['that trails a period', ['2027-03-15', '2027-04-03', '2027-04-05', '2027-04-07']],
    ['that leads into a period', ['2027-03-15', '2027-04-22', '2027-04-24']],
    ['that may yet lead into a period', ['2027-03-15', '2027-05-11']],
  ])('spotting %s gives no notice', (_, dates) => {
    expect(listNoticeTypes({ dayLogs: addToPeriods(spotting, ...dates) })).toEqual([]);
  });

  test('spotting over 6 months ago does not count', () => {
    const dayLogs = [...buildPeriod('2026-10-28'), ...addToPeriods(spotting, '2026-11-11', '2027-04-12')];
    expect(listNoticeTypes({ dayLogs })).toEqual([]);
  });
});

describe('severe pain', () => {
  test('pain of 7 in 2 of the last 3 cycles gives a notice', () => {
    expect(listNoticeTypes({ dayLogs: addToPeriods({ pain: 7 }, '2027-03-01', '2027-04-26') })).toEqual(['severePain']);
  });

  test('pain of 6 gives no notice', () => {
    expect(listNoticeTypes({ dayLogs: addToPeriods({ pain: 6 }, '2027-03-01', '2027-04-26') })).toEqual([]);
  });

  test('pain in the fourth-last cycle does not count', () => {
    expect(listNoticeTypes({ dayLogs: addToPeriods({ pain: 9 }, '2027-02-01', '2027-04-26') })).toEqual([]);
  });

  test('one more painful cycle does not undo a dismissal', () => {
    const dayLogs = addToPeriods({ pain: 8 }, '2027-03-01', '2027-03-29', '2027-04-26');
    expect(listNoticeTypes({ dayLogs, dismissals: [{ id: 'severePain:2027-03-01', date: '2027-03-30' }] })).toEqual([]);
  });

  test('two painful cycles after a dismissal give the notice again', () => {
    const dayLogs = addToPeriods({ pain: 8 }, '2027-03-29', '2027-04-26');
    const dismissals = [{ id: 'severePain:2027-02-01', date: '2027-03-02' }];
    expect(listNoticeTypes({ dayLogs, dismissals })).toEqual(['severePain']);
  });
});
