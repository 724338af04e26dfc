import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { findUnloggedPreviousPill, getDoseStatus, getPackDate } from '@/domain/contraception/getDoseStatus';
import type { CycleAnalysis, CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { listBirthDates } from '@/domain/cycle/listInterruptions';
import type { Instant } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';
import { addMonths, MONTHS_PER_YEAR } from '@/domain/dates/months';
import { listHealthNotices } from '@/domain/notices/listHealthNotices';
import type { NoticeDismissal } from '@/domain/notices/noticeDismissal';
import { findBleedingAfterMarker } from '@/domain/perimenopause/findBleedingAfterMarker';

type HomeState = {
  history: CycleHistory;
  analysis: CycleAnalysis;
  dismissals: readonly NoticeDismissal[];
  courseLog: CourseLog | undefined;
  today: LocalDate;
  now: Instant;
  timeZone: string;
};

/** Covers the time after a loss, hidden or not, and the year in which Home links to the warning signs. */
function isWithinYearOfPregnancy({ history, today }: HomeState): boolean {
  const earliestDate = addMonths(today, -MONTHS_PER_YEAR);
  const endDates = [...history.pregnancies.map(({ endDate }) => endDate ?? today), ...listBirthDates(history)];
  // A positive test can be the only record of an early loss.
  const hasPositiveTest = sliceByDateRange(history.dayLogs, { startDate: earliestDate, endDate: today }).some(
    ({ pregnancyTest }) => pregnancyTest === 'positive',
  );
  return hasPositiveTest || endDates.some((endDate) => endDate >= earliestDate);
}

function hasOverdueDose({ courseLog, today, now, timeZone }: HomeState): boolean {
  if (!courseLog) {
    return false;
  }
  const status = getDoseStatus(courseLog, now, timeZone);
  return (
    status.state === 'overdue' || findUnloggedPreviousPill(courseLog, getPackDate(courseLog, status, today)) !== null
  );
}

function hasSafetyMessage(state: HomeState): boolean {
  // Every pause comes with advice on bleeding or on the chance of pregnancy.
  return (
    state.analysis.status === 'paused' ||
    hasOverdueDose(state) ||
    listHealthNotices(state).length > 0 ||
    findBleedingAfterMarker(state.history, state.today) !== null
  );
}

/** Whether Home may show an ad. The user's data can only suppress an ad; it never selects one. */
export function isAdAllowed(state: HomeState): boolean {
  const { mode } = state.history.profile;
  // The Home of these modes holds the timers, the baby buttons and urgent advice.
  if (mode === 'pregnancy' || mode === 'postpartum') {
    return false;
  }
  return !isWithinYearOfPregnancy(state) && !hasSafetyMessage(state);
}
