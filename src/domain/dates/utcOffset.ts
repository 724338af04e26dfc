import { MILLISECONDS_PER_DAY } from './localDate';

// Time zone libraries read the `longOffset` zone name, which on Hermes requires a polyfill with its own zone data.
// Plain numeric fields need no polyfill and use the operating system's current zone data.
const WALL_CLOCK_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

type ZoneCache = { formatter: Intl.DateTimeFormat; offsetByEpochDay: Record<number, number> };

const cacheByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  const cache = cacheByTimeZone.get(timeZone) ?? {
    formatter: new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FIELDS, timeZone }),
    offsetByEpochDay: {},
  };
  cacheByTimeZone.set(timeZone, cache);
  return cache;
}

function measureOffset({ formatter }: ZoneCache, instant: number): number {
  const [month, day, year, hour, minute] = formatter.format(instant).split(/\D+/);
  const wallClock = Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute));
  return wallClock - new Date(instant).setUTCSeconds(0, 0);
}

function getDayStartOffset(cache: ZoneCache, epochDay: number): number {
  cache.offsetByEpochDay[epochDay] ??= measureOffset(cache, epochDay * MILLISECONDS_PER_DAY);
  return cache.offsetByEpochDay[epochDay];
}

/** Positive east of Greenwich. Throws a `RangeError` for an unknown `timeZone`. */
export function getUtcOffsetMilliseconds(instant: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const epochDay = Math.floor(instant / MILLISECONDS_PER_DAY);
  const dayStartOffset = getDayStartOffset(cache, epochDay);
  // Formatting is slow, so an instant is measured individually only on the day of a clock change.
  return dayStartOffset === getDayStartOffset(cache, epochDay + 1) ? dayStartOffset : measureOffset(cache, instant);
}
