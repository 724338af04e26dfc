import { countOccurrences } from '@/domain/collections/countOccurrences';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { findMean, getMedian } from '@/domain/statistics/descriptiveStatistics';

import type { CycleDays } from './cycleDays';
import type { Subject } from './subjects';

const END_ALIGNED_DAY_COUNT = 7;
const MAXIMUM_ROW_COUNT = 5;

/** `shares` holds, for each cycle day, the share of cycles in which `subject` was logged on it. */
export type FrequencyRow = { subject: Subject; shares: number[] };

/** A mean is null for a cycle day on which no level was logged. */
type CycleDaySummary = {
  dayCount: number;
  symptomRows: FrequencyRow[];
  moodRows: FrequencyRow[];
  meanPain: (number | null)[];
  meanEnergy: (number | null)[];
};

/**
 * The logs of each of `dayCount` days. The last 7 are counted back from the next period, so that premenstrual days line
 * up. A longer cycle loses its surplus days before that week, and a shorter one leaves a gap there.
 */
function alignCycles(cycles: readonly CycleDays[], dayCount: number): DayLog[][] {
  return Array.from({ length: dayCount }, (_, index) => {
    const daysUntilPeriod = dayCount - index;
    return cycles.flatMap((days) => {
      if (daysUntilPeriod <= END_ALIGNED_DAY_COUNT) {
        return days.at(-daysUntilPeriod) ?? [];
      }
      return index < days.length - END_ALIGNED_DAY_COUNT ? (days[index] ?? []) : [];
    });
  });
}

function buildFrequencyRows(subjectsByDay: readonly Subject[][], cycleCount: number): FrequencyRow[] {
  return countOccurrences(subjectsByDay.flat())
    .slice(0, MAXIMUM_ROW_COUNT)
    .map(({ value: subject }) => ({
      subject,
      shares: subjectsByDay.map((subjects) => subjects.filter((other) => other === subject).length / cycleCount),
    }));
}

function getMeanLevel(dayLogs: readonly DayLog[], field: 'pain' | 'energy'): number | null {
  return findMean(dayLogs.flatMap((dayLog) => dayLog[field] ?? []));
}

/** Overlays `cycles`, which must not be empty, on one cycle of their median length. */
export function summarizeByCycleDay(cycles: readonly CycleDays[]): CycleDaySummary {
  const dayCount = Math.round(getMedian(cycles.map((days) => days.length)));
  const dayLogsByDay = alignCycles(cycles, dayCount);
  const symptomsByDay = dayLogsByDay.map((dayLogs) => dayLogs.flatMap(({ symptoms }) => symptoms ?? []));
  const moodsByDay = dayLogsByDay.map((dayLogs) => dayLogs.flatMap(({ mood }) => mood ?? []));
  return {
    dayCount,
    symptomRows: buildFrequencyRows(symptomsByDay, cycles.length),
    moodRows: buildFrequencyRows(moodsByDay, cycles.length),
    meanPain: dayLogsByDay.map((dayLogs) => getMeanLevel(dayLogs, 'pain')),
    meanEnergy: dayLogsByDay.map((dayLogs) => getMeanLevel(dayLogs, 'energy')),
  };
}
