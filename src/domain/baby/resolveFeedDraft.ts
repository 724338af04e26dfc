import { BREAST_SIDES, type BreastSide, type Feed } from './baby';
import { getBreastMilliseconds, SIDE_DURATION_FIELDS } from './feedTimer';

export function listTimedSides(feed: Feed): BreastSide[] {
  return BREAST_SIDES.filter((side) => (feed[SIDE_DURATION_FIELDS[side]] ?? 0) > 0);
}

function getPauseMilliseconds(feed: Feed): number {
  return Math.max(0, (feed.endedAt ?? feed.startedAt) - feed.startedAt - getBreastMilliseconds(feed));
}

/** Keeps the fields of `draft` that apply to its type. A breast feed keeps the pauses of `originalFeed`. */
export function resolveFeedDraft(draft: Feed, originalFeed: Feed): Feed {
  const { id, babyId, note, type, startedAt } = draft;
  const feed = { id, babyId, note, type, startedAt };
  switch (type) {
    case 'solids':
      return feed;
    case 'bottle':
      return { ...feed, volumeMilliliters: draft.volumeMilliliters, milkType: draft.milkType };
    case 'breast': {
      const timedSides = listTimedSides(draft);
      return {
        ...feed,
        endedAt: startedAt + getBreastMilliseconds(draft) + getPauseMilliseconds(originalFeed),
        leftMilliseconds: draft.leftMilliseconds,
        rightMilliseconds: draft.rightMilliseconds,
        lastSide: timedSides.length === 1 ? timedSides[0] : draft.lastSide,
      };
    }
  }
}
