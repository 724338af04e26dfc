import { findPartitionIndex } from '@/domain/collections/binarySearch';
import { type Instant, toInstant } from '@/domain/dates/instant';
import { addDays, type LocalDate } from '@/domain/dates/localDate';

import type { CareEntries } from './baby';
import { pauseFeed } from './feedTimer';
import { getSleepEnd } from './sleepTimer';

/** `endedAt` is exclusive. */
type Interval = { startedAt: Instant; endedAt: Instant };

export type ClockReading = { now: Instant; timeZone: string };

/** `feeds` started on `date` and include their running time. `sleeps` overlap `date`. */
export type CareDay = CareEntries & {
  date: LocalDate;
  /** From midnight to midnight: 23 or 25 hours at a clock change. */
  interval: Interval;
  /** The parts of `sleeps` within `interval`. They are disjoint, so overlapping entries count once. */
  sleepIntervals: Interval[];
};

function sliceByInterval<Entry>(
  entries: readonly Entry[],
  getInstant: (entry: Entry) => Instant,
  { startedAt, endedAt }: Interval,
): Entry[] {
  return entries.slice(
    findPartitionIndex(entries, (entry) => getInstant(entry) >= startedAt),
    findPartitionIndex(entries, (entry) => getInstant(entry) >= endedAt),
  );
}

export function describeCareDay(entries: CareEntries, date: LocalDate, { now, timeZone }: ClockReading): CareDay {
  const dayStart = toInstant(date, '00:00', timeZone);
  const dayEnd = toInstant(addDays(date, 1), '00:00', timeZone);
  const interval = { startedAt: dayStart, endedAt: dayEnd };
  const sleeps = entries.sleeps.filter(
    (sleep) => sleep.startedAt < dayEnd && (sleep.startedAt >= dayStart || getSleepEnd(sleep, now) > dayStart),
  );

  const sleepIntervals: Interval[] = [];
  for (const sleep of sleeps) {
    const startedAt = Math.max(sleep.startedAt, sleepIntervals.at(-1)?.endedAt ?? dayStart);
    const endedAt = Math.min(getSleepEnd(sleep, now), dayEnd);
    if (endedAt > startedAt) {
      sleepIntervals.push({ startedAt, endedAt });
    }
  }

  return {
    date,
    interval,
    feeds: sliceByInterval(entries.feeds, (feed) => feed.startedAt, interval).map((feed) => pauseFeed(feed, now)),
    diapers: sliceByInterval(entries.diapers, (diaper) => diaper.changedAt, interval),
    sleeps,
    sleepIntervals,
  };
}
