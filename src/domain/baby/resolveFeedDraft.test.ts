import { resolveFeedDraft } from './resolveFeedDraft';

const FEED = {
  type: 'breast',
  startedAt: 1000,
  endedAt: 1022,
  leftMilliseconds: 10,
  rightMilliseconds: 10,
  lastSide: 'right',
};

test('moving the start of a feed moves its end and keeps its pause', () => {
  expect(resolveFeedDraft({ ...FEED, startedAt: 900 }, FEED).endedAt).toBe(922);
});

test('the only side with time is the last side', () => {
  expect(resolveFeedDraft({ ...FEED, rightMilliseconds: undefined }, FEED).lastSide).toBe('left');
});

test('changing a breast feed to a bottle drops the breast fields', () => {
  expect(resolveFeedDraft({ ...FEED, type: 'bottle', volumeMilliliters: 90 }, FEED)).toEqual({
    type: 'bottle',
    startedAt: 1000,
    volumeMilliliters: 90,
  });
});
