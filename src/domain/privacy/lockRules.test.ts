import { getPinDelaySeconds, hasLockTimeoutExpired } from './lockRules';

const START = { instant: 1_000_000_000, uptimeMilliseconds: 5000 };

test.each([
  ['59.999 seconds', false, 59_999, 59_999],
  ['60 seconds', true, 60_000, 60_000],
  ['an hour of device sleep, which pauses the uptime', true, 3_600_000, 3000],
  ['a clock turned back by an hour', true, -3_600_000, 30_000],
  ['a clock turned back to 10 seconds after leaving', true, 10_000, 40_000],
  ['a time synchronization of 1 second', false, 9000, 10_000],
])('after %s, the 60-second timeout has expired: %p', (_description, expected, wallClockDelta, uptimeDelta) => {
  const end = { instant: START.instant + wallClockDelta, uptimeMilliseconds: START.uptimeMilliseconds + uptimeDelta };

  expect(hasLockTimeoutExpired(START, end, 60)).toBe(expected);
});

test('a timeout of 0 expires at once', () => {
  expect(hasLockTimeoutExpired(START, START, 0)).toBe(true);
});

test.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [8, 240],
  [9, 300],
  [5000, 300],
])('%i failed attempts delay the next by %i seconds', (failedAttemptCount, expectedSeconds) => {
  expect(getPinDelaySeconds(failedAttemptCount)).toBe(expectedSeconds);
});
