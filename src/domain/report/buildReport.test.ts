import { buildCycles, buildDayLog, buildPeriod, buildPeriods, buildPregnancy } from '@test/builders';
import { buildTestReport } from '@test/buildTestReport';

import { listAvailableSections } from './listAvailableSections';
import { getDefaultSections, getRecentRange, REPORT_SECTIONS } from './reportOptions';

const PAST_PREGNANCY = buildPregnancy({ gestationalStartDate: '2026-06-01', endDate: '2026-12-20' });
const PAST_PREGNANCY_TABLES = {
  pregnancies: [PAST_PREGNANCY],
  dayLogs: [
    ...buildPeriods('2026-05-04', '2026-06-01'),
    buildDayLog({ date: '2026-08-01', flow: 'light', note: 'Scan today' }),
    buildDayLog({ date: '2027-03-01', flow: 'medium', periodOverride: 'newPeriod' }),
  ],
  kickSessions: [{ id: 'kicks', pregnancyId: PAST_PREGNANCY.id, startedAt: Date.UTC(2026, 11, 15), kickInstants: [] }],
};

test('the last 6 months end today and start on the day after the same date', () => {
  expect(getRecentRange(6, '2027-05-12')).toEqual({ startDate: '2026-11-13', endDate: '2027-05-12' });
});

test.each([
  ['cycle', []],
  ['conceive', ['temperatures']],
  ['pregnancy', ['kickCounts']],
  ['postpartum', ['growth']],
  ['perimenopause', ['hotFlashes']],
])('%s mode adds %j to the default sections', (mode, expectedSections) => {
  expect(getDefaultSections(mode)).toEqual(['cycles', 'symptoms', 'medication', ...expectedSections]);
});

describe('cycles', () => {
  test('the statistics include cycles that the forecast leaves out', () => {
    expect(buildTestReport({ dayLogs: buildCycles([28, 12, 29, 75]) }).cycleStatistics).toEqual({
      cycleCount: 4,
      medianDays: 28.5,
      shortestDays: 12,
      longestDays: 75,
    });
  });

  test('a cycle that starts before the range is omitted', () => {
    const range = { startDate: '2027-03-02', endDate: '2027-05-12' };
    const { cycles } = buildTestReport({ dayLogs: buildCycles([28, 28]), range });
    expect(cycles.map(({ startDate }) => startDate)).toEqual(['2027-03-29', '2027-04-26']);
  });

  test('a cycle that ends after the range has no length', () => {
    const range = { startDate: '2027-03-01', endDate: '2027-04-10' };
    const { cycles } = buildTestReport({ dayLogs: buildCycles([28, 28]), range });
    expect(cycles.map(({ lengthDays }) => lengthDays)).toEqual([28, null]);
  });

  test('the last period is the latest one, even after the range', () => {
    const range = { startDate: '2027-03-01', endDate: '2027-03-31' };
    expect(buildTestReport({ dayLogs: buildCycles([28, 28]), range }).lastPeriodStartDate).toBe('2027-04-26');
  });
});

describe('bleeding and pain', () => {
  test('bleeding of an unspecified amount is not in the denominator of heavy days', () => {
    const dayLogs = [...buildPeriod('2027-03-01', 2, 'heavy'), ...buildPeriod('2027-04-01', 3, 'unspecified')];
    expect(buildTestReport({ dayLogs })).toMatchObject({ bleedingDayCount: 5, ratedDayCount: 2, heavyDayCount: 2 });
  });

  test('mid-cycle spotting is bleeding between periods', () => {
    const dayLogs = [...buildCycles([28, 28]), buildDayLog({ date: '2027-03-16', flow: 'spotting' })];
    expect(buildTestReport({ dayLogs }).nonMenstrualBleeding.betweenPeriods).toEqual(['2027-03-16']);
  });

  test('spotting on the day of the report is bleeding between periods', () => {
    const dayLogs = [...buildCycles([28, 28]), buildDayLog({ date: '2027-05-12', flow: 'spotting' })];
    expect(buildTestReport({ dayLogs }).nonMenstrualBleeding.betweenPeriods).toEqual(['2027-05-12']);
  });

  test('spotting dated after the day of the report does not hide earlier spotting', () => {
    const dayLogs = [...buildCycles([28, 28]), ...buildPeriod('2027-05-12', 6, 'spotting')];
    expect(buildTestReport({ dayLogs }).nonMenstrualBleeding.betweenPeriods).toEqual(['2027-05-12']);
  });

  test('spotting after the menopause marker counts only as bleeding after menopause', () => {
    const { nonMenstrualBleeding } = buildTestReport({
      profile: { menopauseMarkerDate: '2027-02-05' },
      dayLogs: [...buildPeriod('2026-02-01'), buildDayLog({ date: '2027-04-01', flow: 'spotting' })],
    });
    expect(nonMenstrualBleeding).toMatchObject({ afterMenopause: ['2027-04-01'], betweenPeriods: [] });
  });

  test('pain that was never logged is not 0', () => {
    expect(buildTestReport({ dayLogs: buildCycles([28]) }).worstPain).toBeNull();
  });

  test('a logged pain of 0 is reported', () => {
    const dayLogs = [buildDayLog({ date: '2027-05-01', pain: 0 })];
    expect(buildTestReport({ dayLogs }).worstPain).toEqual({ pain: 0, date: '2027-05-01' });
  });
});

describe('a past pregnancy', () => {
  const OMITTED_CONTENT = { notes: [], kickCounts: [], nonMenstrualBleeding: { pregnancy: [], betweenPeriods: [] } };
  const HIDDEN_TABLES = { ...PAST_PREGNANCY_TABLES, pregnancies: [{ ...PAST_PREGNANCY, isHidden: true }] };

  test('is not a long cycle', () => {
    expect(buildTestReport(PAST_PREGNANCY_TABLES).cycleStatistics).toMatchObject({ cycleCount: 1, longestDays: 28 });
  });

  test('contributes no entry unless it is selected', () => {
    expect(buildTestReport({ ...PAST_PREGNANCY_TABLES, sections: ['notes'] })).toMatchObject(OMITTED_CONTENT);
  });

  test('contributes its entries when it is selected', () => {
    expect(buildTestReport({ ...PAST_PREGNANCY_TABLES, sections: ['pastPregnancies'] })).toMatchObject({
      notes: [{ note: 'Scan today' }],
      kickCounts: [{ date: '2026-12-15' }],
      nonMenstrualBleeding: { pregnancy: ['2026-08-01'] },
    });
  });

  test('contributes no entry when it is hidden, even with every section selected', () => {
    expect(buildTestReport({ ...HIDDEN_TABLES, sections: REPORT_SECTIONS })).toMatchObject(OMITTED_CONTENT);
  });

  test('is not offered when it is hidden', () => {
    expect(listAvailableSections(buildTestReport(HIDDEN_TABLES))).toEqual(['cycles']);
  });

  test('omits the weeks after the birth when it is hidden', () => {
    const report = buildTestReport({
      pregnancies: [{ ...PAST_PREGNANCY, isHidden: true, hasEndedInBirth: true }],
      dayLogs: buildPeriod('2026-12-28'),
      sections: REPORT_SECTIONS,
    });
    expect(report.loggedDayCount).toBe(0);
  });
});
