import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { type ChartPage, listChartPages } from '@/domain/conceive/listChartPages';
import { listObservedOvulations, type ObservedOvulation } from '@/domain/conceive/listObservedOvulations';
import { getMedian } from '@/domain/statistics/descriptiveStatistics';
import { FERTILE_WINDOW_CAVEAT, getDayCountMessage } from '@/i18n/cycleLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { Grid } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

import { ChartLegend } from './chart/ChartLegend';
import { TemperatureChartCard } from './chart/TemperatureChartCard';
import { useTemperatureChart } from './chart/useTemperatureChart';
import { ChartingIntroductionCard } from './ChartingIntroductionCard';
import { TemperatureChartRow } from './ConceiveRows';
import { OvulationHistoryCard } from './OvulationHistoryCard';

function CurrentChartCard({ page }: { page: ChartPage }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const chart = useTemperatureChart(page);
  return (
    <TemperatureChartCard chart={chart}>
      <ChartLegend chart={chart} />
      {chart.fertileWindow && (
        <Text variant="caption" color="textMuted">
          {i18n._(FERTILE_WINDOW_CAVEAT)}
        </Text>
      )}
      <Button label={t`Open the chart`} variant="soft" size="small" onPress={() => navigation.navigate('Fertility')} />
    </TemperatureChartCard>
  );
}

function OvulationPattern({ ovulations }: { ovulations: readonly ObservedOvulation[] }): ReactElement {
  const { t, i18n } = useLingui();
  const { lutealLengthDays } = useCycleAnalysis();
  const cycleCount = ovulations.length;
  if (cycleCount === 0) {
    return (
      <Notice
        tone="fertile"
        icon={Sprout}
        title={t`Find your own ovulation day`}
        message={t`Log temperatures or ovulation tests through one whole cycle. Predictions then use your own timing.`}
      />
    );
  }
  const dayNumber = Math.round(getMedian(ovulations.map(({ cycleDay }) => cycleDay)));
  return (
    <>
      <Grid>
        <StatTile
          label={t`Usual ovulation`}
          value={t`Day ${dayNumber}`}
          caption={t({ message: plural(cycleCount, { one: 'Seen in # cycle', other: 'Seen in # cycles' }) })}
        />
        <StatTile
          label={t`Luteal phase`}
          value={i18n._(getDayCountMessage(lutealLengthDays))}
          caption={t`Used in predictions`}
        />
      </Grid>
      <OvulationHistoryCard ovulations={ovulations} />
    </>
  );
}

export function ConceiveInsights(): ReactElement {
  const { cycles } = useCycleAnalysis();
  const dayLogs = useRecords('dayLogs');
  const page = listChartPages(cycles.slice(-1), useToday()).at(-1);
  const ovulations = listObservedOvulations(cycles);
  const hasReadings =
    page !== undefined &&
    sliceByDateRange(dayLogs, page.range).some((dayLog) => dayLog.temperatureMillicelsius !== undefined);
  if (!hasReadings && ovulations.length === 0) {
    return <ChartingIntroductionCard />;
  }
  return (
    <>
      {hasReadings ? <CurrentChartCard page={page} /> : <TemperatureChartRow />}
      <OvulationPattern ovulations={ovulations} />
    </>
  );
}
