import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isCompletedCycle, isEligibleCycle, isInterruptedCycle } from '@/domain/cycle/cyclePredicates';
import { getCycleDay } from '@/domain/cycle/getCycleDay';
import { RECENT_CYCLE_COUNT } from '@/domain/cycle/lengthStatistics';
import type { LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import {
  getRangePosition,
  SEVERE_PAIN,
  TYPICAL_CYCLE_LENGTH,
  TYPICAL_PERIOD_LENGTH,
} from '@/domain/insights/typicalRanges';
import { listIntermenstrualDates } from '@/domain/notices/listIntermenstrualDates';
import { observeCompletedCycleOvulation } from '@/domain/ovulation/observeOvulation';
import type { Ovulation } from '@/domain/ovulation/ovulation';

const NOTABLE_HEAVY_DAY_COUNT = 3;

export type NotablePoint =
  | { type: 'shortCycle' | 'longCycle' | 'longPeriod' }
  | { type: 'shortestRecentCycle' | 'longestRecentCycle' }
  | { type: 'heavyFlow' | 'severePain' | 'intermenstrualBleeding'; dayCount: number }
  | { type: 'ovulation'; cycleDay: number; evidence: Ovulation['evidence'] };

type NotableInput = { cycle: Cycle; cycles: readonly Cycle[]; cycleDayLogs: readonly DayLog[]; today: LocalDate };

function findLengthPoint({ cycle, cycles }: NotableInput): NotablePoint | null {
  if (!isCompletedCycle(cycle) || isInterruptedCycle(cycle)) return null;
  const position = getRangePosition(cycle.lengthDays, TYPICAL_CYCLE_LENGTH);
  if (position !== 'within') return { type: position === 'below' ? 'shortCycle' : 'longCycle' };

  const priorLengths = cycles
    .filter(isEligibleCycle)
    .filter(({ startDate }) => startDate < cycle.startDate)
    .slice(-RECENT_CYCLE_COUNT)
    .map(({ lengthDays }) => lengthDays);
  if (priorLengths.length < RECENT_CYCLE_COUNT) return null;
  if (cycle.lengthDays < Math.min(...priorLengths)) return { type: 'shortestRecentCycle' };
  return cycle.lengthDays > Math.max(...priorLengths) ? { type: 'longestRecentCycle' } : null;
}

/** `cycle.ovulation` is observed only for the last 12 cycles, and a review can be of any cycle. */
function findOvulationPoint({ cycle, cycleDayLogs }: NotableInput): NotablePoint | null {
  const ovulation = cycle.endDate === null ? cycle.ovulation : observeCompletedCycleOvulation(cycleDayLogs);
  if (!ovulation || ovulation.evidence === 'calendar' || isInterruptedCycle(cycle)) {
    return null;
  }
  const cycleDay = getCycleDay(cycle.startDate, ovulation.date);
  return { type: 'ovulation', cycleDay, evidence: ovulation.evidence };
}

export function listNotablePoints(input: NotableInput): NotablePoint[] {
  const { cycle, cycleDayLogs, today } = input;
  const heavyDayCount = cycleDayLogs.filter(({ flow }) => flow === 'heavy').length;
  const painDayCount = cycleDayLogs.filter(({ pain = 0 }) => pain >= SEVERE_PAIN).length;
  const bleedingDayCount = listIntermenstrualDates(cycle, cycleDayLogs, today).length;
  const points: (NotablePoint | null)[] = [
    findLengthPoint(input),
    (cycle.period.lengthDays ?? 0) > TYPICAL_PERIOD_LENGTH.maximum ? { type: 'longPeriod' } : null,
    heavyDayCount >= NOTABLE_HEAVY_DAY_COUNT ? { type: 'heavyFlow', dayCount: heavyDayCount } : null,
    painDayCount > 0 ? { type: 'severePain', dayCount: painDayCount } : null,
    bleedingDayCount > 0 ? { type: 'intermenstrualBleeding', dayCount: bleedingDayCount } : null,
    findOvulationPoint(input),
  ];
  return points.filter((point) => point !== null);
}
