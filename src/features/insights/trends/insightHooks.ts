import memoizeOne from 'memoize-one';

import type { CycleDays } from '@/domain/insights/cycleDays';
import { findPatterns, type Pattern } from '@/domain/insights/findPatterns';
import { selectInsightCycles } from '@/domain/insights/selectInsightCycles';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';

// Home and Insights are both mounted during a save, and share one computation.
const getSharedInsightCycles = memoizeOne(selectInsightCycles);
const getSharedPatterns = memoizeOne(findPatterns);

export function useInsightCycles(): CycleDays[] {
  return getSharedInsightCycles(useCycleAnalysis(), useRecords('dayLogs'));
}

export function usePatterns(): Pattern[] {
  return getSharedPatterns(useInsightCycles());
}
