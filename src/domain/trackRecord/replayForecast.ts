import {
  getLengthStatistics,
  getMarginDays,
  getMinimumMarginDays,
  getStartOffsetDays,
} from '@/domain/cycle/lengthStatistics';
import { type NaturalCycle, selectEligibleLengths } from '@/domain/cycle/selectEligibleLengths';
import { getMean, getSum } from '@/domain/statistics/descriptiveStatistics';

/** `errorDays` is positive when the period started after the predicted date. */
export type ForecastOutcome = { errorDays: number; marginDays: number };

export type ForecastScore = {
  forecastCount: number;
  insideMarginCount: number;
  meanErrorDays: number;
  meanMarginDays: number;
};

/** Predicts the period that ends the last of `laterCycles`, from `priorCycles` alone. Both are oldest first. */
export function replayForecast(
  priorCycles: readonly NaturalCycle[],
  laterCycles: readonly NaturalCycle[],
  defaultLengthDays: number,
): ForecastOutcome & { minimumMarginDays: number } {
  const { eligibleLengths } = selectEligibleLengths(priorCycles, defaultLengthDays);
  const statistics = getLengthStatistics(eligibleLengths, defaultLengthDays);
  const periodNumber = laterCycles.length;
  return {
    errorDays: getSum(laterCycles.map((cycle) => cycle.lengthDays)) - getStartOffsetDays(statistics, periodNumber),
    marginDays: getMarginDays(statistics, periodNumber),
    minimumMarginDays: getMinimumMarginDays(statistics, periodNumber),
  };
}

export function isInsideMargin({ errorDays, marginDays }: ForecastOutcome): boolean {
  return Math.abs(errorDays) <= marginDays;
}

/** Null when `outcomes` is empty. `meanErrorDays` is the mean absolute error. */
export function scoreForecasts(outcomes: readonly ForecastOutcome[]): ForecastScore | null {
  if (outcomes.length === 0) {
    return null;
  }
  return {
    forecastCount: outcomes.length,
    insideMarginCount: outcomes.filter(isInsideMargin).length,
    meanErrorDays: getMean(outcomes.map(({ errorDays }) => Math.abs(errorDays))),
    meanMarginDays: getMean(outcomes.map(({ marginDays }) => marginDays)),
  };
}
