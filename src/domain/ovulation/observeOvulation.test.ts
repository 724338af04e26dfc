import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { addDays } from '@/domain/dates/localDate';
import {
  buildContraceptionCourse,
  buildCycleHistory,
  buildCycles,
  buildDayLog,
  buildTemperatureRise,
} from '@test/builders';

// The current cycle starts on 26 April. The calendar predicts ovulation on 10 May and a period on 24 May ± 1 day.
const REGULAR_PERIODS = buildCycles(Array(14).fill(28));

function analyzeDayLogs(dayLogs, today, tables) {
  return analyzeCycles(buildCycleHistory({ dayLogs: [...REGULAR_PERIODS, ...dayLogs], ...tables }), today);
}

function buildTests(resultByDate) {
  return Object.entries(resultByDate).map(([date, ovulationTest]) => buildDayLog({ date, ovulationTest }));
}

/** A rise in each of the last completed cycles, newest first. A null leaves that cycle without readings. */
function buildLutealPhases(lengths) {
  return lengths.flatMap((lengthDays, index) =>
    lengthDays === null ? [] : buildTemperatureRise(addDays('2027-04-26', -28 * index - lengthDays)),
  );
}

describe('the ovulation of the current cycle', () => {
  test('is the calendar estimate without evidence', () => {
    expect(analyzeDayLogs([], '2027-05-20').cycles.at(-1).ovulation).toEqual({
      date: '2027-05-10',
      evidence: 'calendar',
    });
  });

  test('is the day before the first high reading, whatever the tests show', () => {
    const dayLogs = [...buildTemperatureRise('2027-05-14'), ...buildTests({ '2027-05-08': 'positive' })];

    expect(analyzeDayLogs(dayLogs, '2027-05-20').cycles.at(-1).ovulation).toEqual({
      date: '2027-05-14',
      evidence: 'temperature',
    });
  });

  test('is not confirmed before the third high reading', () => {
    expect(analyzeDayLogs(buildTemperatureRise('2027-05-14'), '2027-05-16').cycles.at(-1).ovulation.evidence).toBe(
      'calendar',
    );
  });

  test.each([
    ['one run', { '2027-05-12': 'positive', '2027-05-13': 'positive' }, '2027-05-13'],
    ['a run with one untested day', { '2027-05-12': 'positive', '2027-05-14': 'positive' }, '2027-05-13'],
    ['runs split by two untested days', { '2027-05-12': 'positive', '2027-05-15': 'positive' }, '2027-05-16'],
    [
      'runs split by a negative',
      { '2027-05-12': 'positive', '2027-05-13': 'negative', '2027-05-14': 'positive' },
      '2027-05-15',
    ],
  ])('follows the first test of the latest run, given %s', (_, resultByDate, expectedDate) => {
    expect(analyzeDayLogs(buildTests(resultByDate), '2027-05-20').cycles.at(-1).ovulation).toEqual({
      date: expectedDate,
      evidence: 'ovulationTest',
    });
  });

  test('is absent on hormonal contraception', () => {
    const contraceptionCourses = [buildContraceptionCourse({ startDate: '2027-04-26' })];

    const analysis = analyzeDayLogs(buildTemperatureRise('2027-05-14'), '2027-05-20', { contraceptionCourses });

    expect(analysis.cycles.at(-1).ovulation).toBeNull();
  });
});

describe('the forecast after an observed ovulation', () => {
  test.each(['cycle', 'conceive', 'postpartum', 'perimenopause'])(
    'is ovulation plus the luteal length, ± 2 days, in %s mode',
    (mode) => {
      const analysis = analyzeDayLogs(buildTemperatureRise('2027-05-14'), '2027-05-20', { profile: { mode } });

      expect(analysis.predictions[0]).toMatchObject({ startDate: '2027-05-28', marginDays: 2 });
    },
  );

  test('moves the later periods too', () => {
    expect(analyzeDayLogs(buildTemperatureRise('2027-05-14'), '2027-05-20').predictions[1].startDate).toBe(
      '2027-06-25',
    );
  });
});

describe('a late period', () => {
  test('is prevented by a positive ovulation test on the last due day', () => {
    const analysis = analyzeDayLogs(buildTests({ '2027-05-25': 'positive' }), '2027-05-30');

    expect([analysis.status, analysis.predictions[0].startDate]).toEqual(['current', '2027-06-09']);
  });

  test('is not moved by a positive ovulation test on the first late day', () => {
    const analysis = analyzeDayLogs(buildTests({ '2027-05-26': 'positive' }), '2027-05-30');

    expect([analysis.status, analysis.predictions[0].startDate]).toEqual(['late', '2027-05-24']);
  });

  test('that an earlier test predicted is not moved by a second positive test', () => {
    const analysis = analyzeDayLogs(buildTests({ '2027-05-04': 'positive', '2027-05-23': 'positive' }), '2027-05-23');

    expect([analysis.status, analysis.predictions[0].startDate]).toEqual(['late', '2027-05-19']);
  });

  test('is moved by a temperature rise', () => {
    const analysis = analyzeDayLogs(buildTemperatureRise('2027-05-30'), '2027-06-03');

    expect([analysis.status, analysis.predictions[0].startDate]).toEqual(['current', '2027-06-13']);
  });
});

describe('the luteal length', () => {
  test.each([
    ['averages one observation with the profile value', [10], 12],
    ['includes an observation of 8 days', [8], 11],
    ['omits an observation of 7 days', [7], 14],
    ['includes an observation of 20 days', [20], 17],
    ['omits an observation of 21 days', [21], 14],
    ['uses only the last 6 observations', [10, 10, 10, 10, 10, 10, 20], 11],
    ['includes the 12th most recent cycle', [...Array(11).fill(null), 10], 12],
    ['omits the 13th most recent cycle', [...Array(12).fill(null), 10], 14],
  ])('%s', (_, lengths, expectedDays) => {
    expect(analyzeDayLogs(buildLutealPhases(lengths), '2027-05-01').lutealLengthDays).toBe(expectedDays);
  });

  test('is observed through ovulation tests too', () => {
    expect(analyzeDayLogs(buildTests({ '2027-04-15': 'positive' }), '2027-05-01').lutealLengthDays).toBe(12);
  });

  test('moves the calendar estimate of the next ovulation', () => {
    expect(analyzeDayLogs(buildLutealPhases([10]), '2027-05-01').cycles.at(-1).ovulation.date).toBe('2027-05-12');
  });
});
