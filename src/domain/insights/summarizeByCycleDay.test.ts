import { summarizeByCycleDay } from './summarizeByCycleDay';

function buildCycleDays(lengthDays, dayLogByIndex) {
  return Array.from({ length: lengthDays }, (_, index) => dayLogByIndex[index] ?? null);
}

test('a share is the fraction of cycles with the symptom on that day', () => {
  const cycles = [buildCycleDays(28, { 1: { symptoms: ['cramps'] } }), buildCycleDays(28, {})];
  expect(summarizeByCycleDay(cycles).symptomRows[0].shares.slice(0, 3)).toEqual([0, 0.5, 0]);
});

test('the last days of cycles of different lengths line up', () => {
  const cycles = [25, 28, 34].map((lengthDays) => buildCycleDays(lengthDays, { [lengthDays - 1]: { mood: 'sad' } }));
  expect(summarizeByCycleDay(cycles).moodRows).toEqual([{ subject: 'sad', shares: [...Array(27).fill(0), 1] }]);
});

test('an unlogged level does not lower the mean', () => {
  const cycles = [{ pain: 6 }, { pain: 3 }, { mood: 'calm' }].map((dayLog) => buildCycleDays(28, { 0: dayLog }));
  expect(summarizeByCycleDay(cycles).meanPain.slice(0, 2)).toEqual([4.5, null]);
});
