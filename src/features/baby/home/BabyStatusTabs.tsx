import { useLingui } from '@lingui/react/macro';
import BabyIcon from 'lucide-react-native/icons/baby';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Baby } from '@/domain/baby/baby';
import { findUnfinishedFeed, getBreastMilliseconds, getRunningSide, pauseFeed } from '@/domain/baby/feedTimer';
import { findOngoingSleep, getSleepMilliseconds } from '@/domain/baby/sleepTimer';
import { MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { useCareEntries } from '@/features/baby/babyHooks';
import { formatTimeSince } from '@/features/baby/careText';
import { getBabyName } from '@/i18n/babyLabels';
import { formatDuration, formatTimer } from '@/i18n/formatDuration';
import { joinLabels } from '@/i18n/joinLabels';
import { useNow } from '@/services/useNow';
import { useCardStyle } from '@/ui/Card';
import { Selectable } from '@/ui/forms/Selectable';
import { type IconComponent, IconTile } from '@/ui/Icon';
import { Column, Grid } from '@/ui/layout';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

type BabyStatus = { icon: IconComponent; tone: Tone; label: string; timeText?: string };

function useBabyStatus(babyId: string): BabyStatus {
  const { t, i18n } = useLingui();
  const { feeds, sleeps } = useCareEntries(babyId);
  const unfinishedFeed = findUnfinishedFeed(feeds);
  const ongoingSleep = findOngoingSleep(sleeps);
  const lastFeed = feeds.at(-1);
  const isFeeding = getRunningSide(unfinishedFeed) !== undefined;
  const now = useNow(isFeeding ? MILLISECONDS_PER_SECOND : MILLISECONDS_PER_MINUTE);
  if (unfinishedFeed) {
    const timeText = formatTimer(getBreastMilliseconds(pauseFeed(unfinishedFeed, now)));
    return {
      icon: isFeeding ? Heart : Pause,
      tone: 'warning',
      label: isFeeding ? t`Feeding now` : t`Feed paused`,
      timeText,
    };
  }
  if (ongoingSleep) {
    const timeText = formatDuration(i18n, getSleepMilliseconds(ongoingSleep, now));
    return { icon: Moon, tone: 'accent', label: t`Asleep`, timeText };
  }
  return {
    icon: BabyIcon,
    tone: 'neutral',
    label: lastFeed ? t`Last feed` : t`Nothing logged yet`,
    timeText: lastFeed && formatTimeSince(i18n, lastFeed.startedAt, now),
  };
}

type BabyStatusTabProps = { baby: Baby; hasIcon: boolean; isSelected: boolean; onPress: () => void };

function BabyStatusTab({ baby, hasIcon, isSelected, onPress }: BabyStatusTabProps): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const { icon, tone, label, timeText } = useBabyStatus(baby.id);
  const name = getBabyName(i18n, baby);
  return (
    <Selectable
      role="radio"
      label={joinLabels(name, label, timeText)}
      isSelected={isSelected}
      onPress={onPress}
      containerStyle={styles.cell}
      style={[
        cardStyle,
        styles.tab,
        { padding: hasIcon ? 14 : 8, borderColor: isSelected ? colors.accent : colors.surface },
      ]}
    >
      {hasIcon && <IconTile icon={icon} tone={tone} />}
      <Column gap={0} style={styles.text}>
        <Text variant="heading" align="center" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {label}
        </Text>
        {timeText !== undefined && (
          <Text variant="label" align="center" style={styles.time}>
            {timeText}
          </Text>
        )}
      </Column>
    </Selectable>
  );
}

type BabyStatusTabsProps = { babies: readonly Baby[]; selectedBabyId: string; onSelect: (babyId: string) => void };

/** Shows the timers of all `babies` at once, and selects the baby that the controls apply to. */
export function BabyStatusTabs({ babies, selectedBabyId, onSelect }: BabyStatusTabsProps): ReactElement {
  const { t } = useLingui();
  return (
    <Column role="radiogroup" aria-label={t`Baby`}>
      <Grid>
        {babies.map((baby) => (
          <BabyStatusTab
            key={baby.id}
            baby={baby}
            // Two rows of tabs with icons would push the logging controls out of view.
            hasIcon={babies.length === 2}
            isSelected={baby.id === selectedBabyId}
            onPress={() => onSelect(baby.id)}
          />
        ))}
      </Grid>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 8, borderWidth: 2 },
  // The height of three lines, so that the first entry does not move the controls below.
  text: { alignSelf: 'stretch', justifyContent: 'center', minHeight: 65 },
  time: { fontVariant: ['tabular-nums'] },
});
