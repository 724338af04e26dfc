import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';

/** `cycleStartDate` is cycle day 1. */
export function getCycleDay(cycleStartDate: LocalDate, date: LocalDate): number {
  return getDaysBetween(cycleStartDate, date) + 1;
}
