import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { EChartsOption } from 'echarts';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { isEligibleCycle } from '@/domain/cycle/cyclePredicates';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Card } from '@/ui/Card';
import { Chart } from '@/ui/charts/Chart';
import { ListRow } from '@/ui/ListRow';
import type { Palette } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';
import { useIsCompact } from '@/ui/useIsCompact';

const CHART_HEIGHT = 172;
const CHART_CYCLE_COUNT = 8;
const COMPACT_CHART_CYCLE_COUNT = 6;
const MINIMUM_CYCLE_COUNT = 2;
// Keeps a difference of one day from filling the chart.
const MINIMUM_SCALE_DAYS = 2;

type LengthPoint = { dateLabel: string; lengthDays: number };

/** Each cycle is a stem from the usual length to its own length. */
function createChartOption(points: readonly LengthPoint[], usualLengthDays: number, colors: Palette): EChartsOption {
  const differences = points.map(({ lengthDays }) => lengthDays - usualLengthDays);
  return {
    grid: { left: 0, right: 0, top: 28, bottom: 62, outerBoundsMode: 'none' },
    xAxis: {
      type: 'category',
      data: points.map(({ dateLabel }) => dateLabel),
      axisLabel: { interval: 0, margin: 30, lineHeight: 15 },
    },
    yAxis: {
      type: 'value',
      show: false,
      min: Math.min(-MINIMUM_SCALE_DAYS, ...differences),
      max: Math.max(MINIMUM_SCALE_DAYS, ...differences),
    },
    series: [
      {
        type: 'bar',
        data: differences,
        barWidth: 8,
        itemStyle: { color: colors.luteal, borderRadius: 4 },
        markLine: {
          z: 1,
          symbol: 'none',
          label: { show: false },
          lineStyle: { color: colors.textMuted, opacity: 0.4 },
          data: [{ yAxis: 0 }],
        },
      },
      {
        type: 'scatter',
        z: 3,
        data: differences.map((value) => ({ value, label: { position: value < 0 ? 'bottom' : 'top' } })),
        symbolSize: 13,
        itemStyle: { color: colors.accent, opacity: 1 },
        label: {
          show: true,
          formatter: ({ value }) => String(Number(value) + usualLengthDays),
          color: colors.text,
          fontFamily: FONT_FAMILIES.semiBold,
          fontSize: 13,
        },
      },
    ],
  };
}

export function CycleLengthCard(): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const { cycles, usualLengthDays } = useCycleAnalysis();
  const cycleCount = useIsCompact() ? COMPACT_CHART_CYCLE_COUNT : CHART_CYCLE_COUNT;
  const points = cycles
    .filter(isEligibleCycle)
    .slice(-cycleCount)
    .map(({ startDate, lengthDays }) => ({
      dateLabel: `${formatDate(startDate, 'day')}\n${formatDate(startDate, 'monthShort')}`,
      lengthDays,
    }));
  if (points.length < MINIMUM_CYCLE_COUNT) {
    return (
      <ListRow
        icon={ChartLine}
        title={t`Cycle length`}
        subtitle={t`The chart appears after two complete natural cycles.`}
      />
    );
  }
  const lengths = points.map(({ lengthDays }) => lengthDays);
  const lengthList = lengths.join(', ');
  const dayCount = Math.max(...lengths) - Math.min(...lengths);
  return (
    <Card
      title={t`Cycle length`}
      accessory={
        dayCount === 0
          ? t`The same each time`
          : t({ message: plural(dayCount, { one: 'Varies by # day', other: 'Varies by # days' }) })
      }
      gap={4}
    >
      <Chart
        label={t`Cycle lengths in days, oldest first: ${lengthList}`}
        option={createChartOption(points, Math.round(usualLengthDays), colors)}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}
