import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { NextReminderPreview } from './NextReminderPreview';

/** Shows discreet mode, then requests the notification permission. */
export function ReminderIntroductionSheet({ navigation }: ScreenProps<'ReminderIntroduction'>): ReactElement {
  const { t } = useLingui();
  const { reminderScheduler } = useServices();
  const patchState = usePatchSettings('reminderState');
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    await reminderScheduler.requestPermission();
    await patchState({ hasSeenIntroduction: true, problem: undefined });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Sheet title={t`How reminders will look`}>
      <Text color="textMuted">{t`They can show on your lock screen, where others may see them.`}</Text>
      <NextReminderPreview />
      <Button label={t`Continue`} isBusy={isRequesting} onPress={requestPermission} />
    </Sheet>
  );
}
