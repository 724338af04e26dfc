import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import type { BreastSide, Feed } from '@/domain/baby/baby';
import { finishFeed, getBreastMilliseconds, toggleSide } from '@/domain/baby/feedTimer';
import { useDurationConfirmation } from '@/features/baby/useDurationConfirmation';
import { useServices } from '@/services/ServicesContext';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';

type BreastTimerActions = {
  startTimer: (side: BreastSide) => Promise<void>;
  toggleTimer: (feed: Feed, side: BreastSide) => Promise<void>;
  finishTimer: (feed: Feed) => Promise<void>;
};

export function useBreastTimerActions(babyId: string): BreastTimerActions {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { clock, haptics, randomSource } = useServices();
  const saveChanges = useSaveChanges();
  const confirmDuration = useDurationConfirmation();

  async function startTimer(side: BreastSide): Promise<void> {
    const startedAt = clock.getNow();
    const feed = toggleSide({ id: randomSource.createId(), babyId, type: 'breast', startedAt }, side, startedAt);
    await saveChanges([putRecord('feeds', feed)], { undoMessage: t`Feed started` });
  }

  async function toggleTimer(feed: Feed, side: BreastSide): Promise<void> {
    haptics.playEffect('impact');
    await saveChanges([putRecord('feeds', toggleSide(feed, side, clock.getNow()))]);
  }

  // The feed is saved before a long duration is queried, so dismissing the question loses nothing.
  async function finishTimer(feed: Feed): Promise<void> {
    const finishedFeed = finishFeed(feed, clock.getNow());
    const isSaved = await saveChanges([putRecord('feeds', finishedFeed)], { undoMessage: t`Feed logged` });
    if (isSaved && !(await confirmDuration('feeds', getBreastMilliseconds(finishedFeed)))) {
      navigation.navigate('FeedForm', { babyId, entryId: feed.id });
    }
  }

  return { startTimer, toggleTimer, finishTimer };
}
