import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isPregnancyCycle } from '@/domain/cycle/cyclePredicates';
import { type DateRange, isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { getMedian } from '@/domain/statistics/descriptiveStatistics';

export type ReportCycle = {
  startDate: LocalDate;
  /** Null when the cycle has not ended within the report's range. */
  lengthDays: number | null;
  /** Null when the period is in progress or its length was not recorded. */
  periodLengthDays: number | null;
  isOnHormones: boolean;
  dayLogs: DayLog[];
};

export type CycleStatistics = { cycleCount: number; medianDays: number; shortestDays: number; longestDays: number };

/** The cycles that start in `range`, including those that the forecast leaves out. A pregnancy is not a cycle. */
export function listReportCycles(
  cycles: readonly Cycle[],
  dayLogs: readonly DayLog[],
  range: DateRange,
): ReportCycle[] {
  return cycles
    .filter((cycle) => isDateInRange(cycle.startDate, range) && !isPregnancyCycle(cycle))
    .map(({ startDate, endDate, lengthDays, period, exclusionReason }) => ({
      startDate,
      lengthDays: endDate !== null && endDate <= range.endDate ? lengthDays : null,
      periodLengthDays: period.hasEnded ? period.lengthDays : null,
      isOnHormones: exclusionReason === 'hormones',
      dayLogs: sliceByDateRange(dayLogs, { startDate, endDate: endDate ?? range.endDate }),
    }));
}

/** Null when no cycle is complete. */
export function getCycleStatistics(cycles: readonly ReportCycle[]): CycleStatistics | null {
  const lengths = cycles.flatMap(({ lengthDays }) => lengthDays ?? []);
  if (lengths.length === 0) {
    return null;
  }
  return {
    cycleCount: lengths.length,
    medianDays: getMedian(lengths),
    shortestDays: Math.min(...lengths),
    longestDays: Math.max(...lengths),
  };
}

export function hasTemperatures({ dayLogs }: ReportCycle): boolean {
  return dayLogs.some(({ temperatureMillicelsius }) => temperatureMillicelsius !== undefined);
}
