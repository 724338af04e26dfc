import { useLingui } from '@lingui/react/macro';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import { endContraction, isContractionRunning, isDoubleTap } from '@/domain/pregnancy/contraction';
import { useServices } from '@/services/ServicesContext';
import { putRecord } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { LargeButton } from '@/ui/pregnancy/LargeButton';

export function ContractionButton({
  pregnancyId,
  isRunning,
}: {
  pregnancyId: string;
  isRunning: boolean;
}): ReactElement {
  const { t } = useLingui();
  const { clock, randomSource } = useServices();
  const store = useStore();
  const saveChanges = useSaveChanges();

  // Reading the store keeps two presses within one render from starting two contractions.
  async function toggleTimer(): Promise<void> {
    const now = clock.getNow();
    const contractions = store.getRecords('contractions').filter((entry) => entry.pregnancyId === pregnancyId);
    if (contractions.some((entry) => isDoubleTap(entry, now))) {
      return;
    }
    const running = contractions.findLast(isContractionRunning);
    const contraction = running
      ? endContraction(running, now)
      : { id: randomSource.createId(), pregnancyId, startedAt: now };
    await saveChanges([putRecord('contractions', contraction)], {
      undoMessage: running ? t`Contraction saved` : t`Contraction started`,
    });
  }

  return (
    <LargeButton
      label={
        isRunning
          ? t({ message: 'Stop', context: 'contraction timer' })
          : t({ message: 'Start', context: 'contraction timer' })
      }
      icon={isRunning ? Square : Play}
      tone={isRunning ? 'period' : 'accent'}
      onPress={toggleTimer}
    />
  );
}
