import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { addMonths, MONTHS_PER_YEAR, toMonthIndex } from '@/domain/dates/months';

type TimeInPlace = { yearCount: number; monthCount: number; dayCount: number };

/** The whole years, then months, then days from `startDate` to `today`. */
export function getTimeInPlace(startDate: LocalDate, today: LocalDate): TimeInPlace {
  const monthDifference = toMonthIndex(today) - toMonthIndex(startDate);
  const totalMonthCount = addMonths(startDate, monthDifference) > today ? monthDifference - 1 : monthDifference;
  return {
    yearCount: Math.floor(totalMonthCount / MONTHS_PER_YEAR),
    monthCount: totalMonthCount % MONTHS_PER_YEAR,
    dayCount: getDaysBetween(addMonths(startDate, totalMonthCount), today),
  };
}
