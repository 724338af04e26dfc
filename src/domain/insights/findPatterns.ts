import { countOccurrences } from '@/domain/collections/countOccurrences';
import { getSum } from '@/domain/statistics/descriptiveStatistics';

import { getCircularShiftPValue, type WindowSample } from './circularShiftTest';
import type { CycleDays } from './cycleDays';
import { listSubjects, type Subject } from './subjects';

export const MINIMUM_PATTERN_CYCLE_COUNT = 3;
const MINIMUM_CYCLE_SHARE = 0.5;
const MINIMUM_RATE_RATIO = 2;
const FAMILYWISE_ERROR_RATE = 0.05;

/** Inclusive offsets in days from the first day of a period: 0 is that day, and -1 is the day before it. */
export type PatternWindow = { firstOffset: number; lastOffset: number };

// On equal evidence the earlier entry wins, so a window precedes any that contains it.
const WINDOWS: PatternWindow[] = [
  { firstOffset: -3, lastOffset: -1 },
  { firstOffset: -7, lastOffset: -1 },
  { firstOffset: 0, lastOffset: 2 },
  { firstOffset: 0, lastOffset: 4 },
  { firstOffset: -16, lastOffset: -12 },
];

export type Pattern = { subject: Subject; window: PatternWindow; matchingCycleCount: number; cycleCount: number };

type IndexedCycle = { days: CycleDays; dayIndexesBySubject: Map<Subject, number[]> };

/** The occurrences of one subject in one cycle. The window runs from `startIndex` up to, not including, `endIndex`. */
type CycleOccurrences = {
  days: CycleDays;
  dayIndexes: readonly number[];
  startIndex: number;
  endIndex: number;
  insideCount: number;
};

function indexCycle(days: CycleDays): IndexedCycle {
  const dayIndexesBySubject = new Map<Subject, number[]>();
  days.forEach((day, index) => {
    for (const subject of day ? listSubjects(day) : []) {
      dayIndexesBySubject.set(subject, [...(dayIndexesBySubject.get(subject) ?? []), index]);
    }
  });
  return { days, dayIndexesBySubject };
}

function locateOccurrences(cycle: IndexedCycle, subject: Subject, window: PatternWindow): CycleOccurrences {
  const { days, dayIndexesBySubject } = cycle;
  const periodIndex = window.firstOffset < 0 ? days.length : 0;
  const startIndex = Math.max(0, periodIndex + window.firstOffset);
  const endIndex = Math.max(0, Math.min(days.length, periodIndex + window.lastOffset + 1));
  const dayIndexes = dayIndexesBySubject.get(subject) ?? [];
  const insideCount = dayIndexes.filter((index) => index >= startIndex && index < endIndex).length;
  return { days, dayIndexes, startIndex, endIndex, insideCount };
}

function hasElevatedRate(cycles: readonly CycleOccurrences[]): boolean {
  const insideCount = getSum(cycles.map((cycle) => cycle.insideCount));
  const insideDayCount = getSum(cycles.map(({ startIndex, endIndex }) => endIndex - startIndex));
  const outsideCount = getSum(cycles.map(({ dayIndexes }) => dayIndexes.length)) - insideCount;
  const outsideDayCount = getSum(cycles.map(({ days }) => days.length)) - insideDayCount;
  return insideCount * outsideDayCount >= MINIMUM_RATE_RATIO * outsideCount * insideDayCount;
}

function buildSample(cycle: CycleOccurrences, population: 'allDays' | 'loggedDays'): WindowSample {
  const sample: WindowSample = { before: [], inside: [], after: [] };
  cycle.days.forEach((day, index) => {
    if (day !== null || population === 'allDays') {
      const laterPart = index < cycle.endIndex ? sample.inside : sample.after;
      (index < cycle.startIndex ? sample.before : laterPart).push(Number(cycle.dayIndexes.includes(index)));
    }
  });
  return sample;
}

/**
 * Among all days, a user who logs only during periods would appear to have every symptom then. Among logged days, one
 * who logs only symptoms and periods would appear to have them between periods. A pattern must hold in both.
 */
function getPValue(cycles: readonly CycleOccurrences[]): number {
  return Math.max(
    getCircularShiftPValue(cycles.map((cycle) => buildSample(cycle, 'allDays'))),
    getCircularShiftPValue(cycles.map((cycle) => buildSample(cycle, 'loggedDays'))),
  );
}

type Candidate = { pattern: Pattern; pValue: number };

function compareCandidates(first: Candidate, second: Candidate): number {
  return first.pValue - second.pValue;
}

function findBestCandidate(cycles: readonly IndexedCycle[], subject: Subject): Candidate | undefined {
  const cycleCount = cycles.length;
  const minimumCycleCount = Math.max(MINIMUM_PATTERN_CYCLE_COUNT, cycleCount * MINIMUM_CYCLE_SHARE);
  const candidates = WINDOWS.flatMap((window) => {
    const occurrences = cycles.map((cycle) => locateOccurrences(cycle, subject, window));
    const matchingCycleCount = occurrences.filter(({ insideCount }) => insideCount > 0).length;
    return matchingCycleCount >= minimumCycleCount && hasElevatedRate(occurrences)
      ? [{ pattern: { subject, window, matchingCycleCount, cycleCount }, pValue: getPValue(occurrences) }]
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
  // The Bonferroni correction: logging more kinds of things must not make a false pattern more likely.
  const maximumPValue = FAMILYWISE_ERROR_RATE / (subjects.length * WINDOWS.length);
  return subjects
    .flatMap((subject) => findBestCandidate(indexedCycles, subject) ?? [])
    .filter(({ pValue }) => pValue <= maximumPValue)
    .sort(compareCandidates)
    .map(({ pattern }) => pattern);
}
