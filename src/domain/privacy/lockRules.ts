import { type Instant, MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';

export const PIN_LENGTH = 6;

const FIRST_THROTTLED_ATTEMPT_COUNT = 5;
const MINIMUM_PIN_DELAY_SECONDS = 30;
const MAXIMUM_PIN_DELAY_SECONDS = 300;
// Network time synchronization can move the wall clock back by a small amount.
const CLOCK_DRIFT_TOLERANCE_MILLISECONDS = 2000;

export type ClockSample = { instant: Instant; uptimeMilliseconds: number };

/**
 * Uses both clocks, because the wall clock can be changed and the uptime pauses while the device sleeps. A wall clock
 * that advanced less than the uptime was set back, which counts as an expired timeout.
 */
export function hasLockTimeoutExpired(start: ClockSample, end: ClockSample, timeoutSeconds: number): boolean {
  const wallClockMilliseconds = end.instant - start.instant;
  const uptimeMilliseconds = end.uptimeMilliseconds - start.uptimeMilliseconds;
  const wasClockSetBack = wallClockMilliseconds < uptimeMilliseconds - CLOCK_DRIFT_TOLERANCE_MILLISECONDS;
  const elapsedMilliseconds = Math.max(wallClockMilliseconds, uptimeMilliseconds);
  return wasClockSetBack || elapsedMilliseconds >= timeoutSeconds * MILLISECONDS_PER_SECOND;
}

/** The delay before the next attempt. It starts at the fifth failure and doubles with each further one. */
export function getPinDelaySeconds(failedAttemptCount: number): number {
  if (failedAttemptCount < FIRST_THROTTLED_ATTEMPT_COUNT) {
    return 0;
  }
  const delaySeconds = MINIMUM_PIN_DELAY_SECONDS * 2 ** (failedAttemptCount - FIRST_THROTTLED_ATTEMPT_COUNT);
  return Math.min(delaySeconds, MAXIMUM_PIN_DELAY_SECONDS);
}
