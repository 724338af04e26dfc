import memoizeOne from 'memoize-one';

import type { CycleDays } from '@/domain/insights/cycleDays';
import { findPatterns, type Pattern } from '@/domain/insights/findPatterns';
import { selectInsightCycles } from '@/domain/insights/selectInsightCycles';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';

function areDaysEqual(first: CycleDays, second: CycleDays | undefined): boolean {
  return first.length === second?.length && first.every((day, index) => day === second[index]);
}

// Most saves change only the current cycle. A stable identity then skips the pattern search and the charts.
const getStableCycles = memoizeOne(
  (cycles: CycleDays[]) => cycles,
  ([cycles], [lastCycles]) =>
    cycles.length === lastCycles.length && cycles.every((days, index) => areDaysEqual(days, lastCycles[index])),
);
const getSharedInsightCycles = memoizeOne(selectInsightCycles);
const getSharedPatterns = memoizeOne(findPatterns);

export function useInsightCycles(): CycleDays[] {
  return getStableCycles(getSharedInsightCycles(useCycleAnalysis(), useRecords('dayLogs')));
}

export function usePatterns(): Pattern[] {
  return getSharedPatterns(useInsightCycles());
}
