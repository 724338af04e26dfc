import type { CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { MINIMUM_START_INTERVAL_DAYS } from '@/domain/cycle/detectPeriods';
import { addDays, type DateRange, getLaterDate } from '@/domain/dates/localDate';

/** The margin around the next predicted start. A rough guess is cut so that it cannot overlap the last period. */
export function findNextPeriodRange({ predictions, cycles }: CycleAnalysis): DateRange | null {
  const [prediction] = predictions;
  if (!prediction) {
    return null;
  }
  const marginStartDate = addDays(prediction.startDate, -prediction.marginDays);
  const endDate = addDays(prediction.startDate, prediction.marginDays);
  const cycle = cycles.at(-1);
  if (!cycle || !prediction.isRoughGuess) {
    return { startDate: marginStartDate, endDate };
  }
  return { startDate: getLaterDate(marginStartDate, addDays(cycle.startDate, MINIMUM_START_INTERVAL_DAYS)), endDate };
}
