import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { addDays, type DateRange, getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import { addMonths } from '@/domain/dates/months';
import { findOngoingPregnancy } from '@/domain/pregnancy/pregnancy';
import type { Mode } from '@/domain/profile/profile';

/** The optional sections that follow the summary page, in print order. */
export const REPORT_SECTIONS = [
  'cycles',
  'symptoms',
  'medication',
  'temperatures',
  'kickCounts',
  'growth',
  'hotFlashes',
  'pastPregnancies',
  'intercourse',
  'notes',
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

export type ReportOptions = { range: DateRange; sections: readonly ReportSection[] };

const MODE_SECTIONS: Record<Mode, ReportSection[]> = {
  cycle: [],
  conceive: ['temperatures'],
  pregnancy: ['kickCounts'],
  postpartum: ['growth'],
  perimenopause: ['hotFlashes'],
};

/** Past pregnancies, intercourse and notes are never a default. */
export function getDefaultSections(mode: Mode): ReportSection[] {
  return ['cycles', 'symptoms', 'medication', ...MODE_SECTIONS[mode]];
}

export function getRecentRange(monthCount: number, today: LocalDate): DateRange {
  return { startDate: addDays(addMonths(today, -monthCount), 1), endDate: today };
}

export function getWholeRange({ dayLogs, babies, pregnancies }: CycleHistory, today: LocalDate): DateRange {
  const startDates = [dayLogs[0]?.date, babies[0]?.birthDate, findOngoingPregnancy(pregnancies)?.gestationalStartDate];
  return { startDate: startDates.filter((date) => date !== undefined).reduce(getEarlierDate, today), endDate: today };
}
