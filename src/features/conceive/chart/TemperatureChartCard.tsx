import { useLingui } from '@lingui/react/macro';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TemperatureChart } from '@/domain/conceive/buildTemperatureChart';
import { isDateInRange } from '@/domain/dates/localDate';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Chart } from '@/ui/charts/Chart';
import { Tag } from '@/ui/Tag';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { getTemperatureSummaryMessage } from '../conceiveMessages';
import { ChartDaySelector, type DaySelection } from './ChartDaySelector';
import { PLOT_HEIGHT, PLOT_MARGINS } from './chartLayout';
import { createTemperatureOption } from './createTemperatureOption';
import { SignGrid } from './SignGrid';

function FertileBand({ chart, dayWidth }: { chart: TemperatureChart; dayWidth: number }): ReactElement | null {
  const { colors } = useTheme();
  const { days, fertileWindow } = chart;
  const dayIndexes = days.flatMap(({ date }, index) =>
    fertileWindow && isDateInRange(date, fertileWindow) ? index : [],
  );
  const [firstIndex] = dayIndexes;
  if (firstIndex === undefined) {
    return null;
  }
  const left = PLOT_MARGINS.left + firstIndex * dayWidth;
  return (
    <View style={[styles.band, { left, width: dayIndexes.length * dayWidth, backgroundColor: colors.fertileSoft }]} />
  );
}

/** A component of its own, so that a change of the selected day does not redraw the plot. */
function TemperaturePlot({ chart, label }: { chart: TemperatureChart; label: string }): ReactElement {
  const { colors } = useTheme();
  const formats = useFormats();
  return <Chart label={label} option={createTemperatureOption(chart, colors, formats)} height={PLOT_HEIGHT} />;
}

type TemperatureChartCardProps = PropsWithChildren<{ chart: TemperatureChart; selection?: DaySelection }>;

export function TemperatureChartCard({ chart, selection, children }: TemperatureChartCardProps): ReactElement {
  const { t, i18n } = useLingui();
  const formats = useFormats();
  const today = useToday();
  const [width, handleLayout] = useMeasuredWidth();
  const dayWidth = (width - PLOT_MARGINS.left - PLOT_MARGINS.right) / chart.days.length;
  const summaryText = i18n._(getTemperatureSummaryMessage(chart.summary, formats));
  const hasRise = chart.summary.status === 'risen';
  return (
    <Card
      title={t`Temperature`}
      subtitle={hasRise ? undefined : summaryText}
      accessory={hasRise && <Tag tone="fertile" icon={TrendingUp} label={summaryText} />}
    >
      <View onLayout={handleLayout}>
        <FertileBand chart={chart} dayWidth={dayWidth} />
        <TemperaturePlot chart={chart} label={joinLabels(t`Temperature chart`, summaryText)} />
        <SignGrid days={chart.days} dayWidth={dayWidth} />
        {selection && (
          <ChartDaySelector days={chart.days.filter(({ date }) => date <= today)} dayWidth={dayWidth} {...selection} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: 10 },
});
