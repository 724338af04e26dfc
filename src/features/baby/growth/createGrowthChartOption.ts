import type { EChartsOption, LineSeriesOption } from 'echarts';

import type { GrowthIndicator, Sex } from '@/domain/baby/baby';
import { MONTHS_PER_YEAR } from '@/domain/dates/months';
import { buildPercentileCurves, type GrowthPoint } from '@/domain/growth/buildPercentileCurves';
import { AVERAGE_DAYS_PER_MONTH, MAXIMUM_STANDARD_AGE_MONTHS } from '@/domain/growth/whoGrowthStandards';
import { getGrowthUnit } from '@/features/baby/displayUnits';
import type { Formats } from '@/i18n/createFormats';
import type { Palette } from '@/ui/theme/palette';

const AXIS_SPANS_MONTHS = [3, 6, MONTHS_PER_YEAR, MAXIMUM_STANDARD_AGE_MONTHS];
const MAXIMUM_AXIS_INTERVAL_COUNT = 6;
const MEDIAN_PERCENTILE = 50;

type GrowthChartInput = {
  points: readonly GrowthPoint[];
  indicator: GrowthIndicator;
  sex: Sex | undefined;
  ageDays: number;
  formats: Formats;
  colors: Palette;
};

function getAxisSpanMonths(ageDays: number): number {
  const ageMonths = ageDays / AVERAGE_DAYS_PER_MONTH;
  return (
    AXIS_SPANS_MONTHS.find((span) => span >= ageMonths) ?? Math.ceil(ageMonths / MONTHS_PER_YEAR) * MONTHS_PER_YEAR
  );
}

/** Draws `points` over the WHO percentile bands for `sex`. The age axis extends at least to `ageDays`. */
export function createGrowthChartOption({
  points,
  indicator,
  sex,
  ageDays,
  formats,
  colors,
}: GrowthChartInput): EChartsOption {
  const { factor } = getGrowthUnit(formats, indicator);
  const spanMonths = getAxisSpanMonths(ageDays);
  const curves = sex ? buildPercentileCurves(indicator, sex, spanMonths * AVERAGE_DAYS_PER_MONTH) : [];

  function createLine(linePoints: readonly GrowthPoint[], style: LineSeriesOption): LineSeriesOption {
    const data = linePoints.map((point) => [point.ageDays / AVERAGE_DAYS_PER_MONTH, point.value / factor]);
    return { type: 'line', data, showSymbol: false, ...style };
  }

  // ECharts cannot stack series on two value axes, so a band is one outline along both of its curves.
  const bands = curves
    .filter(({ percentile }) => percentile < MEDIAN_PERCENTILE)
    .map((lowerCurve, index) => {
      const upperPoints = [...(curves.at(-1 - index)?.points ?? [])].reverse();
      return createLine([...lowerCurve.points, ...upperPoints], {
        lineStyle: { width: 0 },
        areaStyle: { color: colors.fertile, opacity: 0.1 },
      });
    });
  const percentileLines = curves.map((curve) =>
    createLine(curve.points, {
      lineStyle: { color: colors.fertile, width: 1, opacity: curve.percentile === MEDIAN_PERCENTILE ? 0.9 : 0.3 },
      endLabel: { show: true, formatter: String(curve.percentile), color: colors.fertile, fontSize: 11, distance: 4 },
    }),
  );
  const measuredLine = createLine(points, {
    showSymbol: true,
    symbol: 'circle',
    symbolSize: 9,
    lineStyle: { color: colors.period, width: 2.5 },
    itemStyle: { color: colors.period, borderColor: colors.surface, borderWidth: 1.5 },
  });

  return {
    grid: { left: 30, right: 22, top: 12, bottom: 24 },
    xAxis: {
      type: 'value',
      min: 0,
      max: spanMonths,
      interval: Math.ceil(spanMonths / MAXIMUM_AXIS_INTERVAL_COUNT),
      splitLine: { show: false },
    },
    yAxis: {
      type: 'value',
      scale: true,
      minInterval: 0.5,
      axisLabel: { formatter: (value) => formats.formatNumber(value, 1) },
    },
    series: [...bands, ...percentileLines, measuredLine],
  };
}
