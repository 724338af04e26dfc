import type { EChartsOption, LineSeriesOption, ScatterSeriesOption } from 'echarts';

import type { ChartDay, TemperatureChart } from '@/domain/conceive/buildTemperatureChart';
import { getTemperatureAxis } from '@/domain/conceive/getTemperatureAxis';
import { fromMillicelsius } from '@/domain/units/temperature';
import type { Formats } from '@/i18n/createFormats';
import type { Palette } from '@/ui/theme/palette';

import { PLOT_MARGINS } from './chartLayout';

const DAY_LABEL_INTERVAL = 5;
const DENSE_DAY_COUNT = 30;

export function createTemperatureOption(
  { days, summary }: TemperatureChart,
  colors: Palette,
  { temperatureUnit, formatNumber }: Pick<Formats, 'temperatureUnit' | 'formatNumber'>,
): EChartsOption {
  const axis = getTemperatureAxis(
    days.flatMap(({ reading }) => reading?.millicelsius ?? []),
    temperatureUnit,
  );
  const symbolSize = days.length > DENSE_DAY_COUNT ? 5 : 6.5;

  function isDayLabeled(index: number): boolean {
    const { cycleDay } = days[index] as ChartDay;
    return cycleDay === 1 || cycleDay % DAY_LABEL_INTERVAL === 0;
  }

  // A gap or a disturbed reading is null, which breaks the line: no value is interpolated.
  const validSeries: LineSeriesOption = {
    type: 'line',
    symbol: 'circle',
    symbolSize,
    showAllSymbol: true,
    lineStyle: { color: colors.accent, width: 2 },
    itemStyle: { color: colors.surface, borderColor: colors.accent, borderWidth: 1.6 },
    data: days.map(({ reading }) => {
      if (!reading || reading.type === 'disturbed') {
        return null;
      }
      const value = fromMillicelsius(reading.millicelsius, temperatureUnit);
      return reading.type === 'raised'
        ? { value, symbolSize: symbolSize + 1.5, itemStyle: { color: colors.accent } }
        : { value };
    }),
    markLine: {
      silent: true,
      symbol: 'none',
      label: { show: false },
      lineStyle: { color: colors.fertile, width: 1.5, type: [4, 4] },
      data:
        summary.status === 'risen'
          ? [{ yAxis: fromMillicelsius(summary.rise.coverLineMillicelsius, temperatureUnit) }]
          : [],
    },
  };
  const disturbedSeries: ScatterSeriesOption = {
    type: 'scatter',
    symbol: 'triangle',
    symbolSize: 10,
    clip: false,
    itemStyle: { color: colors.warning, opacity: 1 },
    data: days.flatMap(({ reading }, index) =>
      reading?.type === 'disturbed'
        ? [[index, Math.min(axis.maximum, fromMillicelsius(reading.millicelsius, temperatureUnit))]]
        : [],
    ),
  };
  return {
    grid: { ...PLOT_MARGINS, outerBoundsMode: 'none' },
    xAxis: {
      type: 'category',
      data: days.map(({ cycleDay }) => String(cycleDay)),
      axisLabel: { interval: isDayLabeled },
    },
    yAxis: {
      type: 'value',
      min: axis.minimum,
      max: axis.maximum,
      interval: axis.step,
      axisLabel: { margin: 7, formatter: (degrees: number) => formatNumber(degrees, 1, 1) },
    },
    series: [validSeries, disturbedSeries],
  };
}
