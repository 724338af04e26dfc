import { type Instant, toLocalDate } from '@/domain/dates/instant';
import { isKnownTimeZone } from '@/domain/dates/isKnownTimeZone';
import {
  type DateRange,
  fromEpochDay,
  type LocalDate,
  MILLISECONDS_PER_DAY,
  parseLocalDate,
} from '@/domain/dates/localDate';
import { getYear } from '@/domain/dates/months';
import { getUtcOffsetMilliseconds } from '@/domain/dates/utcOffset';
import type { ImportOptions } from '@/importers/importOptions';

import type { HealthRecord } from './RecordScanner';

type Timestamp = { instant: Instant; offsetMilliseconds: number };

const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d) ([+-]\d\d)(\d\d)$/;

function parseTimestamp(text = ''): Timestamp | null {
  const [, date = '', time, offsetHours, offsetMinutes] = TIMESTAMP_PATTERN.exec(text) ?? [];
  const instant = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  if (parseLocalDate(date) === null || Number.isNaN(instant)) {
    return null;
  }
  return { instant, offsetMilliseconds: Date.parse(`${date}T${time}Z`) - instant };
}

/** The written offset is that of the export, not of the record, so a zone's own rules are more accurate. */
function selectTimeZone(record: HealthRecord, start: Timestamp, { today, timeZone }: ImportOptions): string | null {
  if (record.timeZone !== undefined && isKnownTimeZone(record.timeZone)) {
    return record.timeZone;
  }
  const januaryAndJuly = [Date.UTC(getYear(today), 0), Date.UTC(getYear(today), 6)];
  const deviceOffsets = januaryAndJuly.map((instant) => getUtcOffsetMilliseconds(instant, timeZone));
  return deviceOffsets.includes(start.offsetMilliseconds) ? timeZone : null;
}

/** The calendar days that `record` covers, or null when its start is invalid. */
export function resolveRecordDates(record: HealthRecord, options: ImportOptions): DateRange | null {
  const start = parseTimestamp(record.attributes.startDate);
  if (start === null) {
    return null;
  }
  const end = parseTimestamp(record.attributes.endDate) ?? start;
  const timeZone = selectTimeZone(record, start, options);

  function toDate({ instant, offsetMilliseconds }: Timestamp): LocalDate {
    return timeZone === null
      ? fromEpochDay(Math.floor((instant + offsetMilliseconds) / MILLISECONDS_PER_DAY))
      : toLocalDate(instant, timeZone);
  }

  // The end is exclusive, so an end at midnight adds no day.
  return {
    startDate: toDate(start),
    endDate: toDate(end.instant > start.instant ? { ...end, instant: end.instant - 1 } : start),
  };
}
