import { useLingui } from '@lingui/react/macro';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { type Feed, FEED_TYPES } from '@/domain/baby/baby';
import { findFeedError } from '@/domain/baby/entryValidation';
import { finishFeed, getBreastMilliseconds } from '@/domain/baby/feedTimer';
import { resolveFeedDraft } from '@/domain/baby/resolveFeedDraft';
import { FEED_TYPE_ICONS } from '@/features/baby/careCategories';
import { useDurationConfirmation } from '@/features/baby/useDurationConfirmation';
import { FEED_TYPE_LABELS } from '@/i18n/babyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useRecord } from '@/storage/readHooks';
import { InstantField } from '@/ui/forms/PickerFields';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { IconEmblem } from '@/ui/illustrations/IconEmblem';
import { Notice } from '@/ui/Notice';

import { EntryForm } from './EntryForm';
import { BottleFields, BreastFields } from './feedFields';
import { useEntryDateLimits } from './useEntryDateLimits';
import { useEntryDraft } from './useEntryDraft';

export function FeedFormScreen({ route }: ScreenProps<'FeedForm'>): ReactElement {
  const { t, i18n } = useLingui();
  const confirmDuration = useDurationConfirmation();
  const dateLimits = useEntryDateLimits(route.params.babyId);
  const defaultType = useRecord('babies', route.params.babyId)?.isBreastTimerHidden ? 'bottle' : 'breast';
  const hasTimer = useRecord('feeds', route.params.entryId)?.timer !== undefined;
  const draft = useEntryDraft('feeds', route.params, ({ storedEntry, id, babyId, now }): Feed =>
    storedEntry ? finishFeed(storedEntry, now) : { id, babyId, type: defaultType, startedAt: now },
  );
  const { entry: feed, setEntry: setFeed } = draft;
  const resolvedFeed = resolveFeedDraft(feed, draft.initialEntry);

  async function prepareFeed(): Promise<Feed | null> {
    return (await confirmDuration('feeds', getBreastMilliseconds(resolvedFeed))) ? resolvedFeed : null;
  }

  return (
    <EntryForm
      title={t`Feed`}
      tone="warning"
      draft={draft}
      notePlaceholder={feed.type === 'solids' ? t`What was offered, and how did it go?` : undefined}
      findError={(_feed, now) => findFeedError(resolvedFeed, now)}
      prepareEntry={prepareFeed}
    >
      {hasTimer && <Notice icon={Timer} message={t`This feed isn’t finished. Saving stops its timer.`} />}
      <SegmentedControl
        label={t`Feed`}
        options={FEED_TYPES.map((value) => ({ value, label: i18n._(FEED_TYPE_LABELS[value]) }))}
        value={feed.type}
        onChange={(type) => setFeed({ ...feed, type })}
      />
      {feed.type === 'breast' && <BreastFields feed={feed} onChange={setFeed} />}
      {feed.type === 'bottle' && <BottleFields feed={feed} onChange={setFeed} />}
      {feed.type === 'solids' && <IconEmblem icon={FEED_TYPE_ICONS.solids} tone="warning" />}
      <InstantField
        label={t({ message: 'Start', context: 'time at which a feed began' })}
        value={feed.startedAt}
        onChange={(startedAt) => setFeed({ ...feed, startedAt })}
        {...dateLimits}
      />
    </EntryForm>
  );
}
