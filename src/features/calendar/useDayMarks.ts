import { buildDayMarks, type DayMark } from '@/domain/cycle/buildDayMarks';
import type { DateRange, LocalDate } from '@/domain/dates/localDate';
import { useCycleAnalysis, useCycleHistory, useVisiblePredictions } from '@/storage/cycleHooks';

export function useDayMarks({ startDate, endDate }: DateRange): ReadonlyMap<LocalDate, DayMark> {
  const history = useCycleHistory();
  const { cycles } = useCycleAnalysis();
  const predictions = useVisiblePredictions();
  return buildDayMarks({ history, cycles, predictions, range: { startDate, endDate } });
}
