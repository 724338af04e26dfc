import { z } from 'zod';

export const localDateSchema = z.iso.date().brand<'LocalDate'>();

/** A `YYYY-MM-DD` calendar date with no time zone. String order equals chronological order. */
export type LocalDate = z.infer<typeof localDateSchema>;

/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

// Epoch day 0, 1970-01-01, was a Thursday.
const EPOCH_WEEKDAY_INDEX = 4;

// Each analysis converts the same dates again, and conversion through Date would dominate its time.
const epochDayByDate = new Map<LocalDate, number>();
const dateByEpochDay = new Map<number, LocalDate>();

/** Returns null unless `text` is an existing date in `YYYY-MM-DD` form. */
export function parseLocalDate(text: string): LocalDate | null {
  return localDateSchema.safeParse(text).data ?? null;
}

export function toEpochDay(date: LocalDate): number {
  let epochDay = epochDayByDate.get(date);
  if (epochDay === undefined) {
    epochDay = Date.parse(date) / MILLISECONDS_PER_DAY;
    epochDayByDate.set(date, epochDay);
  }
  return epochDay;
}

export function fromEpochDay(epochDay: number): LocalDate {
  let date = dateByEpochDay.get(epochDay);
  if (date === undefined) {
    date = new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10) as LocalDate;
    dateByEpochDay.set(epochDay, date);
  }
  return date;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Positive when `endDate` is after `startDate`. */
export function getDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Sunday is 0 and Saturday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  return (((toEpochDay(date) + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getEarlierDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getRangeStartingOn(startDate: LocalDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function areRangesOverlapping(firstRange: DateRange, secondRange: DateRange): boolean {
  return firstRange.startDate <= secondRange.endDate && secondRange.startDate <= firstRange.endDate;
}

/** Empty when `range.endDate` is before `range.startDate`. */
export function listDates(range: DateRange): LocalDate[] {
  const startDay = toEpochDay(range.startDate);
  const dayCount = toEpochDay(range.endDate) - startDay + 1;
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(startDay + index));
}
