import { type Instant, MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';

import type { BreastSide, Feed } from './baby';

export const SIDE_DURATION_FIELDS = { left: 'leftMilliseconds', right: 'rightMilliseconds' } as const;

const MAXIMUM_PAUSE_MILLISECONDS = MILLISECONDS_PER_HOUR;

export function findUnfinishedFeed(feeds: readonly Feed[]): Feed | undefined {
  return feeds.findLast((feed) => feed.timer !== undefined);
}

export function getRunningSide(feed: Feed | undefined): BreastSide | undefined {
  return feed?.timer?.status === 'running' ? feed.lastSide : undefined;
}

/** The stored time on both sides. Pass the result of `pauseFeed` to include a running interval. */
export function getBreastMilliseconds({ leftMilliseconds = 0, rightMilliseconds = 0 }: Feed): number {
  return leftMilliseconds + rightMilliseconds;
}

/** Adds the running interval to its side. Returns `feed` unchanged unless its timer is running. */
export function pauseFeed(feed: Feed, now: Instant): Feed {
  if (feed.timer?.status !== 'running' || !feed.lastSide) {
    return feed;
  }
  // `now` precedes `timer.changedAt` when the system clock has been set back.
  const pausedAt = Math.max(now, feed.timer.changedAt);
  const field = SIDE_DURATION_FIELDS[feed.lastSide];
  return {
    ...feed,
    [field]: (feed[field] ?? 0) + pausedAt - feed.timer.changedAt,
    timer: { status: 'paused', changedAt: pausedAt },
  };
}

/** Pauses `side` if it is running. Otherwise runs it, which pauses the other side. */
export function toggleSide(feed: Feed, side: BreastSide, now: Instant): Feed {
  const pausedFeed = pauseFeed(feed, now);
  return getRunningSide(feed) === side
    ? pausedFeed
    : { ...pausedFeed, lastSide: side, timer: { status: 'running', changedAt: now } };
}

/** False after a pause of over an hour, when the next use of the timer is a new feed. */
export function canResumeFeed({ timer }: Feed, now: Instant): boolean {
  return timer?.status !== 'paused' || now - timer.changedAt <= MAXIMUM_PAUSE_MILLISECONDS;
}

/** A paused feed ends at the start of its pause. */
export function finishFeed(feed: Feed, now: Instant): Feed {
  const { timer, ...pausedFeed } = pauseFeed(feed, now);
  return timer ? { ...pausedFeed, endedAt: Math.max(timer.changedAt, feed.startedAt) } : feed;
}
