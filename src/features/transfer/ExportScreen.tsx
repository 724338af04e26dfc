import { useLingui } from '@lingui/react/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { BabyLogExportCard, DayLogExportCard } from './exportCards';
import { TransferIllustration } from './TransferIllustration';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const history = useCycleHistory();
  const babyEntries = {
    feeds: useRecords('feeds'),
    diapers: useRecords('diapers'),
    sleeps: useRecords('sleeps'),
    growthMeasurements: useRecords('growthMeasurements'),
  };
  const hasDayLogs = history.dayLogs.length > 0;
  const hasBabyEntries = Object.values(babyEntries).some((entries) => entries.length > 0);
  const title = t({ message: 'Export', context: 'screen title' });

  if (!hasDayLogs && !hasBabyEntries) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={FileSpreadsheet}
          title={t`Nothing to export yet`}
          message={t`Once there is something in your log, you can take it out here as a spreadsheet.`}
        >
          <Button label={t`Log today`} onPress={() => navigation.navigate('DayLog', { date: today })} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <TransferIllustration direction="export" />
      <PageTitle title={t`Your logs are yours to take`} description={t`A CSV file opens in any spreadsheet app.`} />
      <Notice
        tone="warning"
        icon={LockOpen}
        title={t`The file is not encrypted`}
        message={t`Anyone who gets it can read it. To keep a private copy, make a backup instead.`}
      />
      {hasDayLogs && <DayLogExportCard records={history} />}
      {hasBabyEntries && <BabyLogExportCard logs={{ ...babyEntries, babies: history.babies }} />}
    </Screen>
  );
}
