import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import type { ReactElement } from 'react';

import { listOvulationTests, type OvulationTest } from '@/domain/conceive/listOvulationTests';
import { getCycleDay } from '@/domain/cycle/getCycleDay';
import { TEST_RESULT_LABELS } from '@/i18n/dayLogLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { ScreenList } from '@/ui/screen/ScreenList';
import { Section } from '@/ui/Section';

import { TestStrip } from './TestStrip';

function CycleHeading({ cycle }: Pick<OvulationTest, 'cycle'>): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  if (!cycle) {
    return <Section title={t`No cycle logged`} />;
  }
  const date = formatDate(cycle.startDate, 'shortWithYear');
  return <Section title={cycle.endDate === null ? t`This cycle` : t`Cycle from ${date}`} />;
}

function TestRow({ test, isFirstOfCycle }: { test: OvulationTest; isFirstOfCycle: boolean }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { date, result, cycle } = test;
  const cycleDay = cycle && getCycleDay(cycle.startDate, date);
  return (
    <Column gap={10} style={{ paddingBottom: 8 }}>
      {isFirstOfCycle && <CycleHeading cycle={cycle} />}
      <ListRow
        title={i18n._(TEST_RESULT_LABELS[result])}
        subtitle={
          cycleDay === undefined
            ? formatDate(date, 'shortWithYear')
            : `${formatDate(date, 'shortWithWeekday')} · ${t`Cycle day ${cycleDay}`}`
        }
        trailing={<TestStrip result={result} width={84} />}
        onPress={() => navigation.navigate('OvulationTestForm', { date })}
      />
    </Column>
  );
}

export function OvulationTestsScreen({ navigation }: ScreenProps<'OvulationTests'>): ReactElement {
  const { t } = useLingui();
  const tests = listOvulationTests(useRecords('dayLogs'), useCycleAnalysis().cycles);
  return (
    <Screen
      title={t`Ovulation tests`}
      isScrollable={false}
      footer={<Button label={t`Add a test`} icon={Plus} onPress={() => navigation.navigate('OvulationTestForm')} />}
    >
      <ScreenList
        visibleRowCount={9}
        data={tests}
        keyExtractor={(test) => test.date}
        renderItem={({ item, index }) => (
          <TestRow test={item} isFirstOfCycle={index === 0 || tests[index - 1]?.cycle !== item.cycle} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={TestTube}
            tone="fertile"
            title={t`No tests yet`}
            message={t`Start a few days before your fertile window. Ovulation usually follows the first positive test by about a day.`}
          />
        }
      />
    </Screen>
  );
}
