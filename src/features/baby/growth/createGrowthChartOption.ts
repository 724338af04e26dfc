import type { EChartsOption, LineSeriesOption } from 'echarts';

import type { GrowthIndicator, Sex } from '@/domain/baby/baby';
import { MONTHS_PER_YEAR } from '@/domain/dates/months';
import {
  buildCombinedRange,
  buildPercentileCurves,
  type GrowthPoint,
  type GrowthRange,
} from '@/domain/growth/buildPercentileCurves';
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

/**
 * Draws `points` over the WHO percentile bands for `sex`, or over one band for both sexes when `sex` is absent.
 * The age axis extends at least to `ageDays`.
 */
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
  const spanDays = spanMonths * AVERAGE_DAYS_PER_MONTH;
  const curves = sex ? buildPercentileCurves(indicator, sex, spanDays) : [];

  function createLine(linePoints: readonly GrowthPoint[], style: LineSeriesOption): LineSeriesOption {
    const data = linePoints.map((point) => [point.ageDays / AVERAGE_DAYS_PER_MONTH, point.value / factor]);
    return { type: 'line', data, showSymbol: false, ...style };
  }

  // ECharts cannot stack series on two value axes, so a band is one outline along both of its curves.
  function createBand({ lowerPoints, upperPoints }: GrowthRange): LineSeriesOption {
    return createLine([...lowerPoints, ...[...upperPoints].reverse()], {
      lineStyle: { width: 0 },
      areaStyle: { color: colors.fertile, opacity: sex ? 0.1 : 0.16 },
    });
  }

  const percentileRanges = curves
    .filter(({ percentile }) => percentile < MEDIAN_PERCENTILE)
    .map((curve, index) => ({ lowerPoints: curve.points, upperPoints: curves.at(-1 - index)?.points ?? [] }));
  const bands = (sex ? percentileRanges : [buildCombinedRange(indicator, spanDays)]).map(createBand);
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
