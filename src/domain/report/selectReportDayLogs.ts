import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { type Interruption, listInterruptions } from '@/domain/cycle/listInterruptions';
import { isDateInRange } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { hasPregnancyEnded, type Pregnancy } from '@/domain/pregnancy/pregnancy';

import type { ReportOptions } from './reportOptions';

/**
 * The day logs in `range`, without those that could disclose an omitted pregnancy. For a hidden pregnancy that
 * includes its postpartum pause.
 */
export function selectReportDayLogs(history: CycleHistory, { range, sections }: ReportOptions): DayLog[] {
  function listSpans(pregnancies: Pregnancy[]): Interruption[] {
    const profile = { ...history.profile, reportedBirthDate: undefined };
    return listInterruptions({ ...history, profile, pregnancies, babies: [], contraceptionCourses: [] }, range.endDate);
  }

  const unselectedPregnancies = sections.includes('pastPregnancies')
    ? []
    : history.pregnancies.filter(hasPregnancyEnded);
  const omittedSpans = [
    ...listSpans(history.pregnancies.filter(({ isHidden }) => isHidden)),
    ...listSpans(unselectedPregnancies).filter(({ type }) => type === 'pregnancy'),
  ];
  return sliceByDateRange(history.dayLogs, range).filter(
    ({ date }) => !omittedSpans.some((span) => isDateInRange(date, span)),
  );
}
