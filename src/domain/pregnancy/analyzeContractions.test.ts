import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import { analyzeContractions } from './analyzeContractions';
import { measureContractions } from './contraction';

const AGE_33_WEEKS = { totalDays: 231 };
const AGE_37_WEEKS = { totalDays: 259 };

function listStartMinutes(firstMinute, lastMinute, intervalMinutes) {
  const length = Math.floor((lastMinute - firstMinute) / intervalMinutes) + 1;
  return Array.from({ length }, (_, index) => firstMinute + index * intervalMinutes);
}

function analyzeStarts(
  startMinutes,
  { age = AGE_37_WEEKS, durationSeconds = 60, nowMinute = startMinutes.at(-1) + 1 } = {},
) {
  const contractions = startMinutes.map((minute) => ({
    id: `minute-${minute}`,
    startedAt: minute * MILLISECONDS_PER_MINUTE,
    endedAt: minute * MILLISECONDS_PER_MINUTE + durationSeconds * 1000,
  }));
  return analyzeContractions(measureContractions(contractions), age, nowMinute * MILLISECONDS_PER_MINUTE);
}

test('5-1-1 alerts after an hour', () => {
  expect(analyzeStarts(listStartMinutes(0, 60, 5)).patternAlert).toBe('regular');
});

test('5-1-1 does not alert after 50 minutes', () => {
  expect(analyzeStarts(listStartMinutes(0, 50, 5)).patternAlert).toBeNull();
});

test('an hour of contractions 6 minutes apart does not alert', () => {
  expect(analyzeStarts(listStartMinutes(0, 66, 6)).patternAlert).toBeNull();
});

test('an hour of 59-second contractions does not alert', () => {
  expect(analyzeStarts(listStartMinutes(0, 65, 5), { durationSeconds: 59 }).patternAlert).toBeNull();
});

test.each([
  [20, 'regular'],
  [21, null],
])('a gap of %i minutes within the hour gives the alert %s', (gapMinutes, expected) => {
  const startMinutes = [...listStartMinutes(0, 25, 5), ...listStartMinutes(25 + gapMinutes, 75, 5)];

  expect(analyzeStarts(startMinutes).patternAlert).toBe(expected);
});

test('hours of slower contractions do not delay the alert', () => {
  expect(analyzeStarts([...listStartMinutes(0, 290, 10), ...listStartMinutes(300, 360, 5)]).patternAlert).toBe(
    'regular',
  );
});

test('the alert ends when no contraction has started for over 20 minutes', () => {
  expect(analyzeStarts(listStartMinutes(0, 60, 5), { nowMinute: 81 }).patternAlert).toBeNull();
});

test('contractions every 8 minutes at 33 weeks alert at the fourth', () => {
  expect(analyzeStarts([0, 8, 16, 24], { age: AGE_33_WEEKS }).patternAlert).toBe('preterm');
});

test('3 contractions in an hour at 33 weeks do not alert', () => {
  expect(analyzeStarts([0, 8, 16], { age: AGE_33_WEEKS }).patternAlert).toBeNull();
});

test('contractions every 8 minutes at 37+0 do not alert', () => {
  expect(analyzeStarts([0, 8, 16, 24]).patternAlert).toBeNull();
});

test('6 contractions in 10 minutes alert', () => {
  expect(analyzeStarts(listStartMinutes(0, 7.5, 1.5)).patternAlert).toBe('rapid');
});

test('the alert for 6 in 10 minutes is still shown when the sixth has ended', () => {
  expect(analyzeStarts([0, 2, 4, 6, 8, 9.5], { nowMinute: 11 }).patternAlert).toBe('rapid');
});

test('the alert for 4 in an hour at 33 weeks is still shown between contractions', () => {
  expect(analyzeStarts([0, 19, 38, 57], { age: AGE_33_WEEKS, nowMinute: 65 }).patternAlert).toBe('preterm');
});

test('the alert for 6 in 10 minutes ends with the run', () => {
  expect(analyzeStarts([0, 2, 4, 6, 8, 9.5], { nowMinute: 30 }).patternAlert).toBeNull();
});

test('the medians describe the last hour', () => {
  expect(analyzeStarts([0, 100, 104, 110, 125], { durationSeconds: 45 })).toMatchObject({
    medianDurationMilliseconds: 45_000,
    medianIntervalMilliseconds: 360_000,
    lastHourCount: 4,
  });
});

test.each([
  [120_000, undefined],
  [121_000, 'running'],
])('after %i ms the id of the prolonged contraction is %s', (now, expected) => {
  const contractions = measureContractions([{ id: 'running', startedAt: 0 }]);

  expect(analyzeContractions(contractions, AGE_37_WEEKS, now).prolongedContraction?.id).toBe(expected);
});

test('a stopped contraction of over 2 minutes stays prolonged', () => {
  expect(analyzeStarts([0], { durationSeconds: 130, nowMinute: 3 }).prolongedContraction.id).toBe('minute-0');
});
