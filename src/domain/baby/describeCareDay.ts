import { findPartitionIndex } from '@/domain/collections/binarySearch';
import { type Instant, toInstant } from '@/domain/dates/instant';
import { addDays, type DateRange, listDates, type LocalDate } from '@/domain/dates/localDate';

import type { CareEntries, Sleep } from './baby';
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

function toInterval({ startDate, endDate }: DateRange, timeZone: string): Interval {
  return {
    startedAt: toInstant(startDate, '00:00', timeZone),
    endedAt: toInstant(addDays(endDate, 1), '00:00', timeZone),
  };
}

/** Scans all of `sleeps`, because the length of a sleep has no limit. */
function selectOverlappingSleeps(sleeps: readonly Sleep[], { startedAt, endedAt }: Interval, now: Instant): Sleep[] {
  return sleeps.filter(
    (sleep) => sleep.startedAt < endedAt && (sleep.startedAt >= startedAt || getSleepEnd(sleep, now) > startedAt),
  );
}

export function describeCareDay(entries: CareEntries, date: LocalDate, { now, timeZone }: ClockReading): CareDay {
  const interval = toInterval({ startDate: date, endDate: date }, timeZone);
  const sleeps = selectOverlappingSleeps(entries.sleeps, interval, now);

  const sleepIntervals: Interval[] = [];
  for (const sleep of sleeps) {
    const startedAt = Math.max(sleep.startedAt, sleepIntervals.at(-1)?.endedAt ?? interval.startedAt);
    const endedAt = Math.min(getSleepEnd(sleep, now), interval.endedAt);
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

/** Each day of `range`, oldest first. */
export function describeCareDays(entries: CareEntries, range: DateRange, clock: ClockReading): CareDay[] {
  const sleeps = selectOverlappingSleeps(entries.sleeps, toInterval(range, clock.timeZone), clock.now);
  return listDates(range).map((date) => describeCareDay({ ...entries, sleeps }, date, clock));
}
