import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { findUnloggedPreviousPill, getDoseStatus, getPackDate } from '@/domain/contraception/getDoseStatus';
import type { CycleAnalysis, CycleHistory } from '@/domain/cycle/cycleAnalysis';
import type { Instant } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';
import { addMonths, MONTHS_PER_YEAR } from '@/domain/dates/months';
import { listHealthNotices } from '@/domain/notices/listHealthNotices';
import type { NoticeDismissal } from '@/domain/notices/noticeDismissal';
import { findBleedingAfterMarker } from '@/domain/perimenopause/findBleedingAfterMarker';
import { areWarningSignsRelevant } from '@/domain/pregnancy/warningSigns';

type HomeState = {
  history: CycleHistory;
  analysis: CycleAnalysis;
  dismissals: readonly NoticeDismissal[];
  courseLog: CourseLog | undefined;
  today: LocalDate;
  now: Instant;
  timeZone: string;
};

/** A positive test can be the only record of an early loss. */
function hasPositiveTestWithinYear({ history, today }: HomeState): boolean {
  const range = { startDate: addMonths(today, -MONTHS_PER_YEAR), endDate: today };
  return sliceByDateRange(history.dayLogs, range).some(({ pregnancyTest }) => pregnancyTest === 'positive');
}

function hasOverdueDose({ courseLog, today, now, timeZone }: HomeState): boolean {
  if (!courseLog) {
    return false;
  }
  const status = getDoseStatus(courseLog, now, timeZone);
  const packDate = getPackDate(courseLog, status, today);
  return status.state === 'overdue' || findUnloggedPreviousPill(courseLog, packDate) !== null;
}

/** Whether Home may show an ad. The user's data can only suppress an ad; it never selects one. */
export function isAdAllowed(state: HomeState): boolean {
  const { history, analysis, today } = state;
  const isSuppressed =
    // Covers the two modes with timers and baby buttons, and the year after a birth or a loss.
    areWarningSignsRelevant(history, today) ||
    hasPositiveTestWithinYear(state) ||
    // This mode's Home always ends with advice to ask a doctor about contraception.
    history.profile.mode === 'perimenopause' ||
    // Every pause comes with advice on bleeding or on the chance of pregnancy.
    analysis.status === 'paused' ||
    hasOverdueDose(state) ||
    listHealthNotices(state).length > 0 ||
    findBleedingAfterMarker(history, today) !== null;
  return !isSuppressed;
}
