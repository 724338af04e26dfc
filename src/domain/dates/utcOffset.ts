import { DAYS_PER_WEEK, MILLISECONDS_PER_DAY } from './localDate';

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

/** The offset during the `dayCount` days from `startEpochDay`, or null when the clocks change within them. */
function findConstantOffset(cache: ZoneCache, startEpochDay: number, dayCount: number): number | null {
  const offset = getDayStartOffset(cache, startEpochDay);
  return offset === getDayStartOffset(cache, startEpochDay + dayCount) ? offset : null;
}

/** Positive east of Greenwich. Throws a `RangeError` for an unknown `timeZone`. */
export function getUtcOffsetMilliseconds(instant: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const epochDay = Math.floor(instant / MILLISECONDS_PER_DAY);
  // Formatting is slow, so days are measured only in the week of a clock change, and instants only on its day.
  return (
    findConstantOffset(cache, Math.floor(epochDay / DAYS_PER_WEEK) * DAYS_PER_WEEK, DAYS_PER_WEEK) ??
    findConstantOffset(cache, epochDay, 1) ??
    measureOffset(cache, instant)
  );
}
