import { endContraction, findContractionError } from './contraction';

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
