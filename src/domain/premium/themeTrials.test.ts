import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';

import { getThemeAccess, resolveThemeId } from './themeAccess';
import { themeTrialsSchema } from './themeSettings';
import { advanceTrials, startTrial } from './themeTrials';

const STARTED_AT = Date.UTC(2027, 4, 12);
const NO_TRIALS = themeTrialsSchema.parse({});
const SAGE_TRIAL = startTrial(NO_TRIALS, 'sage', STARTED_AT);

/** Observes the clock at each of `offsets` from the start of the trial. */
function observeClock(...offsets) {
  return offsets.reduce((trials, offset) => advanceTrials(trials, STARTED_AT + offset), SAGE_TRIAL);
}

test('a trial applies 1 millisecond before 24 hours', () => {
  expect(resolveThemeId('sage', observeClock(24 * MILLISECONDS_PER_HOUR - 1), false)).toBe('sage');
});

test('the default theme returns at 24 hours', () => {
  expect(resolveThemeId('sage', observeClock(24 * MILLISECONDS_PER_HOUR), false)).toBe('linen');
});

test('setting the clock back does not revive an expired trial', () => {
  expect(getThemeAccess('sage', observeClock(25 * MILLISECONDS_PER_HOUR, MILLISECONDS_PER_HOUR), false)).toEqual({
    status: 'trialExpired',
  });
});

test('setting the clock back does not extend a running trial', () => {
  expect(observeClock(10 * MILLISECONDS_PER_HOUR, 8 * MILLISECONDS_PER_HOUR).remainingMillisecondsByThemeId).toEqual({
    sage: 12 * MILLISECONDS_PER_HOUR,
  });
});

test('a theme has no second trial', () => {
  expect(
    startTrial(SAGE_TRIAL, 'sage', STARTED_AT + 30 * MILLISECONDS_PER_HOUR).remainingMillisecondsByThemeId,
  ).toEqual({ sage: 0 });
});

test('each theme has its own 24 hours', () => {
  expect(
    startTrial(SAGE_TRIAL, 'ocean', STARTED_AT + 4 * MILLISECONDS_PER_HOUR).remainingMillisecondsByThemeId,
  ).toEqual({
    sage: 20 * MILLISECONDS_PER_HOUR,
    ocean: 24 * MILLISECONDS_PER_HOUR,
  });
});

test('a trial unlocks no other theme', () => {
  expect(resolveThemeId('ocean', SAGE_TRIAL, false)).toBe('linen');
});

test('Premium keeps a theme whose trial has expired', () => {
  expect(resolveThemeId('sage', observeClock(25 * MILLISECONDS_PER_HOUR), true)).toBe('sage');
});
