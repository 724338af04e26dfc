import {
  addDays,
  DAYS_PER_WEEK,
  fromEpochDay,
  getEarlierDate,
  getRangeStartingOn,
  getWeekdayIndex,
  listDates,
  MILLISECONDS_PER_DAY,
  type DateRange,
  type LocalDate,
} from './localDate';

export const MONTHS_PER_YEAR = 12;

/** Clamps the day of the month: 31 January plus 1 month is the last day of February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const month = getMonthRange(fromMonthIndex(toMonthIndex(date) + monthCount));
  return getEarlierDate(addDays(month.startDate, getDayOfMonth(date) - 1), month.endDate);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01` as LocalDate;
}

/** Counts months from January of year 0, so that consecutive months have consecutive indexes. */
export function toMonthIndex(date: LocalDate): number {
  return getYear(date) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

/** Returns the first day of the month. */
export function fromMonthIndex(monthIndex: number): LocalDate {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return fromEpochDay(Date.UTC(year, monthIndex % MONTHS_PER_YEAR) / MILLISECONDS_PER_DAY);
}

export function isSameMonth(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return toMonthIndex(firstDate) === toMonthIndex(secondDate);
}

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return getYear(firstDate) === getYear(secondDate);
}

export function getWholeMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  const monthCount = toMonthIndex(endDate) - toMonthIndex(startDate);
  return addMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
}

export function getMonthRange(date: LocalDate): DateRange {
  return { startDate: getMonthStart(date), endDate: addDays(fromMonthIndex(toMonthIndex(date) + 1), -1) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01` as LocalDate, endDate: `${year}-12-31` as LocalDate };
}

export function getWeekStart(date: LocalDate, firstWeekdayIndex: number): LocalDate {
  return addDays(date, -((getWeekdayIndex(date) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** The whole weeks that cover the month of `date`, including days of the adjacent months. */
export function listMonthWeeks(date: LocalDate, firstWeekdayIndex: number): LocalDate[][] {
  const month = getMonthRange(date);
  const weeks: LocalDate[][] = [];
  let startDate = getWeekStart(month.startDate, firstWeekdayIndex);
  while (startDate <= month.endDate) {
    weeks.push(listDates(getRangeStartingOn(startDate, DAYS_PER_WEEK)));
    startDate = addDays(startDate, DAYS_PER_WEEK);
  }
  return weeks;
}
