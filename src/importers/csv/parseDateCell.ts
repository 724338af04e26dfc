import { addDays, type LocalDate, parseLocalDate } from '@/domain/dates/localDate';
import type { DateOrder } from '@/importers/importOptions';
import { toKeyword } from '@/importers/keywords';

// A time, or a remark in parentheses.
const IGNORED_SUFFIX_PATTERN = /[T\s]\d\d?:\d\d.*|\(.*/;

// A date may be followed by words, but not by another number, which could belong to a range.
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)\D*$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)\D*$/;
const DAY_AND_YEAR_PATTERN = /^\D*(\d\d?)\D+(\d{4}|\d\d)\D*$/;
const YEAR_AND_DAY_PATTERN = /^\D*(\d{4})\D+(\d\d?)\D*$/;

// Spreadsheets count days from this date, and save the count for a cell that has lost its date format.
const SERIAL_EPOCH = '1899-12-30' as LocalDate;
const SERIAL_PATTERN = /^[2-5]\d{4}$/;

const TWO_DIGIT_YEAR_PIVOT = 69;

/** The beginnings of each month's name in the app's seven languages, as keywords. */
const MONTH_PATTERNS = [
  /^(jan|ene|sty|gen)/,
  /^(feb|fev|lut)/,
  /^(mar|mrz)/,
  /^(apr|avr|abr|kwi)/,
  /^(may|mai|maj|mag)/,
  /^(jun|juin|cze|giu)/,
  /^(jul|juil|lip|lug)/,
  /^(aug|aou|ago|sie)/,
  /^(sep|set|wrz)/,
  /^(oct|okt|out|paz|ott)/,
  /^(nov|lis)/,
  /^(dec|dez|dic|gru)/,
];

function buildDate(year = '', month = '', day = ''): LocalDate | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  return parseLocalDate(`${year.padStart(4, century)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
}

function parseNamedMonthDate(text: string): LocalDate | null {
  const [, leadingYear, trailingDay] = YEAR_AND_DAY_PATTERN.exec(text) ?? [];
  const [, day = trailingDay, year = leadingYear] = DAY_AND_YEAR_PATTERN.exec(text) ?? [];
  // The last match is the month, because a leading weekday such as `mardi` can also match.
  const monthIndex = text
    .split(/[\d\s.,/-]+/)
    .map(toKeyword)
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)))
    .findLast((index) => index !== -1);
  return monthIndex === undefined ? null : buildDate(year, String(monthIndex + 1), day);
}

/** `dateOrder` applies only to a numeric date that ends with its year. Returns null unless the date exists. */
export function parseDateCell(cell: string, dateOrder: DateOrder): LocalDate | null {
  const text = cell.replace(IGNORED_SUFFIX_PATTERN, '').trim();
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return buildDate(year, month, day);
  }
  // A numeric date may follow the name of its weekday.
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text.replace(/^[^\d\s:]+ /, ''));
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    return dateOrder === 'dayFirst' ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  return SERIAL_PATTERN.test(text) ? addDays(SERIAL_EPOCH, Number(text)) : parseNamedMonthDate(text);
}

export function isDateCell(cell = ''): boolean {
  return parseDateCell(cell, 'dayFirst') !== null || parseDateCell(cell, 'monthFirst') !== null;
}
