import memoizeOne from 'memoize-one';

import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import type { CycleAnalysis, CycleHistory, Prediction } from '@/domain/cycle/cycleAnalysis';
import { getBleedingContext, type BleedingContext } from '@/domain/cycle/getBleedingContext';
import { listInterruptions } from '@/domain/cycle/listInterruptions';
import type { LocalDate } from '@/domain/dates/localDate';
import { getVisiblePredictions } from '@/domain/premium/getVisiblePredictions';
import { useToday } from '@/services/TodayProvider';

import { useIsPremium, useProfile, useRecords } from './readHooks';

// Module-level memoization makes every screen share one history and one analysis per change.
const getSharedHistory = memoizeOne(
  (history: CycleHistory) => history,
  ([history], [lastHistory]) =>
    (Object.keys(history) as (keyof CycleHistory)[]).every((field) => history[field] === lastHistory[field]),
);
const getSharedAnalysis = memoizeOne(analyzeCycles);
const getSharedVisiblePredictions = memoizeOne(getVisiblePredictions);

export function useCycleHistory(): CycleHistory {
  const profile = useProfile();
  const dayLogs = useRecords('dayLogs');
  const cycleAnnotations = useRecords('cycleAnnotations');
  const contraceptionCourses = useRecords('contraceptionCourses');
  const pregnancies = useRecords('pregnancies');
  const babies = useRecords('babies');
  return getSharedHistory({ profile, dayLogs, cycleAnnotations, contraceptionCourses, pregnancies, babies });
}

export function useCycleAnalysis(): CycleAnalysis {
  return getSharedAnalysis(useCycleHistory(), useToday());
}

/** The predictions that the user's entitlement allows the app to show. */
export function useVisiblePredictions(): readonly Prediction[] {
  return getSharedVisiblePredictions(useCycleAnalysis().predictions, useIsPremium());
}

export function useBleedingContext(date: LocalDate): BleedingContext | null {
  const history = useCycleHistory();
  return getBleedingContext(date, history.profile, listInterruptions(history, date));
}
