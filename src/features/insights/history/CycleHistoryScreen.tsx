import { useLingui } from '@lingui/react/macro';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { hasProbableMissedPeriod } from '@/domain/review/missedPeriod';
import { MissedPeriodQuestion } from '@/features/insights/MissedPeriodQuestion';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { CycleLegend } from '@/ui/charts/CycleLegend';
import { AddPeriodDatesButton } from '@/ui/dayLog/AddPeriodDatesButton';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { ScreenList } from '@/ui/screen/ScreenList';
import { Text } from '@/ui/Text';
import { SCREEN_GUTTER } from '@/ui/theme/metrics';

import { CycleRow } from './CycleRow';
import { getScaleDays } from './getScaleDays';

function HistoryItem({ cycle, scaleDays }: { cycle: Cycle; scaleDays: number }): ReactElement {
  return (
    <Column gap={8} style={styles.item}>
      <CycleRow cycle={cycle} scaleDays={scaleDays} />
      {hasProbableMissedPeriod(cycle) && <MissedPeriodQuestion cycle={cycle} />}
    </Column>
  );
}

export function CycleHistoryScreen(): ReactElement {
  const { t } = useLingui();
  const { cycles } = useCycleAnalysis();
  const scaleDays = getScaleDays(cycles, useToday());
  if (cycles.length === 0) {
    return (
      <Screen title={t`Cycle history`}>
        <EmptyState
          icon={RotateCcwClock}
          title={t`No cycles yet`}
          message={t`Each period you log starts a cycle, and each cycle gets a bar here.`}
        >
          <AddPeriodDatesButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t`Cycle history`} isScrollable={false}>
      <ScreenList
        visibleRowCount={8}
        data={[...cycles].reverse()}
        keyExtractor={(cycle) => cycle.startDate}
        renderItem={({ item }) => <HistoryItem cycle={item} scaleDays={scaleDays} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap={8} style={styles.header}>
            <Text
              color="textMuted"
              align="center"
            >{t`Open a cycle to review it, or to choose whether it counts in predictions.`}</Text>
            <CycleLegend hasFertileWindow={cycles.some((cycle) => cycle.fertileWindow !== null)} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_GUTTER },
  header: { paddingTop: 4, paddingBottom: 16 },
  item: { paddingBottom: 8 },
});
