import { endContraction, findContractionError, isDoubleTap, measureWithNeighbors } from './contraction';

test('the duration is unknown when the clock was set back during a contraction', () => {
  expect(endContraction({ id: 'first', startedAt: 5000 }, 4000)).toEqual({
    id: 'first',
    startedAt: 5000,
    isDurationUnknown: true,
  });
});

test.each([
  [300, 400, null],
  [150, 250, 'overlapsAnother'],
  [950, 1001, 'endsInFuture'],
])('an edit to %i–%i gives the error %s', (startedAt, endedAt, expected) => {
  const contractions = [
    { id: 'first', startedAt: 100, endedAt: 200 },
    { id: 'edited', startedAt: 310, endedAt: 390 },
  ];

  expect(findContractionError({ id: 'edited', startedAt, endedAt }, contractions, 1000)).toBe(expected);
});

test.each([
  [7, ['second', 'edited', 'third']],
  [15, ['third', 'edited']],
  [31, ['edited']],
])('a contraction moved to minute %i is measured in the sequence %j', (minute, expected) => {
  const contractions = [
    { id: 'first', startedAt: 0 },
    { id: 'second', startedAt: 300_000 },
    { id: 'third', startedAt: 600_000 },
    { id: 'edited', startedAt: 900_000 },
  ];

  const measured = measureWithNeighbors({ id: 'edited', startedAt: minute * 60_000 }, contractions);

  expect(measured.map(({ id }) => id)).toEqual(expected);
});

test.each([
  [999, true],
  [1000, false],
])('a press %i ms after the start is a double tap: %s', (now, expected) => {
  expect(isDoubleTap({ id: 'running', startedAt: 0 }, now)).toBe(expected);
});
