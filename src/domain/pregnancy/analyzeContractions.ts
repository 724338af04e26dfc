import { type Instant, MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { findMedian } from '@/domain/statistics/descriptiveStatistics';

import {
  getLatestInstant,
  isContractionRunning,
  MAXIMUM_RUN_INTERVAL_MILLISECONDS,
  type MeasuredContraction,
} from './contraction';
import { type GestationalAge, isPreterm } from './gestation';
import type { Contraction } from './pregnancy';

export const PROLONGED_DURATION_MILLISECONDS = 2 * MILLISECONDS_PER_MINUTE;

const MAXIMUM_REGULAR_INTERVAL_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;
const MINIMUM_REGULAR_DURATION_MILLISECONDS = MILLISECONDS_PER_MINUTE;
const PRETERM_HOURLY_COUNT = 4;
const RAPID_COUNT = 6;
const RAPID_WINDOW_MILLISECONDS = 10 * MILLISECONDS_PER_MINUTE;

/** `regular` is the 5-1-1 rule, `preterm` is 4 in an hour before 37+0, and `rapid` is 6 in 10 minutes. */
export type PatternAlert = 'regular' | 'preterm' | 'rapid';

type ContractionMedians = { medianDurationMilliseconds: number | null; medianIntervalMilliseconds: number | null };

/** The medians cover the last hour. */
export type ContractionAnalysis = ContractionMedians & {
  lastHourCount: number;
  runningContraction: Contraction | undefined;
  /** The latest start, unless it is over 20 minutes old. */
  latestRunStartedAt: Instant | undefined;
  patternAlert: PatternAlert | null;
  /** A contraction that is running or belongs to the current run, and has lasted over 2 minutes. */
  prolongedContraction: Contraction | undefined;
};

function getMedians(contractions: readonly MeasuredContraction[]): ContractionMedians {
  return {
    medianDurationMilliseconds: findMedian(contractions.flatMap((entry) => entry.durationMilliseconds ?? [])),
    medianIntervalMilliseconds: findMedian(contractions.slice(1).flatMap((entry) => entry.intervalMilliseconds ?? [])),
  };
}

function listStartedSince(contractions: readonly MeasuredContraction[], instant: Instant): MeasuredContraction[] {
  return contractions.filter(({ startedAt }) => startedAt >= instant);
}

function getCurrentRun(contractions: readonly MeasuredContraction[], now: Instant): MeasuredContraction[] {
  const latest = contractions.at(-1);
  if (!latest || now - latest.startedAt > MAXIMUM_RUN_INTERVAL_MILLISECONDS) {
    return [];
  }
  return contractions.slice(contractions.findLastIndex((entry) => entry.intervalMilliseconds === null));
}

function isRunRegular(run: readonly MeasuredContraction[]): boolean {
  const first = run.at(0);
  const latest = run.at(-1);
  if (!first || !latest || getLatestInstant(latest) - first.startedAt < MILLISECONDS_PER_HOUR) {
    return false;
  }
  const medians = getMedians(listStartedSince(run, latest.startedAt - MILLISECONDS_PER_HOUR));
  return (
    (medians.medianIntervalMilliseconds ?? Infinity) <= MAXIMUM_REGULAR_INTERVAL_MILLISECONDS &&
    (medians.medianDurationMilliseconds ?? 0) >= MINIMUM_REGULAR_DURATION_MILLISECONDS
  );
}

function findPatternAlert(
  contractions: readonly MeasuredContraction[],
  age: GestationalAge,
  now: Instant,
): PatternAlert | null {
  const run = getCurrentRun(contractions, now);
  // A window that ended at `now` would drop its oldest start between contractions, when the user reads the screen.
  const windowEnd = run.at(-1)?.startedAt ?? now;
  const hourlyCount = listStartedSince(contractions, windowEnd - MILLISECONDS_PER_HOUR).length;
  if (isPreterm(age) && hourlyCount >= PRETERM_HOURLY_COUNT) {
    return 'preterm';
  }
  if (listStartedSince(contractions, windowEnd - RAPID_WINDOW_MILLISECONDS).length >= RAPID_COUNT) {
    return 'rapid';
  }
  return isRunRegular(run) ? 'regular' : null;
}

function isProlonged(contraction: Contraction, now: Instant): boolean {
  const endedAt = isContractionRunning(contraction) ? now : getLatestInstant(contraction);
  return endedAt - contraction.startedAt > PROLONGED_DURATION_MILLISECONDS;
}

/** `contractions` must be in ascending order of `startedAt`. */
export function analyzeContractions(
  contractions: readonly MeasuredContraction[],
  age: GestationalAge,
  now: Instant,
): ContractionAnalysis {
  const lastHour = listStartedSince(contractions, now - MILLISECONDS_PER_HOUR);
  const run = getCurrentRun(contractions, now);
  const runningContraction = contractions.findLast(isContractionRunning);
  return {
    ...getMedians(lastHour),
    lastHourCount: lastHour.length,
    runningContraction,
    latestRunStartedAt: run.at(-1)?.startedAt,
    patternAlert: findPatternAlert(contractions, age, now),
    prolongedContraction: [...run, runningContraction].findLast((entry) => entry && isProlonged(entry, now)),
  };
}

export function hasContractionAlert({ patternAlert, prolongedContraction }: ContractionAnalysis): boolean {
  return patternAlert !== null || prolongedContraction !== undefined;
}
