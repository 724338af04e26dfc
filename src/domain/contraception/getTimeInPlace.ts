import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { addMonths, getWholeMonthsBetween, MONTHS_PER_YEAR } from '@/domain/dates/months';

type TimeInPlace = { yearCount: number; monthCount: number; dayCount: number };

/** The whole years, then months, then days from `startDate` to `today`. */
export function getTimeInPlace(startDate: LocalDate, today: LocalDate): TimeInPlace {
  const totalMonthCount = getWholeMonthsBetween(startDate, today);
  return {
    yearCount: Math.floor(totalMonthCount / MONTHS_PER_YEAR),
    monthCount: totalMonthCount % MONTHS_PER_YEAR,
    dayCount: getDaysBetween(addMonths(startDate, totalMonthCount), today),
  };
}
