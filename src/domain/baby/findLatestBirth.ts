import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { listBirthDates } from '@/domain/cycle/listInterruptions';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';

import type { Baby } from './baby';

// Twins can be born on different dates, and no second pregnancy reaches a birth within this interval.
const SAME_BIRTH_INTERVAL_DAYS = 140;

type Birth = { date: LocalDate; babies: Baby[] };

export function isSameBirth(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return Math.abs(getDaysBetween(firstDate, secondDate)) <= SAME_BIRTH_INTERVAL_DAYS;
}

/** `babies` excludes older siblings, and is empty when the birth has no baby profile. */
export function findLatestBirth(history: CycleHistory): Birth | null {
  const latestDate = listBirthDates(history).sort().at(-1);
  if (latestDate === undefined) {
    return null;
  }
  const babies = history.babies.filter((baby) => isSameBirth(baby.birthDate, latestDate));
  return { date: babies.at(-1)?.birthDate ?? latestDate, babies };
}
