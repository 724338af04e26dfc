import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { listWithdrawalRanges } from '@/domain/contraception/listWithdrawalRanges';
import { addDays, getDaysBetween, isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import { isMarkedAsPeriodDay } from '@/domain/dayLog/editBleeding';

import type { CycleAnalysis, CycleHistory } from './cycleAnalysis';
import { MINIMUM_GAP_BEFORE_START_DAYS, MINIMUM_START_INTERVAL_DAYS, UNSPLIT_PERIOD_DAYS } from './detectPeriods';
import { isPeriodOverdue } from './isPeriodOverdue';

export type PeriodAction = 'start' | 'startOverdue' | 'confirmStart' | 'continue' | 'logBleeding' | 'edit';

/**
 * What one tap on today's bleeding means. An action starts or continues a period only when `detectPeriods` will agree.
 * Null while bleeding cannot be a period.
 */
export function getPeriodAction(analysis: CycleAnalysis, history: CycleHistory, today: LocalDate): PeriodAction | null {
  const { status, pauseReason, hormonalCourse } = analysis;
  if (pauseReason === 'afterPregnancy') return 'confirmStart';
  if (pauseReason !== null && pauseReason !== 'afterHormones') return null;

  const cycle = analysis.cycles.at(-1);
  const daysSinceStart = cycle ? getDaysBetween(cycle.startDate, today) : Infinity;
  const gapRange = { startDate: addDays(today, -MINIMUM_GAP_BEFORE_START_DAYS), endDate: today };
  const recentBleedingDate = sliceByDateRange(history.dayLogs, gapRange).findLast(isMarkedAsPeriodDay)?.date;
  if (recentBleedingDate === today) return 'edit';
  if (cycle && !cycle.period.hasEnded) {
    return recentBleedingDate || daysSinceStart < UNSPLIT_PERIOD_DAYS ? 'continue' : 'edit';
  }

  const isWithdrawal = listWithdrawalRanges(history.contraceptionCourses).some((range) => isDateInRange(today, range));
  const isTooSoon = recentBleedingDate !== undefined || daysSinceStart < MINIMUM_START_INTERVAL_DAYS;
  if (hormonalCourse || isWithdrawal || isTooSoon) return 'logBleeding';
  return isPeriodOverdue(status) ? 'startOverdue' : 'start';
}
