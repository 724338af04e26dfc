import { countOccurrences } from '@/domain/collections/countOccurrences';
import { getSum } from '@/domain/statistics/descriptiveStatistics';
import { clampNumber } from '@/domain/units/limits';

import { countInsideWindow, getCircularShiftPValue, type WindowSample } from './circularShiftTest';
import type { CycleDays } from './cycleDays';
import { listSubjects, type Subject } from './subjects';

export const MINIMUM_PATTERN_CYCLE_COUNT = 3;
const MINIMUM_CYCLE_SHARE = 0.5;
const MINIMUM_RATE_RATIO = 2;
const FAMILYWISE_ERROR_RATE = 0.05;

/** Inclusive offsets in days from the first day of a period: 0 is that day, and -1 is the day before it. */
type PatternWindow = { firstOffset: number; lastOffset: number };

// On equal evidence the earlier entry wins, so a window precedes any that contains it.
const WINDOWS: PatternWindow[] = [
  { firstOffset: -3, lastOffset: -1 },
  { firstOffset: -7, lastOffset: -1 },
  { firstOffset: 0, lastOffset: 2 },
  { firstOffset: 0, lastOffset: 4 },
  { firstOffset: -16, lastOffset: -12 },
];

export type Pattern = { subject: Subject; window: PatternWindow; matchingCycleCount: number; cycleCount: number };

type IndexedCycle = {
  dayCount: number;
  dayIndexesBySubject: Map<Subject, number[]>;
  /** Element `index` is the number of logged days before day `index`, for indexes from 0 to `dayCount`. */
  loggedDayCounts: number[];
};

type CycleSample = WindowSample & Pick<IndexedCycle, 'loggedDayCounts'>;

type Candidate = { pattern: Pattern; pValue: number };

function indexCycle(days: CycleDays): IndexedCycle {
  const dayIndexesBySubject = new Map<Subject, number[]>();
  const loggedDayCounts = [0];
  days.forEach((day, index) => {
    loggedDayCounts.push((loggedDayCounts[index] ?? 0) + (day ? 1 : 0));
    for (const subject of day ? listSubjects(day) : []) {
      const dayIndexes = dayIndexesBySubject.get(subject) ?? [];
      dayIndexes.push(index);
      dayIndexesBySubject.set(subject, dayIndexes);
    }
  });
  return { dayCount: days.length, dayIndexesBySubject, loggedDayCounts };
}

function buildSample(cycle: IndexedCycle, subject: Subject, window: PatternWindow): CycleSample {
  const { dayCount, dayIndexesBySubject, loggedDayCounts } = cycle;
  const periodIndex = window.firstOffset < 0 ? dayCount : 0;
  return {
    dayCount,
    loggedDayCounts,
    dayIndexes: dayIndexesBySubject.get(subject) ?? [],
    startIndex: Math.max(0, periodIndex + window.firstOffset),
    endIndex: clampNumber(periodIndex + window.lastOffset + 1, 0, dayCount),
  };
}

function removeUnloggedDays(sample: CycleSample): WindowSample {
  function toLoggedIndex(index: number): number {
    return sample.loggedDayCounts[index] ?? 0;
  }
  return {
    dayCount: toLoggedIndex(sample.dayCount),
    dayIndexes: sample.dayIndexes.map(toLoggedIndex),
    startIndex: toLoggedIndex(sample.startIndex),
    endIndex: toLoggedIndex(sample.endIndex),
  };
}

function hasElevatedRate(samples: readonly WindowSample[], insideCount: number): boolean {
  const insideDayCount = getSum(samples.map(({ startIndex, endIndex }) => endIndex - startIndex));
  const outsideCount = getSum(samples.map(({ dayIndexes }) => dayIndexes.length)) - insideCount;
  const outsideDayCount = getSum(samples.map(({ dayCount }) => dayCount)) - insideDayCount;
  return insideCount * outsideDayCount >= MINIMUM_RATE_RATIO * outsideCount * insideDayCount;
}

/**
 * Among all days, a user who logs only during periods would appear to have every symptom then. Among logged days, one
 * who logs only symptoms and periods would appear to have them between periods. A pattern must hold in both.
 */
function getPValue(samples: readonly CycleSample[]): number {
  return Math.max(getCircularShiftPValue(samples), getCircularShiftPValue(samples.map(removeUnloggedDays)));
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return first.pValue - second.pValue;
}

function findBestCandidate(cycles: readonly IndexedCycle[], subject: Subject): Candidate | undefined {
  const cycleCount = cycles.length;
  const minimumCycleCount = Math.max(MINIMUM_PATTERN_CYCLE_COUNT, cycleCount * MINIMUM_CYCLE_SHARE);
  const candidates = WINDOWS.flatMap((window) => {
    const samples = cycles.map((cycle) => buildSample(cycle, subject, window));
    const insideCounts = samples.map(countInsideWindow);
    const matchingCycleCount = insideCounts.filter((count) => count > 0).length;
    return matchingCycleCount >= minimumCycleCount && hasElevatedRate(samples, getSum(insideCounts))
      ? [{ pattern: { subject, window, matchingCycleCount, cycleCount }, pValue: getPValue(samples) }]
      : [];
  });
  return candidates.sort(compareCandidates)[0];
}

/** At most one pattern per subject, the strongest evidence first. */
export function findPatterns(cycles: readonly CycleDays[]): Pattern[] {
  const indexedCycles = cycles.map(indexCycle);
  const subjects = countOccurrences(indexedCycles.flatMap((cycle) => [...cycle.dayIndexesBySubject.keys()]))
    .filter(({ count }) => count >= MINIMUM_PATTERN_CYCLE_COUNT)
    .map(({ value }) => value);
  // The Bonferroni correction: logging more subjects must not make a false pattern more likely.
  const maximumPValue = FAMILYWISE_ERROR_RATE / (subjects.length * WINDOWS.length);
  return subjects
    .flatMap((subject) => findBestCandidate(indexedCycles, subject) ?? [])
    .filter(({ pValue }) => pValue <= maximumPValue)
    .sort(compareCandidates)
    .map(({ pattern }) => pattern);
}
