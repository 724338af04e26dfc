import { type Instant, MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';

import type { Contraction } from './pregnancy';

/** A longer start-to-start interval ends a run of contractions. */
export const MAXIMUM_RUN_INTERVAL_MILLISECONDS = 20 * MILLISECONDS_PER_MINUTE;

const DOUBLE_TAP_MILLISECONDS = MILLISECONDS_PER_SECOND;

export type MeasuredContraction = Contraction & {
  /** Null while the contraction is running, and when its duration is unknown. */
  durationMilliseconds: number | null;
  /** From the previous start to this one. Null for the first contraction of a run. */
  intervalMilliseconds: number | null;
};

export type ContractionError = 'endsInFuture' | 'overlapsAnother';

export function isContractionRunning({ endedAt, isDurationUnknown }: Contraction): boolean {
  return endedAt === undefined && !isDurationUnknown;
}

export function discardDuration({ id, pregnancyId, startedAt }: Contraction): Contraction {
  return { id, pregnancyId, startedAt, isDurationUnknown: true };
}

/** The duration is unknown when the device clock was set back to before `startedAt`. */
export function endContraction(contraction: Contraction, endedAt: Instant): Contraction {
  const { id, pregnancyId, startedAt } = contraction;
  return endedAt < startedAt ? discardDuration(contraction) : { id, pregnancyId, startedAt, endedAt };
}

export function getDurationMilliseconds({ startedAt, endedAt }: Contraction): number | null {
  return endedAt === undefined ? null : endedAt - startedAt;
}

/** `contractions` must be in ascending order of `startedAt`. */
export function measureContractions(contractions: readonly Contraction[]): MeasuredContraction[] {
  return contractions.map((contraction, index) => {
    const intervalMilliseconds = contraction.startedAt - (contractions[index - 1]?.startedAt ?? -Infinity);
    return {
      ...contraction,
      durationMilliseconds: getDurationMilliseconds(contraction),
      intervalMilliseconds: intervalMilliseconds > MAXIMUM_RUN_INTERVAL_MILLISECONDS ? null : intervalMilliseconds,
    };
  });
}

/** `edited`, with the previous and the next of the other `contractions` if they belong to the same run. */
export function measureWithNeighbors(edited: Contraction, contractions: readonly Contraction[]): MeasuredContraction[] {
  const candidates = contractions.filter(
    ({ id, startedAt }) =>
      id !== edited.id && Math.abs(startedAt - edited.startedAt) <= MAXIMUM_RUN_INTERVAL_MILLISECONDS,
  );
  const previous = candidates.findLast(({ startedAt }) => startedAt <= edited.startedAt);
  const next = candidates.find(({ startedAt }) => startedAt > edited.startedAt);
  return measureContractions([previous, edited, next].filter((contraction) => contraction !== undefined));
}

/** Newest first. */
export function listFinishedContractions(contractions: readonly MeasuredContraction[]): MeasuredContraction[] {
  return contractions.filter((contraction) => !isContractionRunning(contraction)).reverse();
}

export function getLatestInstant({ startedAt, endedAt }: Contraction): Instant {
  return endedAt ?? startedAt;
}

/** True when `contraction` started or ended within a second of `now`. */
export function isDoubleTap(contraction: Contraction, now: Instant): boolean {
  return Math.abs(now - getLatestInstant(contraction)) < DOUBLE_TAP_MILLISECONDS;
}

export function findContractionError(
  edited: Contraction,
  contractions: readonly Contraction[],
  now: Instant,
): ContractionError | null {
  if (getLatestInstant(edited) > now) {
    return 'endsInFuture';
  }
  const hasOverlap = contractions.some(
    (other) =>
      other.id !== edited.id &&
      other.startedAt <= getLatestInstant(edited) &&
      edited.startedAt <= getLatestInstant(other),
  );
  return hasOverlap ? 'overlapsAnother' : null;
}
