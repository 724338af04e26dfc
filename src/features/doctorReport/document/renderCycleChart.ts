import { msg } from '@lingui/core/macro';

import type { LocalDate } from '@/domain/dates/localDate';
import { getYear } from '@/domain/dates/months';
import type { ReportCycle } from '@/domain/report/listReportCycles';

import { createMarkup, type Markup } from './createMarkup';
import { type ChartStyle, createPlot } from './createPlot';
import type { ReportLocale } from './reportLocale';

const DATE_LABEL_WIDTH = 62;
const MINIMUM_LABELED_SLOT_WIDTH = 19;
const MAXIMUM_BAR_WIDTH = 34;
const MAXIMUM_DATED_BAR_COUNT = 14;

export function describeCycleChart(cycles: readonly ReportCycle[], { i18n }: ReportLocale): string {
  const legend = i18n._(msg`One bar per cycle, in days. The solid base is the period.`);
  const hormonesLegend = i18n._(msg`Dashed bars are cycles on hormonal birth control.`);
  return cycles.some(({ isOnHormones }) => isOnHormones) ? `${legend} ${hormonesLegend}` : legend;
}

/** One bar per complete cycle, of which `cycles` must have at least one. Outlines keep it legible in grayscale. */
export function renderCycleChart(cycles: readonly ReportCycle[], style: ChartStyle, locale: ReportLocale): Markup {
  const { colors } = style;
  const bars = cycles.flatMap(({ lengthDays, ...cycle }) => (lengthDays === null ? [] : { ...cycle, lengthDays }));
  const labelInterval = Math.ceil(bars.length / Math.floor(style.width / DATE_LABEL_WIDTH));

  function formatStartDate(date: LocalDate): string {
    return bars.length <= MAXIMUM_DATED_BAR_COUNT
      ? locale.formatDate(date, 'short')
      : `${locale.formatDate(date, 'monthShort')} ${getYear(date)}`;
  }

  const { getX, getY, renderPlot } = createPlot(style, {
    xBounds: [-0.5, bars.length - 0.5],
    yBounds: [0, Math.max(...bars.map(({ lengthDays }) => lengthDays))],
    xTicks: bars.flatMap(({ startDate }, index) =>
      index % labelInterval === 0 && index + labelInterval / 2 < bars.length
        ? { value: index, label: formatStartDate(startDate) }
        : [],
    ),
    formatYTick: (value) => locale.formatNumber(value, 1),
  });
  const slotWidth = getX(1) - getX(0);
  const barWidth = Math.min(MAXIMUM_BAR_WIDTH, slotWidth * 0.7);

  function getBarPath(index: number, dayCount: number): string {
    return `M${getX(index) - barWidth / 2} ${getY(0)}V${getY(dayCount)}h${barWidth}V${getY(0)}Z`;
  }

  /** The rectangle hides a grid line that would strike through the digits. */
  function renderLengthLabel(index: number, lengthDays: number): Markup {
    const [x, y] = [getX(index), getY(lengthDays)];
    return createMarkup`<rect x="${x - MINIMUM_LABELED_SLOT_WIDTH / 2}" y="${y - 14}"
        width="${MINIMUM_LABELED_SLOT_WIDTH}" height="12" fill="${colors.surface}" />
      <text x="${x}" y="${y - 4}" text-anchor="middle" font-size="11" fill="${colors.text}">${lengthDays}</text>`;
  }

  return renderPlot(
    bars.map(({ lengthDays, periodLengthDays, isOnHormones }, index) => [
      createMarkup`<path d="${getBarPath(index, lengthDays)}" fill="${isOnHormones ? colors.surface : colors.accentSoft}"
        stroke="${colors.accent}" stroke-width="${Math.min(1, barWidth / 8)}"
        stroke-dasharray="${isOnHormones ? '3 2' : 'none'}" />`,
      periodLengthDays !== null &&
        createMarkup`<path d="${getBarPath(index, periodLengthDays)}" fill="${colors.period}" />`,
      slotWidth >= MINIMUM_LABELED_SLOT_WIDTH && renderLengthLabel(index, lengthDays),
    ]),
  );
}
