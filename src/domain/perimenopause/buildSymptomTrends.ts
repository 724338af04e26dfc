import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { countOccurrences, type Occurrence } from '@/domain/collections/countOccurrences';
import { addDays, type DateRange, listDates, type LocalDate } from '@/domain/dates/localDate';
import { addMonths, getMonthRange, getMonthStart, MONTHS_PER_YEAR } from '@/domain/dates/months';
import type { DayLog, Mood } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';
import { findMean } from '@/domain/statistics/descriptiveStatistics';

const FOUR_WEEKS_DAYS = 28;
const PLEASANT_MOODS: readonly Mood[] = ['happy', 'calm'];

export type TrendSpan = 'fourWeeks' | 'twelveMonths';

/** Each mean is over the days on which the value was logged, and is null when there are none. */
type TrendSummary = {
  meanHotFlashCount: number | null;
  meanSleepQuality: number | null;
  /** The fraction of logged moods that were calm or happy. */
  pleasantMoodFraction: number | null;
};

export type TrendMeasure = keyof TrendSummary;

type TrendBucket = TrendSummary & { startDate: LocalDate };

export type SymptomTrends = TrendSummary & {
  span: TrendSpan;
  startDate: LocalDate;
  /** One per day of four weeks, or one per calendar month of twelve. */
  buckets: TrendBucket[];
  moods: Occurrence<Mood>[];
  symptoms: Occurrence<Symptom>[];
  hormoneTherapyDayCount: number;
};

function getTrendSummary(dayLogs: readonly DayLog[]): TrendSummary {
  const moods = dayLogs.flatMap(({ mood }) => mood ?? []);
  return {
    meanHotFlashCount: findMean(dayLogs.flatMap(({ hotFlashCount }) => hotFlashCount ?? [])),
    meanSleepQuality: findMean(dayLogs.flatMap(({ sleepQuality }) => sleepQuality ?? [])),
    pleasantMoodFraction: findMean(moods.map((mood) => (PLEASANT_MOODS.includes(mood) ? 1 : 0))),
  };
}

function listBucketRanges(span: TrendSpan, range: DateRange): DateRange[] {
  return span === 'fourWeeks'
    ? listDates(range).map((date) => ({ startDate: date, endDate: date }))
    : Array.from({ length: MONTHS_PER_YEAR }, (_, index) => getMonthRange(addMonths(range.startDate, index)));
}

export function buildSymptomTrends(allDayLogs: readonly DayLog[], span: TrendSpan, today: LocalDate): SymptomTrends {
  const startDate =
    span === 'fourWeeks' ? addDays(today, 1 - FOUR_WEEKS_DAYS) : getMonthStart(addMonths(today, 1 - MONTHS_PER_YEAR));
  const range = { startDate, endDate: today };
  const dayLogs = sliceByDateRange(allDayLogs, range);
  return {
    ...getTrendSummary(dayLogs),
    span,
    startDate,
    buckets: listBucketRanges(span, range).map((bucketRange) => ({
      startDate: bucketRange.startDate,
      ...getTrendSummary(sliceByDateRange(dayLogs, bucketRange)),
    })),
    moods: countOccurrences(dayLogs.flatMap(({ mood }) => mood ?? [])),
    symptoms: countOccurrences(dayLogs.flatMap(({ symptoms }) => symptoms ?? [])),
    hormoneTherapyDayCount: dayLogs.filter(({ tookHormoneTherapy }) => tookHormoneTherapy).length,
  };
}
