import { detectPeriods } from '@/domain/cycle/detectPeriods';
import type { DateRange, LocalDate } from '@/domain/dates/localDate';
import { hasBleedingOrSpotting, type DayLog } from '@/domain/dayLog/dayLog';
import { profileSchema } from '@/domain/profile/profile';

import type { TransferredRecords } from './importedHistory';

const CATEGORY_PREDICATES = {
  flow: hasBleedingOrSpotting,
  symptoms: ({ symptoms }) => symptoms !== undefined,
  mood: ({ mood }) => mood !== undefined,
  energy: ({ energy }) => energy !== undefined,
  medication: ({ medicationName }) => medicationName !== undefined,
  temperature: ({ temperatureMillicelsius }) => temperatureMillicelsius !== undefined,
  mucus: ({ mucus }) => mucus !== undefined,
  tests: ({ ovulationTest, pregnancyTest }) => ovulationTest !== undefined || pregnancyTest !== undefined,
  intercourse: ({ hadIntercourse }) => hadIntercourse === true,
  notes: ({ note }) => note !== undefined,
} satisfies Record<string, (dayLog: DayLog) => boolean>;

export type LogCategory = keyof typeof CATEGORY_PREDICATES;

export type RecordSummary = {
  dateRange: DateRange;
  /** Oldest first. */
  periods: DateRange[];
  /** Only the categories that occur. */
  categories: { category: LogCategory; dayCount: number }[];
  excludedCycleCount: number;
};

/** Describes `records` alone, whatever else is stored. Without day logs, `dateRange` is `today`. */
export function summarizeRecords(records: TransferredRecords, today: LocalDate): RecordSummary {
  const { dayLogs, cycleAnnotations } = records;
  const history = {
    ...records,
    profile: profileSchema.parse({}),
    contraceptionCourses: [],
    pregnancies: [],
    babies: [],
  };
  const { periods } = detectPeriods(history, [], today);
  return {
    dateRange: { startDate: dayLogs[0]?.date ?? today, endDate: dayLogs.at(-1)?.date ?? today },
    periods: periods.map(({ startDate, lastBleedingDate }) => ({ startDate, endDate: lastBleedingDate })),
    categories: (Object.keys(CATEGORY_PREDICATES) as LogCategory[])
      .map((category) => ({ category, dayCount: dayLogs.filter(CATEGORY_PREDICATES[category]).length }))
      .filter(({ dayCount }) => dayCount > 0),
    excludedCycleCount: cycleAnnotations.filter(({ inclusion }) => inclusion === 'excluded').length,
  };
}
