import type { LocalDate } from '@/domain/dates/localDate';

import type { CycleAnalysis } from './cycleAnalysis';
import { MINIMUM_START_INTERVAL_DAYS } from './detectPeriods';
import { isPeriodOverdue } from './isPeriodOverdue';

export type PeriodAction = 'start' | 'startOverdue' | 'confirmStart' | 'continue' | 'logBleeding' | 'edit';

/** What one tap on today's bleeding means. Null while bleeding cannot be a period. */
export function getPeriodAction(analysis: CycleAnalysis, today: LocalDate): PeriodAction | null {
  const { status, pauseReason, cycleDay, hormonalCourse } = analysis;
  const period = analysis.cycles.at(-1)?.period;
  if (pauseReason === 'afterPregnancy') return 'confirmStart';
  if (pauseReason !== null && pauseReason !== 'afterHormones') return null;
  if (period && !period.hasEnded) return period.lastBleedingDate === today ? 'edit' : 'continue';
  if (hormonalCourse || (cycleDay !== null && cycleDay <= MINIMUM_START_INTERVAL_DAYS)) return 'logBleeding';
  return isPeriodOverdue(status) ? 'startOverdue' : 'start';
}
