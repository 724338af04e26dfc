import { msg } from '@lingui/core/macro';

import type { Baby, GrowthMeasurement } from '@/domain/baby/baby';
import { buildPercentileCurves, type GrowthPoint } from '@/domain/growth/buildPercentileCurves';
import { listGrowthPoints } from '@/domain/growth/listGrowthPoints';
import { AVERAGE_DAYS_PER_MONTH } from '@/domain/growth/whoGrowthStandards';
import { GRAMS_PER_KILOGRAM } from '@/domain/units/measures';

import { createMarkup, type Markup } from './createMarkup';
import { createPlot, listEvenTicks } from './createPlot';
import { WIDE_CHART_STYLE } from './printStyles';
import type { ReportLocale } from './reportLocale';

const CHART_STYLE = { ...WIDE_CHART_STYLE, height: 280 };
const MAXIMUM_MONTH_TICK_COUNT = 24;

/** Metric in every region, as WHO's charts are. Null for fewer than 2 weights. */
export function renderWeightChart(baby: Baby, measurements: GrowthMeasurement[], locale: ReportLocale): Markup | null {
  const { colors } = CHART_STYLE;
  const weights = listGrowthPoints(baby, measurements, 'weightGrams');
  if (weights.length < 2) {
    return null;
  }
  const monthCount = Math.floor(Math.max(...weights.map(({ ageDays }) => ageDays)) / AVERAGE_DAYS_PER_MONTH) + 1;
  const curves = baby.sex ? buildPercentileCurves('weightGrams', baby.sex, monthCount * AVERAGE_DAYS_PER_MONTH) : [];
  const grams = [...weights, ...curves.flatMap(({ points }) => points)].map(({ value }) => value);
  const { getX, getY, renderPlot } = createPlot(CHART_STYLE, {
    xBounds: [0, monthCount],
    yBounds: [Math.min(...grams), Math.max(...grams, Math.min(...grams) + GRAMS_PER_KILOGRAM)],
    xTicks: listEvenTicks(0, monthCount, Math.ceil(monthCount / MAXIMUM_MONTH_TICK_COUNT)),
    formatYTick: (value) => locale.formatNumber(value / GRAMS_PER_KILOGRAM, 1),
  });

  function getCoordinates({ ageDays, value }: GrowthPoint): string {
    return `${getX(ageDays / AVERAGE_DAYS_PER_MONTH)},${getY(value)}`;
  }

  const referenceLines = curves.map(({ percentile, points }) => {
    const coordinates = points.map(getCoordinates);
    return createMarkup`
      <polyline points="${coordinates.join(' ')}" fill="none" stroke="${colors.textMuted}" stroke-dasharray="2 3" />
      <text transform="translate(${coordinates.at(-1)})" x="2" y="3">${percentile}</text>`;
  });
  const weightCoordinates = weights.map(getCoordinates);
  const weightLine = createMarkup`<g fill="${colors.accent}" stroke="${colors.accent}" stroke-width="1.5">
    <polyline points="${weightCoordinates.join(' ')}" fill="none" />
    ${weightCoordinates.map((center) => createMarkup`<circle transform="translate(${center})" r="2.2" />`)}
  </g>`;
  return createMarkup`<figure>
    ${renderPlot([referenceLines, weightLine])}
    <figcaption class="detail">${locale.i18n._(msg`Weight in kg by age in months.`)}</figcaption>
  </figure>`;
}
