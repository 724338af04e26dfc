import { useLingui } from '@lingui/react/macro';
import Pill from 'lucide-react-native/icons/pill';
import Shield from 'lucide-react-native/icons/shield';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';

import { patchSettings } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';
import { IconList } from '@/ui/IconList';

import { useMenopauseMarker } from './useMenopauseMarker';

export function MarkerExplanationCard(): ReactElement {
  const { t } = useLingui();
  const isReached = useMenopauseMarker().status === 'reached';
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();

  async function removeMarker(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t`Remove the confirmation?`,
      message: t`Do this only if you bled during those 12 months or a date was wrong. Bleeding after them still needs a doctor’s check. Your logs stay.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChanges([patchSettings('profile', { menopauseMarkerDate: undefined })], {
        undoMessage: t`Confirmation removed`,
      });
    }
  }

  const meaning = isReached
    ? t`This usually means menopause. From now on, have any bleeding checked by a doctor.`
    : t`Menopause is only known after 12 months without any bleeding. Spotting restarts the count.`;
  return (
    <Card title={t`About the 12 months`}>
      <IconList
        items={[
          { icon: Sunset, text: meaning },
          { icon: Shield, text: t`Pregnancy may still be possible. Ask a doctor before you stop birth control.` },
          {
            icon: Pill,
            text: t`Hormone therapy and surgery on the uterus can change bleeding, which makes the count unreliable.`,
          },
        ]}
      />
      {isReached && <Button label={t`Confirmed by mistake?`} variant="soft" size="small" onPress={removeMarker} />}
    </Card>
  );
}
