import { useLingui } from '@lingui/react/macro';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';

import type { Diaper } from '@/domain/baby/baby';
import { useBabyRecords, useClockReading } from '@/features/baby/babyHooks';
import { formatTimeSince } from '@/features/baby/careText';
import { DIAPER_TYPE_LABELS } from '@/i18n/babyLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useServices } from '@/services/ServicesContext';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { useDialog } from '@/ui/dialogs/useDialog';

import { CareTile } from './CareTile';
import { DiaperSheet } from './DiaperSheet';

export function DiaperTile({ babyId }: { babyId: string }): ReactElement {
  const { t, i18n } = useLingui();
  const { clock, randomSource } = useServices();
  const { now } = useClockReading();
  const saveChanges = useSaveChanges();
  const showDialog = useDialog();
  const lastDiaper = useBabyRecords('diapers', babyId).at(-1);

  async function logDiaper(): Promise<void> {
    const type = await showDialog<Diaper['type']>((closeDialog) => <DiaperSheet onSubmit={closeDialog} />);
    if (type) {
      const diaper = { id: randomSource.createId(), babyId, type, changedAt: clock.getNow() };
      await saveChanges([putRecord('diapers', diaper)], { undoMessage: t`Diaper logged` });
    }
  }

  return (
    <CareTile
      title={t`Diaper`}
      caption={
        lastDiaper
          ? joinLabels(i18n._(DIAPER_TYPE_LABELS[lastDiaper.type]), formatTimeSince(i18n, lastDiaper.changedAt, now))
          : t`Nothing logged yet`
      }
      actionLabel={t`Log a diaper`}
      icon={Droplets}
      tone="fertile"
      onPress={logDiaper}
    />
  );
}
