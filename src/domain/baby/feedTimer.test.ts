import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import { feedSchema } from './baby';
import { canResumeFeed, finishFeed, getBreastMilliseconds, pauseFeed, toggleSide } from './feedTimer';

const STARTED_AT = Date.parse('2027-05-12T02:00Z');
const LEFT_FEED = toggleSide({ id: 'feed', babyId: 'baby', type: 'breast', startedAt: STARTED_AT }, 'left', STARTED_AT);

function getInstantAfter(minuteCount) {
  return STARTED_AT + minuteCount * MILLISECONDS_PER_MINUTE;
}

test('left 10 minutes, a 2-minute pause and right 10 minutes is a 20-minute feed', () => {
  const pausedFeed = toggleSide(LEFT_FEED, 'left', getInstantAfter(10));
  const rightFeed = toggleSide(pausedFeed, 'right', getInstantAfter(12));
  expect(getBreastMilliseconds(finishFeed(rightFeed, getInstantAfter(22)))).toBe(20 * MILLISECONDS_PER_MINUTE);
});

test('a finished feed has an end, the time on each side and the last side', () => {
  expect(finishFeed(toggleSide(LEFT_FEED, 'right', getInstantAfter(4)), getInstantAfter(10))).toEqual({
    id: 'feed',
    babyId: 'baby',
    type: 'breast',
    startedAt: STARTED_AT,
    endedAt: Date.parse('2027-05-12T02:10Z'),
    leftMilliseconds: 4 * MILLISECONDS_PER_MINUTE,
    rightMilliseconds: 6 * MILLISECONDS_PER_MINUTE,
    lastSide: 'right',
  });
});

test('returning to a side adds to its time', () => {
  const feed = toggleSide(toggleSide(LEFT_FEED, 'right', getInstantAfter(4)), 'left', getInstantAfter(5));
  expect(pauseFeed(feed, getInstantAfter(8)).leftMilliseconds).toBe(7 * MILLISECONDS_PER_MINUTE);
});

test('a feed that is finished while paused ends at the start of the pause', () => {
  const feed = finishFeed(pauseFeed(LEFT_FEED, getInstantAfter(10)), getInstantAfter(180));
  expect(feed.endedAt).toBe(Date.parse('2027-05-12T02:10Z'));
});

test.each([
  [60, true],
  [61, false],
])('a feed can be resumed after a pause of %i minutes: %s', (minuteCount, expected) => {
  expect(canResumeFeed(pauseFeed(LEFT_FEED, STARTED_AT), getInstantAfter(minuteCount))).toBe(expected);
});

test('setting the clock back adds no negative time', () => {
  expect(finishFeed(LEFT_FEED, getInstantAfter(-60)).leftMilliseconds).toBe(0);
});

test('a feed that is resumed after the clock was set back still satisfies the schema', () => {
  const feed = finishFeed(toggleSide(LEFT_FEED, 'right', getInstantAfter(-60)), getInstantAfter(-50));
  expect(feedSchema.safeParse(feed).success).toBe(true);
});
