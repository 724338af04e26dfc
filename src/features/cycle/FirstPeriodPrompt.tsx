import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';

import { markPeriodDay } from '@/domain/dayLog/editBleeding';
import { useToday } from '@/services/TodayProvider';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Button } from '@/ui/Button';
import { useDateTimePicker } from '@/ui/dialogs/useDateTimePicker';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function FirstPeriodPrompt(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const pickDateTime = useDateTimePicker();
  const updateDayLogs = useUpdateDayLogs();

  async function logFirstPeriod(): Promise<void> {
    const date = await pickDateTime(t`When did your last period start?`, {
      mode: 'date',
      value: today,
      maximumDate: today,
    });
    if (date !== undefined) {
      await updateDayLogs([date], markPeriodDay, { undoMessage: t`Period logged` });
    }
  }

  return (
    <Column style={{ marginTop: 16 }}>
      <MoonOverHills />
      <Column gap={6} style={{ marginVertical: 8 }}>
        <Text variant="title" role="heading" align="center">{t`Log your first period`}</Text>
        <Text
          color="textMuted"
          align="center"
        >{t`One date is enough to start. Predictions get better with each cycle.`}</Text>
      </Column>
      <Button label={t`Choose the start date`} icon={Droplet} onPress={logFirstPeriod} />
      <Button
        label={t`Import from another app`}
        icon={Download}
        variant="soft"
        onPress={() => navigation.navigate('Import')}
      />
    </Column>
  );
}
