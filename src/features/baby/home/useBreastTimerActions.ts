import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import type { BreastSide, Feed } from '@/domain/baby/baby';
import { canResumeFeed, finishFeed, getBreastMilliseconds, toggleSide } from '@/domain/baby/feedTimer';
import type { Instant } from '@/domain/dates/instant';
import { useDurationConfirmation } from '@/features/baby/useDurationConfirmation';
import { useServices } from '@/services/ServicesContext';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';

type BreastTimerActions = {
  /** Pauses, resumes or switches the unfinished `feed`. Starts a new feed when there is none to resume. */
  toggleTimer: (feed: Feed | undefined, side: BreastSide) => Promise<void>;
  finishTimer: (feed: Feed) => Promise<void>;
};

export function useBreastTimerActions(babyId: string): BreastTimerActions {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { clock, haptics, randomSource } = useServices();
  const saveChanges = useSaveChanges();
  const confirmDuration = useDurationConfirmation();

  function createFeed(side: BreastSide, startedAt: Instant): Feed {
    return toggleSide({ id: randomSource.createId(), babyId, type: 'breast', startedAt }, side, startedAt);
  }

  async function toggleTimer(feed: Feed | undefined, side: BreastSide): Promise<void> {
    const now = clock.getNow();
    if (feed && canResumeFeed(feed, now)) {
      haptics.playEffect('impact');
      await saveChanges([putRecord('feeds', toggleSide(feed, side, now))]);
      return;
    }
    const changes = [putRecord('feeds', createFeed(side, now))];
    if (feed) {
      changes.push(putRecord('feeds', finishFeed(feed, now)));
    }
    await saveChanges(changes, { undoMessage: t`Feed started` });
  }

  // The feed is saved before a long duration is queried, so dismissing the question loses nothing.
  async function finishTimer(feed: Feed): Promise<void> {
    const finishedFeed = finishFeed(feed, clock.getNow());
    const isSaved = await saveChanges([putRecord('feeds', finishedFeed)], { undoMessage: t`Feed logged` });
    if (isSaved && !(await confirmDuration('feeds', getBreastMilliseconds(finishedFeed)))) {
      navigation.navigate('FeedForm', { babyId, entryId: feed.id });
    }
  }

  return { toggleTimer, finishTimer };
}
