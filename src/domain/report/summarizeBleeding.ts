import type { Cycle, CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { isPregnancyCycle } from '@/domain/cycle/cyclePredicates';
import { type BleedingContext, getBleedingContext } from '@/domain/cycle/getBleedingContext';
import { listInterruptions } from '@/domain/cycle/listInterruptions';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/dates/localDate';
import { hasBleedingOrSpotting, isBleedingFlow, type DayLog } from '@/domain/dayLog/dayLog';
import { listIntermenstrualDates } from '@/domain/notices/listIntermenstrualDates';

export type BleedingCounts = {
  bleedingDayCount: number;
  /** The bleeding days with a logged amount, which is the denominator of `heavyDayCount`. */
  ratedDayCount: number;
  heavyDayCount: number;
};

/** The dates of spotting or bleeding outside a period, by circumstance. */
export type NonMenstrualBleeding = Record<BleedingContext | 'betweenPeriods', LocalDate[]>;

export function countBleedingDays(dayLogs: readonly DayLog[]): BleedingCounts {
  const bleedingLogs = dayLogs.filter(({ flow }) => isBleedingFlow(flow));
  return {
    bleedingDayCount: bleedingLogs.length,
    ratedDayCount: bleedingLogs.filter(({ flow }) => flow !== 'unspecified').length,
    heavyDayCount: bleedingLogs.filter(({ flow }) => flow === 'heavy').length,
  };
}

export function listNonMenstrualBleeding(
  dayLogs: readonly DayLog[],
  { history, cycles, today }: { history: CycleHistory; cycles: readonly Cycle[]; today: LocalDate },
): NonMenstrualBleeding {
  const interruptions = listInterruptions(history, today);
  // With `today` as the end, the last days' spotting would be omitted as the possible start of the next period.
  const currentCycleEndDate = addDays(today, DAYS_PER_WEEK);
  const elapsedDayLogs = history.dayLogs.filter(({ date }) => date <= today);
  const intermenstrualDates = new Set(
    cycles.flatMap((cycle) =>
      isPregnancyCycle(cycle) ? [] : listIntermenstrualDates(cycle, elapsedDayLogs, currentCycleEndDate),
    ),
  );
  const bleeding: NonMenstrualBleeding = { betweenPeriods: [], pregnancy: [], postpartum: [], afterMenopause: [] };
  for (const { date } of dayLogs.filter(hasBleedingOrSpotting)) {
    const context = getBleedingContext(date, history.profile, interruptions);
    if (context || intermenstrualDates.has(date)) {
      bleeding[context ?? 'betweenPeriods'].push(date);
    }
  }
  return bleeding;
}
