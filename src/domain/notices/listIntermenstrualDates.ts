import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { addDays, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { hasBleedingOrSpotting, type DayLog } from '@/domain/dayLog/dayLog';

// Two flow days belong to one run when at most 2 days lie between them.
const MAXIMUM_RUN_INTERVAL_DAYS = 3;

/** Removes the leading `dates` that form a run with `anchorDate`. `dates` are ordered by distance from it. */
function dropAdjoiningDates(dates: readonly LocalDate[], anchorDate: LocalDate): LocalDate[] {
  const separateIndex = dates.findIndex(
    (date, index) => Math.abs(getDaysBetween(dates[index - 1] ?? anchorDate, date)) > MAXIMUM_RUN_INTERVAL_DAYS,
  );
  return separateIndex === -1 ? [] : dates.slice(separateIndex);
}

/**
 * The days of `cycle` with spotting or bleeding that adjoins neither its period nor the next one, in
 * ascending order. In the current cycle, the next period could start on the day after `today`.
 */
export function listIntermenstrualDates(cycle: Cycle, dayLogs: readonly DayLog[], today: LocalDate): LocalDate[] {
  const periodEndDate = cycle.period.expectedEndDate;
  const endDate = cycle.endDate ?? today;
  const flowDates = sliceByDateRange(dayLogs, { startDate: addDays(periodEndDate, 1), endDate })
    .filter(hasBleedingOrSpotting)
    .map(({ date }) => date);
  const descendingDates = dropAdjoiningDates(flowDates, periodEndDate).reverse();
  return dropAdjoiningDates(descendingDates, addDays(endDate, 1)).reverse();
}
