import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CareCategory, Diaper, Feed, Sleep } from '@/domain/baby/baby';
import type { CareDay } from '@/domain/baby/describeCareDay';
import { SIDE_DURATION_FIELDS } from '@/domain/baby/feedTimer';
import { listTimedSides } from '@/domain/baby/resolveFeedDraft';
import { getSleepEnd, getSleepMilliseconds } from '@/domain/baby/sleepTimer';
import type { Instant } from '@/domain/dates/instant';
import { CATEGORY_DEFINITIONS, DIAPER_TYPE_ICONS, FEED_TYPE_ICONS } from '@/features/baby/careCategories';
import { DIAPER_TYPE_LABELS, FEED_TYPE_LABELS, MILK_TYPE_LABELS, SIDE_LABELS } from '@/i18n/babyLabels';
import { formatDuration } from '@/i18n/formatDuration';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormats } from '@/i18n/LocaleProvider';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { ListRow, type RowContentProps } from '@/ui/ListRow';

type EntryRowProps = Pick<RowContentProps, 'title' | 'icon'> & {
  category: CareCategory;
  entry: Feed | Diaper | Sleep;
  /** One instant, or the start and the end of a range. */
  instants: Instant[];
  details?: string;
};

function EntryRow({ category, entry, instants, details, title, icon }: EntryRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatClockTime } = useInstantFormats();
  const definition = CATEGORY_DEFINITIONS[category];
  return (
    <ListRow
      icon={icon ?? definition.icon}
      tone={definition.tone}
      title={title}
      value={instants.map(formatClockTime).join(' – ')}
      subtitle={joinDetails(details, entry.note)}
      onPress={() => navigation.navigate(definition.formRouteName, { babyId: entry.babyId, entryId: entry.id })}
    />
  );
}

export function FeedRow({ feed }: { feed: Feed }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatVolume } = useFormats();
  const sideTexts = listTimedSides(feed).map(
    (side) => `${i18n._(SIDE_LABELS[side])} ${formatDuration(i18n, feed[SIDE_DURATION_FIELDS[side]] ?? 0)}`,
  );
  return (
    <EntryRow
      category="feeds"
      entry={feed}
      icon={FEED_TYPE_ICONS[feed.type]}
      title={i18n._(FEED_TYPE_LABELS[feed.type])}
      instants={[feed.startedAt]}
      details={joinDetails(
        feed.timer && t`Not finished`,
        ...sideTexts,
        feed.volumeMilliliters !== undefined && formatVolume(feed.volumeMilliliters),
        feed.milkType && i18n._(MILK_TYPE_LABELS[feed.milkType]),
      )}
    />
  );
}

export function DiaperRow({ diaper }: { diaper: Diaper }): ReactElement {
  const { i18n } = useLingui();
  return (
    <EntryRow
      category="diapers"
      entry={diaper}
      icon={DIAPER_TYPE_ICONS[diaper.type]}
      title={i18n._(DIAPER_TYPE_LABELS[diaper.type])}
      instants={[diaper.changedAt]}
    />
  );
}

/** A sleep that crosses midnight has a row on each day, which states the part that counts toward `day`. */
export function SleepRow({ sleep, day, now }: { sleep: Sleep; day: CareDay; now: Instant }): ReactElement {
  const { t, i18n } = useLingui();
  const { startedAt, endedAt } = sleep;
  const totalMilliseconds = getSleepMilliseconds(sleep, now);
  const overlapMilliseconds =
    Math.min(getSleepEnd(sleep, now), day.interval.endedAt) - Math.max(startedAt, day.interval.startedAt);
  const duration = formatDuration(i18n, overlapMilliseconds);
  return (
    <EntryRow
      category="sleeps"
      entry={sleep}
      title={formatDuration(i18n, totalMilliseconds)}
      instants={endedAt === undefined ? [startedAt] : [startedAt, endedAt]}
      details={joinDetails(
        endedAt === undefined && t`Still asleep`,
        overlapMilliseconds < totalMilliseconds && t`${duration} on this day`,
      )}
    />
  );
}
