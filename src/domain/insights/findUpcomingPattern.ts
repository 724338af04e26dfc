import type { CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { addDays, areRangesOverlapping, type DateRange, type LocalDate } from '@/domain/dates/localDate';

import type { Pattern } from './findPatterns';

const LEAD_DAYS = 2;

type UpcomingPattern = { pattern: Pattern; range: DateRange };

/** The first of `patterns` whose days include today or begin within 2 days. A late period or a rough guess dates none. */
export function findUpcomingPattern(
  patterns: readonly Pattern[],
  { status, cycles, predictions }: CycleAnalysis,
  today: LocalDate,
): UpcomingPattern | undefined {
  if (status !== 'current' && status !== 'due') {
    return undefined;
  }
  const periods = [...cycles.slice(-1), ...predictions.slice(0, 1).filter(({ isRoughGuess }) => !isRoughGuess)];
  const leadRange = { startDate: today, endDate: addDays(today, LEAD_DAYS) };
  return patterns
    .flatMap((pattern) =>
      periods.map(({ startDate }) => ({
        pattern,
        range: {
          startDate: addDays(startDate, pattern.window.firstOffset),
          endDate: addDays(startDate, pattern.window.lastOffset),
        },
      })),
    )
    .find(({ range }) => areRangesOverlapping(range, leadRange));
}
