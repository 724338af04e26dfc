import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { type Baby, BREAST_SIDES, type BreastSide } from '@/domain/baby/baby';
import {
  findUnfinishedFeed,
  getBreastMilliseconds,
  getRunningSide,
  pauseFeed,
  SIDE_DURATION_FIELDS,
} from '@/domain/baby/feedTimer';
import { MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { useBabyRecords } from '@/features/baby/babyHooks';
import { formatTimeSince } from '@/features/baby/careText';
import { SIDE_LABELS } from '@/i18n/babyLabels';
import { formatTimer } from '@/i18n/formatDuration';
import { useNow } from '@/services/useNow';
import { Card } from '@/ui/Card';
import { Column, Grid, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TimerText } from '@/ui/TimerText';

import { TimerButton } from './TimerButton';
import { useBreastTimerActions } from './useBreastTimerActions';

const SIDE_MESSAGES: Record<BreastSide, Record<'start' | 'pause' | 'last', MessageDescriptor>> = {
  left: { start: msg`Feed on the left`, pause: msg`Pause the left side`, last: msg`Last time you ended on the left` },
  right: {
    start: msg`Feed on the right`,
    pause: msg`Pause the right side`,
    last: msg`Last time you ended on the right`,
  },
};

export function BreastTimerCard({ baby }: { baby: Baby }): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { toggleTimer, finishTimer } = useBreastTimerActions(baby.id);
  const feeds = useBabyRecords('feeds', baby.id);
  const feed = findUnfinishedFeed(feeds);
  const previousFeed = feeds.findLast(({ type, timer }) => type === 'breast' && !timer);
  const runningSide = getRunningSide(feed);
  const now = useNow(runningSide ? MILLISECONDS_PER_SECOND : MILLISECONDS_PER_MINUTE);
  if (baby.isBreastTimerHidden && !feed) {
    return null;
  }

  const elapsedFeed = feed && pauseFeed(feed, now);
  const timerTitle = runningSide ? t`Feeding now` : t`Feed paused`;
  const hint = feed ? t`Tap a side to pause or switch` : t`Tap a side to start the timer`;
  return (
    <Card gap={10} style={{ paddingVertical: 14 }}>
      <Row gap={8}>
        <Column gap={0} isFlexible>
          <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
            <Text variant="label" role="heading">
              {feed ? timerTitle : t`Breastfeeding`}
            </Text>
            {!feed && previousFeed && (
              <Text variant="bodyStrong">{formatTimeSince(i18n, previousFeed.startedAt, now)}</Text>
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {previousFeed?.lastSide ? i18n._(SIDE_MESSAGES[previousFeed.lastSide].last) : hint}
          </Text>
        </Column>
        {elapsedFeed && <TimerText durationMilliseconds={getBreastMilliseconds(elapsedFeed)} />}
      </Row>
      {/* There are always three buttons, so that a double tap on a side cannot hit Finish. */}
      <Grid minimumItemWidth={76} gap={6}>
        {BREAST_SIDES.map((side) => (
          <TimerButton
            key={side}
            label={i18n._(SIDE_LABELS[side])}
            spokenLabel={i18n._(SIDE_MESSAGES[side][side === runningSide ? 'pause' : 'start'])}
            icon={side === runningSide ? Pause : Play}
            timeText={elapsedFeed && formatTimer(elapsedFeed[SIDE_DURATION_FIELDS[side]] ?? 0)}
            isActive={side === runningSide}
            onPress={() => toggleTimer(feed, side)}
          />
        ))}
        {feed ? (
          <TimerButton
            label={t({ message: 'Finish', context: 'feed timer' })}
            spokenLabel={t`Finish the feed`}
            onPress={() => finishTimer(feed)}
          />
        ) : (
          <TimerButton
            icon={Plus}
            spokenLabel={t`Add a feed`}
            onPress={() => navigation.navigate('FeedForm', { babyId: baby.id })}
          />
        )}
      </Grid>
    </Card>
  );
}
