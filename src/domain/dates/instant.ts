import { z } from 'zod';

import { type LocalDate, MILLISECONDS_PER_DAY } from './localDate';
import { getUtcOffsetMilliseconds } from './utcOffset';

export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const localTimeSchema = z.iso.time({ precision: -1 });

/** A 24-hour `HH:mm` wall-clock time with no time zone. */
export type LocalTime = string;

export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;

function toWallClockText(instant: Instant, timeZone: string): string {
  return new Date(instant + getUtcOffsetMilliseconds(instant, timeZone)).toISOString();
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toWallClockText(instant, timeZone).slice(0, 10) as LocalDate;
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  return toWallClockText(instant, timeZone).slice(11, 16);
}

/** At a clock change, a skipped `time` resolves to one hour later and a repeated `time` to its first occurrence. */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMilliseconds(wallClock - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffsetMilliseconds(wallClock + MILLISECONDS_PER_DAY, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMilliseconds(wallClock - offset, timeZone) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore);
}
