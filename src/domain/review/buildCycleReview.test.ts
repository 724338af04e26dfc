import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildCycleHistory, buildCycles, buildPeriod, buildTemperatures } from '@test/builders';

import { buildCycleReview } from './buildCycleReview';

const TODAY = '2027-05-12';

/** Reviews the cycle that ends on 25 April. By default it starts on 29 March. */
function reviewLastCycle(extraDayLogs, cycleLengths = [28]) {
  const history = buildCycleHistory({ dayLogs: [...buildCycles(cycleLengths), ...extraDayLogs] });
  const { cycles } = analyzeCycles(history, TODAY);
  return buildCycleReview({ cycle: cycles.at(-2), cycles, dayLogs: history.dayLogs, today: TODAY });
}

test('the heaviest day is the one with the most flow', () => {
  expect(reviewLastCycle([{ date: '2027-03-30', flow: 'heavy' }]).heaviestCycleDay).toBe(2);
});

test('a period of even flow has no heaviest day', () => {
  expect(reviewLastCycle([]).heaviestCycleDay).toBeNull();
});

test('unlogged pain is null', () => {
  expect(reviewLastCycle([]).highestPain).toBeNull();
});

test('a logged pain of 0 is a level', () => {
  expect(reviewLastCycle([{ date: '2027-03-31', pain: 0 }]).highestPain).toEqual({ level: 0, cycleDay: 3 });
});

test('the first day of the next cycle is not included', () => {
  expect(reviewLastCycle([{ date: '2027-04-26', pain: 9 }]).highestPain).toBeNull();
});

test('medication is counted in days', () => {
  const medication = { medicationName: 'Ibuprofen', medicationDose: '400 mg' };
  const dayLogs = ['2027-03-29', '2027-03-30'].map((date) => ({ date, ...medication }));
  expect(reviewLastCycle(dayLogs).medications).toEqual([{ value: 'Ibuprofen 400 mg', count: 2 }]);
});

test('a day without energy is null', () => {
  expect(reviewLastCycle([{ date: '2027-03-30', energy: 2 }]).energyLevels.slice(0, 3)).toEqual([null, 2, null]);
});

test('symptoms are ordered by their number of days', () => {
  const dayLogs = [
    { date: '2027-04-01', symptoms: ['acne', 'cramps'] },
    { date: '2027-04-02', symptoms: ['cramps'] },
  ];
  expect(reviewLastCycle(dayLogs).frequentSymptoms).toEqual([
    { value: 'cramps', count: 2 },
    { value: 'acne', count: 1 },
  ]);
});

test.each([
  [[23], [{ type: 'shortCycle' }]],
  [[24], []],
  [[38], []],
  [[39], [{ type: 'longCycle' }]],
  [[28, 28, 28, 56], [{ type: 'longCycle' }]],
  [[28, 27, 29, 28, 27, 28, 30], [{ type: 'longestRecentCycle' }]],
  [[28, 27, 29, 28, 27, 28, 26], [{ type: 'shortestRecentCycle' }]],
  [[28, 27, 29, 28, 27, 28, 29], []],
])('the last of the cycles %j has the notable points %j', (cycleLengths, expectedPoints) => {
  expect(reviewLastCycle([], cycleLengths).notablePoints).toEqual(expectedPoints);
});

test.each([
  ['a 9-day period', buildPeriod('2027-03-29', 9), { type: 'longPeriod' }],
  ['heavy flow on 3 days', buildPeriod('2027-03-29', 3, 'heavy'), { type: 'heavyFlow', dayCount: 3 }],
  ['pain of 7', [{ date: '2027-03-29', pain: 7 }], { type: 'severePain', dayCount: 1 }],
  ['mid-cycle spotting', [{ date: '2027-04-12', flow: 'spotting' }], { type: 'intermenstrualBleeding', dayCount: 1 }],
  [
    'a temperature rise',
    buildTemperatures('2027-04-07', [...Array(6).fill(36_400), ...Array(3).fill(36_700)]),
    { type: 'ovulation', cycleDay: 15, evidence: 'temperature' },
  ],
])('%s is notable', (_, dayLogs, expectedPoint) => {
  expect(reviewLastCycle(dayLogs).notablePoints).toEqual([expectedPoint]);
});
