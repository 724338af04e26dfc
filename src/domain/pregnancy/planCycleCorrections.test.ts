import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildCycleHistory, buildCycles, buildPeriod, buildPregnancy } from '@test/builders';

import { planCycleCorrections } from './planCycleCorrections';

const LOSS = buildPregnancy({ gestationalStartDate: '2027-03-01', endDate: '2027-04-26' });
const EARLIER_CYCLES = buildCycles([28, 28], '2027-03-01');

/** Deletes `pregnancy` on its end date, then adds `laterDayLogs`. */
function analyzeAfterDeletion({ pregnancy = LOSS, dayLogs, laterDayLogs = [], today }) {
  const corrections = planCycleCorrections(
    buildCycleHistory({ dayLogs, pregnancies: [pregnancy] }),
    pregnancy,
    pregnancy.endDate,
  );
  const history = buildCycleHistory({
    dayLogs: [...dayLogs, ...corrections.dayLogs, ...laterDayLogs],
    cycleAnnotations: corrections.annotation ? [corrections.annotation] : [],
  });
  return analyzeCycles(history, today);
}

test('bleeding during a deleted pregnancy starts no cycle', () => {
  const analysis = analyzeAfterDeletion({
    dayLogs: [...EARLIER_CYCLES, ...buildPeriod('2027-04-22')],
    today: '2027-05-12',
  });

  expect(analysis.cycles.at(-1).startDate).toBe('2027-03-01');
});

test('bleeding that is logged after the deletion starts no cycle', () => {
  const analysis = analyzeAfterDeletion({
    dayLogs: EARLIER_CYCLES,
    laterDayLogs: buildPeriod('2027-04-27'),
    today: '2027-05-12',
  });

  expect(analysis.cycles.at(-1).startDate).toBe('2027-03-01');
});

test('predictions stay paused after the deletion instead of reporting a late period', () => {
  expect(analyzeAfterDeletion({ dayLogs: EARLIER_CYCLES, today: '2027-04-27' }).pauseReason).toBe('afterPregnancy');
});

describe('a period confirmed 58 days after the start of a deleted pregnancy', () => {
  const input = {
    pregnancy: { ...LOSS, endDate: '2027-04-05' },
    dayLogs: buildPeriod('2027-03-01'),
    laterDayLogs: [{ date: '2027-04-28', flow: 'medium', periodOverride: 'newPeriod' }],
    today: '2027-05-12',
  };

  test('adds no cycle to the statistics', () => {
    expect(analyzeAfterDeletion(input).eligibleCycleCount).toBe(0);
  });

  test('resumes predictions', () => {
    expect(analyzeAfterDeletion(input).predictions[0].startDate).toBe('2027-05-26');
  });

  test('lets the following period start without confirmation', () => {
    const laterDayLogs = [...input.laterDayLogs, ...buildPeriod('2027-05-26')];

    expect(analyzeAfterDeletion({ ...input, laterDayLogs, today: '2027-06-01' }).cycles.at(-1).startDate).toBe(
      '2027-05-26',
    );
  });
});

test('the period that dated the pregnancy is kept', () => {
  expect(analyzeAfterDeletion({ dayLogs: EARLIER_CYCLES, today: '2027-05-12' }).cycles.at(-1).period.lengthDays).toBe(
    5,
  );
});

test('bleeding starts no cycle when no period was logged before the pregnancy', () => {
  expect(analyzeAfterDeletion({ dayLogs: buildPeriod('2027-04-22'), today: '2027-05-12' }).cycles).toEqual([]);
});

test('pregnancy tests are removed and notes are kept', () => {
  const history = buildCycleHistory({
    pregnancies: [LOSS],
    dayLogs: [{ date: '2027-04-01', pregnancyTest: 'positive', note: 'Tired' }],
  });

  expect(planCycleCorrections(history, LOSS, '2027-05-12').dayLogs).toEqual([{ date: '2027-04-01', note: 'Tired' }]);
});
