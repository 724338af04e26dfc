import type { Cycle, CycleAnalysis, Prediction } from '@/domain/cycle/cycleAnalysis';
import { type DateRange, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { getFertileWindow, type Ovulation } from '@/domain/ovulation/ovulation';

import { getBestDays } from './bestDays';

type FertilityStage =
  | { type: 'beforeWindow'; daysUntilWindow: number }
  | { type: 'beforeBestDays'; daysUntilBestDays: number }
  | { type: 'bestDay'; isOvulationDay: boolean }
  | { type: 'pastOvulation'; daysPastOvulation: number };

export function getFertilityStage(ovulationDate: LocalDate, date: LocalDate): FertilityStage {
  const daysUntilWindow = getDaysBetween(date, getFertileWindow(ovulationDate).startDate);
  const daysUntilBestDays = getDaysBetween(date, getBestDays(ovulationDate).startDate);
  if (daysUntilWindow > 0) return { type: 'beforeWindow', daysUntilWindow };
  if (daysUntilBestDays > 0) return { type: 'beforeBestDays', daysUntilBestDays };
  if (date <= ovulationDate) return { type: 'bestDay', isOvulationDay: date === ovulationDate };
  return { type: 'pastOvulation', daysPastOvulation: getDaysBetween(ovulationDate, date) };
}

export type FertilityOutlook = { cycle: Cycle; ovulation: Ovulation; fertileWindow: DateRange; nextPeriod: Prediction };

/** Null without a fertile window, and while the period itself is the main fact: in progress, due or overdue. */
export function findFertilityOutlook({ status, cycles, predictions }: CycleAnalysis): FertilityOutlook | null {
  const cycle = cycles.at(-1);
  const [nextPeriod] = predictions;
  if (status !== 'current' || !nextPeriod || !cycle?.ovulation || !cycle.fertileWindow || !cycle.period.hasEnded) {
    return null;
  }
  return { cycle, ovulation: cycle.ovulation, fertileWindow: cycle.fertileWindow, nextPeriod };
}

/** The first useful day for a pregnancy test: the expected period date. Null when ovulation cannot be dated. */
export function findPregnancyTestDate({ predictions }: CycleAnalysis): LocalDate | null {
  const [nextPeriod] = predictions;
  return nextPeriod?.ovulation ? nextPeriod.startDate : null;
}
