import { fromEpochDay, toEpochDay } from '@/domain/dates/localDate';
import { getMedian } from '@/domain/statistics/descriptiveStatistics';

import type { Period } from './cycleAnalysis';
import type { LoggedPeriod } from './detectPeriods';

const RECENT_PERIOD_COUNT = 6;
export const MINIMUM_RECORDED_PERIOD_COUNT = 2;
const DAYS_UNTIL_IMPLICIT_END = 2;

function getFirstFlowFreeDay({ firstFlowFreeDate }: LoggedPeriod): number {
  return firstFlowFreeDate === null ? Infinity : toEpochDay(firstFlowFreeDate);
}

function getRecordedLengthDays(period: LoggedPeriod): number | null {
  const lengthDays = period.lastBleedingDay - period.startDay + 1;
  return lengthDays > 1 || getFirstFlowFreeDay(period) === period.startDay + 1 ? lengthDays : null;
}

export function describePeriod(
  period: LoggedPeriod,
  usualPeriodLengthDays: number,
  todayEpochDay: number,
  nextStartDay = Infinity,
): Period {
  const { startDay, lastBleedingDay, lastBleedingDate } = period;
  const usualEndDay = Math.min(startDay + usualPeriodLengthDays, getFirstFlowFreeDay(period), nextStartDay) - 1;
  const expectedEndDay = Math.max(lastBleedingDay, usualEndDay);
  const isStartOnly = period.isStartFlowUnspecified && lastBleedingDay === startDay;
  const hasEndedImplicitly = !isStartOnly && todayEpochDay >= lastBleedingDay + DAYS_UNTIL_IMPLICIT_END;
  return {
    lastBleedingDate,
    expectedEndDate: hasEndedImplicitly ? lastBleedingDate : fromEpochDay(expectedEndDay),
    lengthDays: getRecordedLengthDays(period),
    hasEnded: hasEndedImplicitly || todayEpochDay > expectedEndDay,
  };
}

function getMedianLengthDays(periods: readonly LoggedPeriod[], defaultLengthDays: number): number {
  const lengths = periods.map(getRecordedLengthDays).filter((lengthDays) => lengthDays !== null);
  return lengths.length < MINIMUM_RECORDED_PERIOD_COUNT
    ? defaultLengthDays
    : Math.round(getMedian(lengths.slice(-RECENT_PERIOD_COUNT)));
}

/** A period in progress does not count, because its length is not final. */
export function getUsualPeriodLengthDays(
  periods: readonly LoggedPeriod[],
  defaultLengthDays: number,
  todayEpochDay: number,
): number {
  const previousLengthDays = getMedianLengthDays(periods.slice(0, -1), defaultLengthDays);
  const lastPeriod = periods.at(-1);
  return lastPeriod && describePeriod(lastPeriod, previousLengthDays, todayEpochDay).hasEnded
    ? getMedianLengthDays(periods, defaultLengthDays)
    : previousLengthDays;
}
