import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { addDays, getRangeEndingOn, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { getMean } from '@/domain/statistics/descriptiveStatistics';

const WINDOW_DAYS = 14;
const MINIMUM_LOGGED_DAY_COUNT = 5;
const MINIMUM_RELATIVE_CHANGE = 0.25;
const MINIMUM_DAILY_CHANGE = 1;

type HotFlashTrend = 'decreasing' | 'stable' | 'increasing';

function findWindowMean(dayLogs: readonly DayLog[], endDate: LocalDate): number | null {
  const range = getRangeEndingOn(endDate, WINDOW_DAYS);
  const counts = sliceByDateRange(dayLogs, range).flatMap(({ hotFlashCount }) => hotFlashCount ?? []);
  return counts.length >= MINIMUM_LOGGED_DAY_COUNT ? getMean(counts) : null;
}

/** Compares the last 14 days with the 14 before. `today` is left out, because its count is incomplete. */
export function findHotFlashTrend(dayLogs: readonly DayLog[], today: LocalDate): HotFlashTrend | null {
  const recentMean = findWindowMean(dayLogs, addDays(today, -1));
  const earlierMean = findWindowMean(dayLogs, addDays(today, -1 - WINDOW_DAYS));
  if (recentMean === null || earlierMean === null) {
    return null;
  }
  if (Math.abs(recentMean - earlierMean) < Math.max(MINIMUM_DAILY_CHANGE, earlierMean * MINIMUM_RELATIVE_CHANGE)) {
    return 'stable';
  }
  return recentMean < earlierMean ? 'decreasing' : 'increasing';
}
