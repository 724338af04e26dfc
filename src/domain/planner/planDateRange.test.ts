import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildCycleHistory, buildCycles, buildPeriod, buildPregnancy } from '@test/builders';

import { planDateRange } from './planDateRange';

// Predicts 24–28 May ± 2 days, 21–25 June ± 3 days and 19–23 July ± 4 days.
const REGULAR_LOGS = buildCycles([28, 27, 29, 28, 27, 30, 28, 28]);

function planRange(startDate, endDate, { today = '2027-05-12', isPremium = true, ...fields } = {}) {
  const analysis = analyzeCycles(buildCycleHistory({ dayLogs: REGULAR_LOGS, ...fields }), today);
  return planDateRange({ analysis, range: { startDate, endDate }, isPremium, today });
}

test.each([
  ['ends on the first predicted day', 'yes', '2027-05-20', '2027-05-24'],
  ['starts on the last predicted day', 'yes', '2027-05-28', '2027-06-02'],
  ['ends on the first day of the margin', 'possible', '2027-05-15', '2027-05-22'],
  ['starts on the last day of the margin', 'possible', '2027-05-30', '2027-06-02'],
  ['ends the day before the margin', 'unlikely', '2027-05-15', '2027-05-21'],
  ['starts the day after the margin', 'unlikely', '2027-05-31', '2027-06-02'],
])('a range that %s gives %s', (_, status, startDate, endDate) => {
  expect(planRange(startDate, endDate).status).toBe(status);
});

describe('probability', () => {
  test('follows the logistic formula', () => {
    // F(23.5) − F(9.5) for a start on day 24 with a margin of 2 days.
    expect(planRange('2027-05-14', '2027-05-23').probability).toBeCloseTo(0.366, 3);
  });

  test('is capped at 1 over several periods', () => {
    expect(planRange('2027-05-20', '2027-09-01').probability).toBe(1);
  });

  test('peaks on the middle day of the predicted period', () => {
    const { startDate, probabilities } = planRange('2027-05-24', '2027-05-28').chart;
    expect([startDate, probabilities.indexOf(Math.max(...probabilities))]).toEqual(['2027-05-18', 8]);
  });
});

describe('a period in progress', () => {
  const options = { today: '2027-05-25', dayLogs: [...REGULAR_LOGS, ...buildPeriod('2027-05-24', 2)] };

  test('gives yes for its remaining days', () => {
    expect(planRange('2027-05-27', '2027-05-30', options).status).toBe('yes');
  });

  test('has a probability of 1 on a day with logged bleeding', () => {
    expect(planRange('2027-05-25', '2027-05-25', options).probability).toBe(1);
  });
});

describe('with insufficient data', () => {
  test.each([
    ['an empty log', 'noForecast', { dayLogs: [] }],
    ['a pregnancy', 'noForecast', { pregnancies: [buildPregnancy({ gestationalStartDate: '2027-04-26' })] }],
    ['a late period', 'late', { today: '2027-05-27' }],
    ['a stale log', 'late', { today: '2027-08-01' }],
  ])('%s gives the reason %s', (_, reason, options) => {
    expect(planRange('2027-08-02', '2027-08-05', options)).toEqual({ status: 'unknown', reason });
  });

  test.each([true, false])('dates past 12 months are beyond the horizon when isPremium is %s', (isPremium) => {
    expect(planRange('2028-06-01', '2028-06-08', { isPremium })).toEqual({
      status: 'unknown',
      reason: 'beyondHorizon',
    });
  });
});

describe('the free version', () => {
  test.each([
    ['ends on the last day of the second margin', 'possible', '2027-06-26', '2027-06-28'],
    ['ends after the second margin', 'locked', '2027-06-26', '2027-06-29'],
    ['ends after the second margin but overlaps a visible period', 'yes', '2027-06-25', '2027-08-01'],
    ['covers only the third period', 'locked', '2027-07-19', '2027-07-23'],
  ])('a range that %s gives %s', (_, status, startDate, endDate) => {
    expect(planRange(startDate, endDate, { isPremium: false }).status).toBe(status);
  });

  test('the chart ends with the second margin', () => {
    expect(planRange('2027-06-25', '2027-08-01', { isPremium: false }).chart.endDate).toBe('2027-06-28');
  });
});
