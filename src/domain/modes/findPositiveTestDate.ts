import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { listBirthDates } from '@/domain/cycle/listInterruptions';
import { addDays, getLaterDate, type LocalDate } from '@/domain/dates/localDate';
import { findOngoingPregnancy } from '@/domain/pregnancy/pregnancy';

/** The id of the notice dismissal that covers every run of positive tests that began on or before its `date`. */
export const POSITIVE_TEST_NOTICE_ID = 'positiveTest';

const MAXIMUM_TEST_AGE_DAYS = 266;
// A test can stay positive for weeks after a birth or a loss.
const RESIDUAL_POSITIVE_DAYS = 42;

type PositiveTestInput = {
  history: CycleHistory;
  lastPeriodStartDate: LocalDate | undefined;
  dismissalDate: LocalDate | undefined;
  today: LocalDate;
};

/** The first date on which a positive test can indicate a new, ongoing pregnancy. */
function getEarliestTestDate({ history, lastPeriodStartDate, today }: PositiveTestInput): LocalDate {
  const pregnancyEndDates = [
    ...history.pregnancies.flatMap(({ endDate }) => endDate ?? []),
    ...listBirthDates(history),
  ];
  return [
    addDays(today, -MAXIMUM_TEST_AGE_DAYS),
    ...(lastPeriodStartDate ? [lastPeriodStartDate] : []),
    ...pregnancyEndDates.map((endDate) => addDays(endDate, RESIDUAL_POSITIVE_DAYS + 1)),
  ].reduce(getLaterDate);
}

/** The date of the positive pregnancy test for which pregnancy mode is offered, or null when there is no offer. */
export function findPositiveTestDate(input: PositiveTestInput): LocalDate | null {
  const { history, dismissalDate, today } = input;
  if (history.profile.mode === 'pregnancy' || findOngoingPregnancy(history.pregnancies)) {
    return null;
  }
  const dayLogs = sliceByDateRange(history.dayLogs, { startDate: getEarliestTestDate(input), endDate: today });
  const lastNegativeIndex = dayLogs.findLastIndex(({ pregnancyTest }) => pregnancyTest === 'negative');
  const firstPositive = dayLogs.slice(lastNegativeIndex + 1).find(({ pregnancyTest }) => pregnancyTest === 'positive');
  if (!firstPositive || (dismissalDate !== undefined && firstPositive.date <= dismissalDate)) {
    return null;
  }
  return firstPositive.date;
}
