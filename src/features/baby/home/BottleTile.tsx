import { useLingui } from '@lingui/react/macro';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactElement } from 'react';

import { useBabyRecords, useClockReading } from '@/features/baby/babyHooks';
import { formatTimeSince } from '@/features/baby/careText';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { useDialog } from '@/ui/dialogs/useDialog';

import { type BottleContents, BottleSheet } from './BottleSheet';
import { CareTile } from './CareTile';

export function BottleTile({ babyId }: { babyId: string }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatVolume } = useFormats();
  const { clock, randomSource } = useServices();
  const { now } = useClockReading();
  const saveChanges = useSaveChanges();
  const showDialog = useDialog();
  const lastBottle = useBabyRecords('feeds', babyId).findLast((feed) => feed.type === 'bottle');
  const volumeText = lastBottle?.volumeMilliliters !== undefined && formatVolume(lastBottle.volumeMilliliters);

  async function logBottle(): Promise<void> {
    const contents = await showDialog<BottleContents>((closeDialog) => (
      <BottleSheet initialContents={lastBottle} onSubmit={closeDialog} />
    ));
    if (contents) {
      const id = randomSource.createId();
      await saveChanges([putRecord('feeds', { id, babyId, type: 'bottle', startedAt: clock.getNow(), ...contents })], {
        undoMessage: t`Bottle logged`,
      });
    }
  }

  return (
    <CareTile
      title={t`Bottle`}
      caption={
        lastBottle ? joinLabels(volumeText, formatTimeSince(i18n, lastBottle.startedAt, now)) : t`Nothing logged yet`
      }
      actionLabel={t`Log a bottle`}
      icon={Milk}
      tone="warning"
      onPress={logBottle}
    />
  );
}
