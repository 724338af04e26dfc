import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { DayLogSummary } from '@/ui/dayLog/DayLogSummary';
import { InlineAction } from '@/ui/InlineAction';
import { ListRow } from '@/ui/ListRow';

export function TodaySummaryCard(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const dayLog = useRecord('dayLogs', today);

  function openDayLog(): void {
    navigation.navigate('DayLog', { date: today });
  }

  if (!dayLog) {
    return (
      <ListRow icon={NotebookPen} title={t`How is today?`} subtitle={t`Nothing logged yet`} onPress={openDayLog} />
    );
  }
  return (
    <Card
      title={t`Logged today`}
      accessory={<InlineAction label={t`Edit`} spokenLabel={t`Edit today’s log`} onPress={openDayLog} />}
    >
      <DayLogSummary dayLog={dayLog} />
    </Card>
  );
}
