import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import type { Sleep } from '@/domain/baby/baby';
import { findOngoingSleep, getSleepEnd, getSleepMilliseconds } from '@/domain/baby/sleepTimer';
import { useBabyRecords, useClockReading } from '@/features/baby/babyHooks';
import { formatTimeSince } from '@/features/baby/careText';
import { useDurationConfirmation } from '@/features/baby/useDurationConfirmation';
import { formatDuration } from '@/i18n/formatDuration';
import { useServices } from '@/services/ServicesContext';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';

import { CareTile } from './CareTile';

export function SleepTile({ babyId }: { babyId: string }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { clock, randomSource } = useServices();
  const { now } = useClockReading();
  const saveChanges = useSaveChanges();
  const confirmDuration = useDurationConfirmation();
  const sleeps = useBabyRecords('sleeps', babyId);
  const ongoingSleep = findOngoingSleep(sleeps);

  async function startSleep(): Promise<void> {
    const sleep = { id: randomSource.createId(), babyId, startedAt: clock.getNow() };
    await saveChanges([putRecord('sleeps', sleep)], { undoMessage: t`Sleep started` });
  }

  async function endSleep(sleep: Sleep): Promise<void> {
    const endedAt = getSleepEnd(sleep, clock.getNow());
    const isSaved = await saveChanges([putRecord('sleeps', { ...sleep, endedAt })], { undoMessage: t`Sleep logged` });
    if (isSaved && !(await confirmDuration('sleeps', endedAt - sleep.startedAt))) {
      navigation.navigate('SleepForm', { babyId, entryId: sleep.id });
    }
  }

  if (ongoingSleep) {
    const duration = formatDuration(i18n, getSleepMilliseconds(ongoingSleep, now));
    return (
      <CareTile
        isActive
        title={t`Asleep`}
        caption={t`For ${duration}`}
        actionLabel={t`End sleep`}
        icon={Moon}
        actionIcon={Square}
        tone="accent"
        onPress={() => endSleep(ongoingSleep)}
      />
    );
  }
  const lastSleep = sleeps.at(-1);
  const timeSince = lastSleep && formatTimeSince(i18n, getSleepEnd(lastSleep, now), now);
  return (
    <CareTile
      title={t`Sleep`}
      caption={timeSince ? t`Woke ${timeSince}` : t`Nothing logged yet`}
      actionLabel={t`Start sleep`}
      icon={Moon}
      actionIcon={Play}
      tone="accent"
      onPress={startSleep}
    />
  );
}
