import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { getRangeEndingOn, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

const WINDOW_DAYS = 14;
const MINIMUM_LOW_MOOD_DAY_COUNT = 5;

/** Decides when to suggest support. The threshold is a product choice, not a screening instrument. */
export function hasPersistentLowMood(dayLogs: readonly DayLog[], today: LocalDate): boolean {
  const recentLogs = sliceByDateRange(dayLogs, getRangeEndingOn(today, WINDOW_DAYS));
  return recentLogs.filter(({ mood }) => mood === 'sad' || mood === 'anxious').length >= MINIMUM_LOW_MOOD_DAY_COUNT;
}
