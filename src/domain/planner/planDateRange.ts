import { FORECAST_MONTH_COUNT } from '@/domain/cycle/buildForecast';
import type { CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { isPeriodOverdue } from '@/domain/cycle/isPeriodOverdue';
import {
  addDays,
  type DateRange,
  getDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '@/domain/dates/localDate';
import { addMonths } from '@/domain/dates/months';
import { getVisiblePredictions } from '@/domain/premium/getVisiblePredictions';

import { type ExpectedPeriod, getBleedingProbability, listDailyProbabilities } from './bleedingProbability';

// The start of a period in progress is known, so this margin stands only for its uncertain end.
const ONGOING_PERIOD_MARGIN_DAYS = 1;
const CHART_PADDING_DAYS = 6;

/** `lastBleedingDate` is present only for a period in progress. */
type PlannerPeriod = ExpectedPeriod & { isRoughGuess: boolean; lastBleedingDate?: LocalDate };

export type PlannerAnswer = {
  status: 'yes' | 'possible' | 'unlikely';
  probability: number;
  /** The period that decides `status`. */
  period: PlannerPeriod;
  /** The probability of bleeding on each day around the chosen range and `period`. */
  chart: DateRange & { probabilities: number[] };
};

export type PlannerUnknownReason = 'noForecast' | 'late' | 'beyondHorizon';

export type PlannerResult = PlannerAnswer | { status: 'locked' } | { status: 'unknown'; reason: PlannerUnknownReason };

type PlannerInput = { analysis: CycleAnalysis; range: DateRange; isPremium: boolean; today: LocalDate };

function listOngoingPeriods({ cycles }: CycleAnalysis): PlannerPeriod[] {
  return cycles
    .slice(-1)
    .filter(({ period }) => !period.hasEnded)
    .map(({ startDate, period }) => ({
      startDate,
      endDate: period.expectedEndDate,
      lastBleedingDate: period.lastBleedingDate,
      marginDays: ONGOING_PERIOD_MARGIN_DAYS,
      isRoughGuess: false,
    }));
}

/** 0 when the ranges overlap, and 1 when they are adjacent. */
function getDistanceDays(first: DateRange, second: DateRange): number {
  return Math.max(0, getDaysBetween(first.endDate, second.startDate), getDaysBetween(second.endDate, first.startDate));
}

/** `periods` must not be empty. */
function classifyRange(periods: readonly PlannerPeriod[], range: DateRange): Pick<PlannerAnswer, 'status' | 'period'> {
  const nearestPeriod = periods.reduce((nearest, period) =>
    getDistanceDays(period, range) < getDistanceDays(nearest, range) ? period : nearest,
  );
  if (getDistanceDays(nearestPeriod, range) === 0) {
    return { status: 'yes', period: nearestPeriod };
  }
  const marginPeriod = [nearestPeriod, ...periods].find(
    (period) => getDistanceDays(period, range) <= period.marginDays,
  );
  return marginPeriod ? { status: 'possible', period: marginPeriod } : { status: 'unlikely', period: nearestPeriod };
}

function getChartRange(range: DateRange, period: DateRange, limits: DateRange): DateRange {
  const startDate = addDays(getEarlierDate(range.startDate, period.startDate), -CHART_PADDING_DAYS);
  const endDate = addDays(getLaterDate(range.endDate, period.endDate), CHART_PADDING_DAYS);
  return { startDate: getLaterDate(startDate, limits.startDate), endDate: getEarlierDate(endDate, limits.endDate) };
}

/** Whether a period falls within `range`, which must start on or after `today`. */
export function planDateRange({ analysis, range, isPremium, today }: PlannerInput): PlannerResult {
  const visiblePredictions = getVisiblePredictions(analysis.predictions, isPremium);
  const lastPrediction = visiblePredictions.at(-1);
  if (!lastPrediction) {
    return { status: 'unknown', reason: 'noForecast' };
  }
  if (isPeriodOverdue(analysis.status)) {
    return { status: 'unknown', reason: 'late' };
  }

  const ongoingPeriods = listOngoingPeriods(analysis);
  const { status, period } = classifyRange([...ongoingPeriods, ...visiblePredictions], range);
  const horizonDate = addMonths(today, FORECAST_MONTH_COUNT);
  const lastMarginDate = addDays(lastPrediction.endDate, lastPrediction.marginDays);
  if (status !== 'yes' && range.endDate > getEarlierDate(lastMarginDate, horizonDate)) {
    const isLocked = visiblePredictions.length < analysis.predictions.length && range.startDate <= horizonDate;
    return isLocked ? { status: 'locked' } : { status: 'unknown', reason: 'beyondHorizon' };
  }

  // Locked periods count toward the probability, so that it is the same with and without Premium.
  const periods = [...ongoingPeriods, ...analysis.predictions];
  const chartRange = getChartRange(range, period, { startDate: today, endDate: lastMarginDate });
  const isBleedingToday = ongoingPeriods[0]?.lastBleedingDate === today;
  const probabilities = listDailyProbabilities(periods, chartRange);
  if (isBleedingToday && chartRange.startDate === today) {
    probabilities[0] = 1;
  }
  return {
    status,
    period,
    probability: isBleedingToday && range.startDate === today ? 1 : getBleedingProbability(periods, range),
    chart: { ...chartRange, probabilities },
  };
}
