import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isCompletedCycle, isInterruptedCycle } from '@/domain/cycle/cyclePredicates';
import { addDays, type LocalDate } from '@/domain/dates/localDate';

import { type ForecastOutcome, replayForecast } from './replayForecast';

const REPLAYED_CYCLE_COUNT = 12;

/** `startDate` is the day on which the predicted period really started. */
export type TrackRecordEntry = ForecastOutcome & { startDate: LocalDate };

/**
 * Replays the forecast from the first day of each of the last 12 natural cycles, newest first. A cycle that a length
 * rule leaves out is still scored, because dropping it for its outcome would hide the largest errors.
 */
export function buildTrackRecord(cycles: readonly Cycle[], defaultLengthDays: number): TrackRecordEntry[] {
  const naturalCycles = cycles
    .filter(isCompletedCycle)
    .filter((cycle) => !isInterruptedCycle(cycle) && cycle.exclusionReason !== 'excludedByUser')
    .map(({ startDate, lengthDays, annotation }) => ({
      startDate,
      lengthDays,
      isIncludedByUser: annotation.inclusion === 'included',
    }));
  return naturalCycles
    .slice(-REPLAYED_CYCLE_COUNT)
    .reverse()
    .map((cycle) => {
      const priorCycles = naturalCycles.slice(0, naturalCycles.indexOf(cycle));
      const { errorDays, marginDays } = replayForecast(priorCycles, [cycle], defaultLengthDays);
      return { startDate: addDays(cycle.startDate, cycle.lengthDays), errorDays, marginDays };
    });
}
