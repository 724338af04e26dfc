import type { LocalTime } from '@/domain/dates/instant';
import type { DateRange, LocalDate } from '@/domain/dates/localDate';
import { getDayOfMonth, isSameMonth } from '@/domain/dates/months';
import type { RegionalPreferences } from '@/domain/profile/profile';

const DATE_STYLES = {
  /** Wednesday, 8 September 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Wednesday 8 September */
  longWithWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 8 Sept */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  longWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 September */
  long: { day: 'numeric', month: 'long' },
  /** 8 Sept */
  short: { day: 'numeric', month: 'short' },
  day: { day: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// German writes a period after each day number of a range.
const DAY_NUMBER_PATTERN = /\d+(\.?)/;

type DateStyle = keyof typeof DATE_STYLES;

export type DateFormats = {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Capitalizes the first letter, for a date that stands alone as a title. */
  formatDateTitle: (date: LocalDate, style: DateStyle) => string;
  /** `24–28 May` or `29 Mar – 25 Apr`. */
  formatDateRange: (range: DateRange) => string;
  /** `29 Mar 2026 – 25 Apr 2027`, or one date for a range of one day. */
  formatDateRangeWithYears: (range: DateRange) => string;
  formatTime: (time: LocalTime) => string;
};

export function createDateFormats(localeTag: string, { hourCycle }: RegionalPreferences): DateFormats {
  const formatterByStyle: Partial<Record<DateStyle | 'time', Intl.DateTimeFormat>> = {};

  // Dates and times have no zone, so both are parsed and formatted as UTC.
  function formatDate(date: LocalDate, style: DateStyle): string {
    formatterByStyle[style] ??= new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return formatterByStyle[style].format(Date.parse(date));
  }

  function formatTime(time: LocalTime): string {
    const hour = hourCycle === 'h23' ? '2-digit' : 'numeric';
    formatterByStyle.time ??= new Intl.DateTimeFormat(localeTag, {
      hour,
      minute: '2-digit',
      hourCycle,
      timeZone: 'UTC',
    });
    return formatterByStyle.time.format(Date.parse(`2000-01-01T${time}Z`));
  }

  function formatDateTitle(date: LocalDate, style: DateStyle): string {
    const text = formatDate(date, style);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    const endText = formatDate(endDate, 'short');
    if (startDate === endDate) {
      return endText;
    }
    return isSameMonth(startDate, endDate)
      ? endText.replace(DAY_NUMBER_PATTERN, `${getDayOfMonth(startDate)}$1–$&`)
      : `${formatDate(startDate, 'short')} – ${endText}`;
  }

  function formatDateRangeWithYears({ startDate, endDate }: DateRange): string {
    const endText = formatDate(endDate, 'shortWithYear');
    return startDate === endDate ? endText : `${formatDate(startDate, 'shortWithYear')} – ${endText}`;
  }

  return { formatDate, formatDateTitle, formatDateRange, formatDateRangeWithYears, formatTime };
}
