import { DAYS_PER_WEEK, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { addMonths, getWholeMonthsBetween, MONTHS_PER_YEAR } from '@/domain/dates/months';

const FIRST_AGE_IN_MONTHS = 3;
const FIRST_AGE_IN_YEARS = 2;

/** `count` completed units, and for weeks and months the days since the last completed one. */
export type Age = { unit: 'day' | 'week' | 'month' | 'year'; count: number; remainderDays: number };

/** The age on `date` in the unit that parents use: days, then weeks, months from 3 months, and years from 2 years. */
export function getAge(birthDate: LocalDate, date: LocalDate): Age {
  const monthCount = getWholeMonthsBetween(birthDate, date);
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  if (yearCount >= FIRST_AGE_IN_YEARS) {
    return { unit: 'year', count: yearCount, remainderDays: 0 };
  }
  if (monthCount >= FIRST_AGE_IN_MONTHS) {
    return { unit: 'month', count: monthCount, remainderDays: getDaysBetween(addMonths(birthDate, monthCount), date) };
  }
  // `date` can precede `birthDate` after a flight west on the day of the birth.
  const dayCount = Math.max(0, getDaysBetween(birthDate, date));
  return dayCount < DAYS_PER_WEEK
    ? { unit: 'day', count: dayCount, remainderDays: 0 }
    : { unit: 'week', count: Math.floor(dayCount / DAYS_PER_WEEK), remainderDays: dayCount % DAYS_PER_WEEK };
}

/** True from `birthDate` until the day before the second birthday. */
export function isInfant(birthDate: LocalDate, date: LocalDate): boolean {
  return birthDate <= date && getAge(birthDate, date).unit !== 'year';
}
