import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import type { CycleAnnotation } from '@/domain/cycle/cycleAnnotation';
import { POSTPARTUM_PAUSE_DAYS } from '@/domain/cycle/listInterruptions';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { markNotPeriod } from '@/domain/dayLog/editBleeding';

import type { EndedPregnancy, Pregnancy } from './pregnancy';

type CycleCorrections = { dayLogs: DayLog[]; annotation: CycleAnnotation | undefined };

/**
 * The records to save when the ended `pregnancy` is deleted, so that its span and its bleeding still add no cycle to
 * the statistics and predictions still wait for a confirmed period. Its pregnancy tests are removed too.
 */
export function planCycleCorrections(
  history: CycleHistory,
  pregnancy: EndedPregnancy,
  today: LocalDate,
): CycleCorrections {
  const pregnancies = history.pregnancies.map((stored) => (stored.id === pregnancy.id ? pregnancy : stored));
  const { cycles } = analyzeCycles({ ...history, pregnancies }, today);
  const spanningCycle = cycles.findLast(({ startDate }) => startDate <= pregnancy.endDate);
  const lastPeriodDate = spanningCycle?.period.lastBleedingDate;
  const span = {
    startDate: pregnancy.gestationalStartDate,
    endDate: addDays(pregnancy.endDate, pregnancy.hasEndedInBirth ? POSTPARTUM_PAUSE_DAYS : 0),
  };

  function correctDayLog(dayLog: DayLog): DayLog {
    const isPeriodDay = lastPeriodDate !== undefined && dayLog.date <= lastPeriodDate;
    return { ...(isPeriodDay ? dayLog : markNotPeriod(dayLog)), pregnancyTest: undefined };
  }

  if (!spanningCycle) {
    // No cycle can carry `isAwaitingPeriod`, so unconfirmed bleeding up to the first period is corrected as well.
    const endDate = cycles[0] ? addDays(cycles[0].startDate, -1) : today;
    return {
      dayLogs: sliceByDateRange(history.dayLogs, { ...span, endDate }).map(correctDayLog),
      annotation: undefined,
    };
  }
  return {
    dayLogs: sliceByDateRange(history.dayLogs, span).map(correctDayLog),
    annotation: { ...spanningCycle.annotation, inclusion: 'excluded', isReviewSeen: true, isAwaitingPeriod: true },
  };
}

/** The date of a birth whose postpartum pause still applies on `today`, and so must outlive the deletion. */
export function findRecentBirthDate({ hasEndedInBirth, endDate }: Pregnancy, today: LocalDate): LocalDate | undefined {
  return hasEndedInBirth && endDate && today <= addDays(endDate, POSTPARTUM_PAUSE_DAYS) ? endDate : undefined;
}
