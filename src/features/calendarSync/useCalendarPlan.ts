import { useMemo } from 'react';

import { planCalendarEvents, type PlannedEvent } from '@/domain/calendarSync/planCalendarEvents';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useVisiblePredictions } from '@/storage/cycleHooks';
import { useSettings } from '@/storage/readHooks';

/** The events that sync writes, or would write if it were on. The identity changes only with the inputs. */
export function useCalendarPlan(): PlannedEvent[] {
  const predictions = useVisiblePredictions();
  const isOnHormones = useCycleAnalysis().hormonalCourse !== null;
  const { includesFertileWindows } = useSettings('calendarLink');
  const today = useToday();
  return useMemo(
    () => planCalendarEvents({ predictions, isOnHormones, includesFertileWindows, today }),
    [predictions, isOnHormones, includesFertileWindows, today],
  );
}
