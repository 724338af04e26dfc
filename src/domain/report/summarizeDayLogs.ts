import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { countOccurrences, type Occurrence } from '@/domain/collections/countOccurrences';
import type { LocalDate } from '@/domain/dates/localDate';
import { getMonthRange, getMonthStart } from '@/domain/dates/months';
import { countMedications } from '@/domain/dayLog/countMedications';
import type { DayLog, Mood } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';
import { getMean } from '@/domain/statistics/descriptiveStatistics';

// These disclose sexual activity, so they belong to the section that is off by default.
const SEXUAL_SYMPTOMS: readonly Symptom[] = ['painfulSex', 'lowLibido'];

type HotFlashMonth = {
  startDate: LocalDate;
  /** The days with a logged count, 0 included. */
  countedDayCount: number;
  meanCount: number;
  maximumCount: number;
  hormoneTherapyDayCount: number;
};

type WorstPain = { pain: number; date: LocalDate };

export type DayLogSummary = {
  loggedDayCount: number;
  worstPain: WorstPain | null;
  symptoms: Occurrence<Symptom>[];
  sexualSymptoms: Occurrence<Symptom>[];
  moods: Occurrence<Mood>[];
  medications: Occurrence<string>[];
  hotFlashMonths: HotFlashMonth[];
  intercourseDates: LocalDate[];
  notes: { date: LocalDate; note: string }[];
};

/** The latest day with the highest pain. Null when no day has a pain score. */
export function findWorstPain(dayLogs: readonly DayLog[]): WorstPain | null {
  return dayLogs.reduce<WorstPain | null>(
    (worst, { pain, date }) => (pain !== undefined && pain >= (worst?.pain ?? 0) ? { pain, date } : worst),
    null,
  );
}

function listHotFlashMonths(dayLogs: readonly DayLog[]): HotFlashMonth[] {
  const countedLogs = dayLogs.filter(({ hotFlashCount }) => hotFlashCount !== undefined);
  return [...new Set(countedLogs.map(({ date }) => getMonthStart(date)))].map((startDate) => {
    const monthLogs = sliceByDateRange(dayLogs, getMonthRange(startDate));
    const counts = monthLogs.flatMap(({ hotFlashCount }) => hotFlashCount ?? []);
    return {
      startDate,
      countedDayCount: counts.length,
      meanCount: getMean(counts),
      maximumCount: Math.max(...counts),
      hormoneTherapyDayCount: monthLogs.filter(({ tookHormoneTherapy }) => tookHormoneTherapy).length,
    };
  });
}

export function summarizeDayLogs(dayLogs: readonly DayLog[]): DayLogSummary {
  const symptoms = countOccurrences(dayLogs.flatMap((dayLog) => dayLog.symptoms ?? []));
  return {
    loggedDayCount: dayLogs.length,
    worstPain: findWorstPain(dayLogs),
    symptoms: symptoms.filter(({ value }) => !SEXUAL_SYMPTOMS.includes(value)),
    sexualSymptoms: symptoms.filter(({ value }) => SEXUAL_SYMPTOMS.includes(value)),
    moods: countOccurrences(dayLogs.flatMap(({ mood }) => mood ?? [])),
    medications: countMedications(dayLogs),
    hotFlashMonths: listHotFlashMonths(dayLogs),
    intercourseDates: dayLogs.filter(({ hadIntercourse }) => hadIntercourse).map(({ date }) => date),
    notes: dayLogs.flatMap(({ date, note }) => (note === undefined ? [] : { date, note })),
  };
}
