import type { Instant } from '@/domain/dates/instant';
import { fromEpochDay, type LocalDate, MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { getUtcOffsetMilliseconds } from '@/domain/dates/utcOffset';

import type { CareCategory, CareEntries } from './baby';
import type { ClockReading } from './describeCareDay';
import { getSleepEnd } from './sleepTimer';

function toLocalEpochDay(instant: Instant, timeZone: string): number {
  return Math.floor((instant + getUtcOffsetMilliseconds(instant, timeZone)) / MILLISECONDS_PER_DAY);
}

function listEpochDays(entries: CareEntries, category: CareCategory, { now, timeZone }: ClockReading): number[] {
  switch (category) {
    case 'feeds':
      return entries.feeds.map((feed) => toLocalEpochDay(feed.startedAt, timeZone));
    case 'diapers':
      return entries.diapers.map((diaper) => toLocalEpochDay(diaper.changedAt, timeZone));
    case 'sleeps':
      return entries.sleeps.flatMap((sleep) => {
        const firstDay = toLocalEpochDay(sleep.startedAt, timeZone);
        // The end is exclusive, so a sleep that ends at midnight does not reach the next day.
        const lastDay = toLocalEpochDay(getSleepEnd(sleep, now) - 1, timeZone);
        return lastDay > firstDay
          ? Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index)
          : firstDay;
      });
  }
}

/** The dates that have an entry of `category`, latest first. */
export function listEntryDates(entries: CareEntries, category: CareCategory, clock: ClockReading): LocalDate[] {
  return [...new Set(listEpochDays(entries, category, clock))]
    .sort((first, second) => second - first)
    .map(fromEpochDay);
}
