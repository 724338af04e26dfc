import type { Instant } from '@/domain/dates/instant';

import type { Sleep } from './baby';

export function findOngoingSleep(sleeps: readonly Sleep[]): Sleep | undefined {
  return sleeps.findLast((sleep) => sleep.endedAt === undefined);
}

/** An ongoing sleep lasts until `now`, which precedes `startedAt` when the system clock has been set back. */
export function getSleepEnd(sleep: Sleep, now: Instant): Instant {
  return sleep.endedAt ?? Math.max(now, sleep.startedAt);
}

export function getSleepMilliseconds(sleep: Sleep, now: Instant): number {
  return getSleepEnd(sleep, now) - sleep.startedAt;
}
