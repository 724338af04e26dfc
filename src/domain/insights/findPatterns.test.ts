import { MOODS } from '@/domain/dayLog/dayLog';
import { BUILT_IN_SYMPTOMS } from '@/domain/dayLog/symptoms';
import { createSeededRandom } from '@dev/scenarios/createSeededRandom';

import { findPatterns } from './findPatterns';

/** A fully logged cycle with a headache at each of `dayIndexes`. A negative index counts from the end. */
function buildHeadacheCycle(dayIndexes, lengthDays = 28) {
  return Array.from({ length: lengthDays }, (_, index) =>
    dayIndexes.includes(index) || dayIndexes.includes(index - lengthDays) ? { symptoms: ['headache'] } : { energy: 3 },
  );
}

function repeatCycle(cycle, count) {
  return Array(count).fill(cycle);
}

test('a pattern reports its window and its evidence', () => {
  const cycles = [...repeatCycle(buildHeadacheCycle([-2]), 6), ...repeatCycle(buildHeadacheCycle([]), 2)];
  expect(findPatterns(cycles)).toEqual([
    { subject: 'headache', window: { firstOffset: -3, lastOffset: -1 }, matchingCycleCount: 6, cycleCount: 8 },
  ]);
});

test.each([
  [[-6, -5, -4, -2], { firstOffset: -7, lastOffset: -1 }],
  [[0, 1], { firstOffset: 0, lastOffset: 2 }],
  [[1, 2, 3, 4], { firstOffset: 0, lastOffset: 4 }],
  [[-14], { firstOffset: -16, lastOffset: -12 }],
])('the day indexes %j give the window %j in cycles of varying length', (dayIndexes, window) => {
  const cycles = [25, 33, 28, 36, 27].map((lengthDays) => buildHeadacheCycle(dayIndexes, lengthDays));
  expect(findPatterns(cycles)).toMatchObject([{ window }]);
});

test('3 cycles can show a pattern', () => {
  expect(findPatterns(repeatCycle(buildHeadacheCycle([-2, -1]), 3))).toHaveLength(1);
});

test('2 cycles cannot show a pattern', () => {
  expect(findPatterns(repeatCycle(buildHeadacheCycle([-3, -2, -1]), 2))).toEqual([]);
});

test('a symptom in under half of the cycles is no pattern', () => {
  const cycles = [...repeatCycle(buildHeadacheCycle([-2, -1]), 5), ...repeatCycle(buildHeadacheCycle([]), 7)];
  expect(findPatterns(cycles)).toEqual([]);
});

test('a symptom on every day is no pattern', () => {
  expect(findPatterns(repeatCycle(Array(28).fill({ symptoms: ['headache'] }), 8))).toEqual([]);
});

test('a symptom on every logged day is no pattern', () => {
  const cycle = [...Array(5).fill({ flow: 'medium', symptoms: ['headache'] }), ...Array(23).fill(null)];
  expect(findPatterns(repeatCycle(cycle, 8))).toEqual([]);
});

test('a pattern is found when only periods and symptoms are logged', () => {
  const cycle = [...Array(5).fill({ flow: 'medium' }), ...Array(21).fill(null), { symptoms: ['headache'] }, null];
  expect(findPatterns(repeatCycle(cycle, 4))).toHaveLength(1);
});

describe('on 400 seeded random histories of 3 to 12 cycles', () => {
  const SYMPTOMS = BUILT_IN_SYMPTOMS.slice(0, 6);

  /** `repeatProbability` is the chance that a symptom continues on the next day. No entry depends on the cycle day. */
  function generateCycle(getRandom, { repeatProbability = 0.1, isLogged = () => true }) {
    let symptoms = [];
    return Array.from({ length: 25 + Math.floor(getRandom() * 8) }, (_, index) => {
      symptoms = SYMPTOMS.filter((symptom) => getRandom() < (symptoms.includes(symptom) ? repeatProbability : 0.1));
      const mood = MOODS[Math.floor(getRandom() * MOODS.length)];
      const dayLog = { symptoms, mood, energy: 1 + Math.floor(getRandom() * 5) };
      return isLogged({ index, symptoms, getRandom }) ? dayLog : null;
    });
  }

  test.each([
    ['a log on every day', {}],
    ['symptoms in runs of days', { repeatProbability: 0.75 }],
    ['a log on a third of the days', { isLogged: ({ getRandom }) => getRandom() < 1 / 3 }],
    ['logs only during periods', { isLogged: ({ index }) => index < 5 }],
    [
      'logs only of periods and headaches',
      { isLogged: ({ index, symptoms }) => index < 5 || symptoms.includes('headache') },
    ],
  ])('at most 1 in 20 shows a pattern, with %s', (_, options) => {
    const getRandom = createSeededRandom(7);
    const histories = Array.from({ length: 400 }, (_, index) =>
      Array.from({ length: 3 + (index % 10) }, () => generateCycle(getRandom, options)),
    );
    expect(histories.filter((cycles) => findPatterns(cycles).length > 0).length).toBeLessThanOrEqual(20);
  });
});
