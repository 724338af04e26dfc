import { addDays, DAYS_PER_WEEK, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { clampNumber } from '@/domain/units/limits';

import type { Pregnancy } from './pregnancy';

export const LAST_WEEK_NUMBER = 42;

const DUE_GESTATIONAL_DAY = 280;
const FRENCH_DUE_GESTATIONAL_DAY = 287;
export const SECOND_TRIMESTER_START_DAY = 98;
export const THIRD_TRIMESTER_START_DAY = 196;
export const TERM_START_DAY = 259;

export type PregnancyDating = Pick<Pregnancy, 'gestationalStartDate' | 'isDueAt41Weeks'>;

/** At 36+4, `completedWeeks` is 36, `extraDays` is 4 and `weekNumber` is 37. */
export type GestationalAge = { totalDays: number; completedWeeks: number; extraDays: number; weekNumber: number };

export type Trimester = 1 | 2 | 3;

export function getDueGestationalDay({ isDueAt41Weeks }: Pick<Pregnancy, 'isDueAt41Weeks'>): number {
  return isDueAt41Weeks ? FRENCH_DUE_GESTATIONAL_DAY : DUE_GESTATIONAL_DAY;
}

export function getDueDate(pregnancy: PregnancyDating): LocalDate {
  return addDays(pregnancy.gestationalStartDate, getDueGestationalDay(pregnancy));
}

/** Has no upper limit. A `date` before `gestationalStartDate` gives day 0. */
export function getGestationalAge(pregnancy: PregnancyDating, date: LocalDate): GestationalAge {
  const totalDays = Math.max(0, getDaysBetween(pregnancy.gestationalStartDate, date));
  const completedWeeks = Math.floor(totalDays / DAYS_PER_WEEK);
  return { totalDays, completedWeeks, extraDays: totalDays % DAYS_PER_WEEK, weekNumber: completedWeeks + 1 };
}

/** The nearest week that has a text and a picture. */
export function clampWeekNumber(weekNumber: number): number {
  return clampNumber(weekNumber, 1, LAST_WEEK_NUMBER);
}

export function getWeekStartDate(pregnancy: PregnancyDating, weekNumber: number): LocalDate {
  return addDays(pregnancy.gestationalStartDate, (weekNumber - 1) * DAYS_PER_WEEK);
}

export function getTrimester({ totalDays }: GestationalAge): Trimester {
  if (totalDays >= THIRD_TRIMESTER_START_DAY) {
    return 3;
  }
  return totalDays >= SECOND_TRIMESTER_START_DAY ? 2 : 1;
}

/** True before 37+0. */
export function isPreterm({ totalDays }: GestationalAge): boolean {
  return totalDays < TERM_START_DAY;
}
