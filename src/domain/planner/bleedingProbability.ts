import { type DateRange, toEpochDay } from '@/domain/dates/localDate';
import { getSum } from '@/domain/statistics/descriptiveStatistics';

// Odds of 9 to 1 at each end of the margin leave 8 in 10 starts inside it.
const MARGIN_ODDS = 9;

export type ExpectedPeriod = DateRange & { marginDays: number };

/** The logistic probability that a period starts at most `offsetDays` after its predicted date. */
function getCumulativeProbability(offsetDays: number, marginDays: number): number {
  return 1 / (1 + MARGIN_ODDS ** (-offsetDays / marginDays));
}

/** The probability that any of `periods` has a bleeding day within `range`. */
export function getBleedingProbability(periods: readonly ExpectedPeriod[], range: DateRange): number {
  return createProbabilityFunction(periods)(toEpochDay(range.startDate), toEpochDay(range.endDate));
}

/** The probability of bleeding on each day of `range`. */
export function listDailyProbabilities(periods: readonly ExpectedPeriod[], range: DateRange): number[] {
  const getProbability = createProbabilityFunction(periods);
  const firstDay = toEpochDay(range.startDate);
  const dayCount = toEpochDay(range.endDate) - firstDay + 1;
  return Array.from({ length: dayCount }, (_, index) => getProbability(firstDay + index, firstDay + index));
}

/** Parses the dates of `periods` once. The result takes inclusive epoch days. */
function createProbabilityFunction(periods: readonly ExpectedPeriod[]): (firstDay: number, lastDay: number) => number {
  const epochPeriods = periods.map(({ startDate, endDate, marginDays }) => ({
    startDay: toEpochDay(startDate),
    endDay: toEpochDay(endDate),
    marginDays,
  }));
  return (firstDay, lastDay) => {
    const probabilities = epochPeriods.map(
      ({ startDay, endDay, marginDays }) =>
        getCumulativeProbability(lastDay - startDay + 0.5, marginDays) -
        getCumulativeProbability(firstDay - endDay - 0.5, marginDays),
    );
    return Math.min(1, getSum(probabilities));
  };
}
