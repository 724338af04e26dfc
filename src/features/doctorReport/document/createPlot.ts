import type { Palette } from '@/ui/theme/palette';

import { createMarkup, type Markup, type MarkupValue } from './createMarkup';

const PADDING = { left: 34, right: 14, top: 16, bottom: 20 };
const MAXIMUM_INTERVAL_COUNT = 5;

export type ChartStyle = { width: number; height: number; colors: Palette; fontFamily: string };

type Bounds = [minimum: number, maximum: number];

type Tick = { value: number; label: string };

type PlotOptions = {
  xBounds: Bounds;
  /** Widened to round ticks. The maximum must exceed the minimum. */
  yBounds: Bounds;
  xTicks: Tick[];
  formatYTick: (value: number) => string;
};

type Plot = {
  getX: (value: number) => number;
  getY: (value: number) => number;
  /** An SVG element with the grid and the tick labels, and `content` above them. */
  renderPlot: (content: MarkupValue) => Markup;
};

export function listEvenTicks(minimum: number, maximum: number, step: number): Tick[] {
  return Array.from({ length: Math.floor((maximum - minimum) / step) + 1 }, (_, index) => {
    const value = minimum + index * step;
    return { value, label: String(value) };
  });
}

function getTickStep([minimum, maximum]: Bounds): number {
  const minimumStep = (maximum - minimum) / MAXIMUM_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
}

function createScale([minimum, maximum]: Bounds, start: number, end: number): (value: number) => number {
  return (value) => Math.round((start + ((value - minimum) / (maximum - minimum)) * (end - start)) * 10) / 10;
}

export function createPlot(style: ChartStyle, { xBounds, yBounds, xTicks, formatYTick }: PlotOptions): Plot {
  const { width, height, colors, fontFamily } = style;
  const step = getTickStep(yBounds);
  const firstTickIndex = Math.floor(yBounds[0] / step);
  const lastTickIndex = Math.ceil(yBounds[1] / step);
  const yTicks = Array.from(
    { length: lastTickIndex - firstTickIndex + 1 },
    (_, index) => (firstTickIndex + index) * step,
  );
  const getX = createScale(xBounds, PADDING.left, width - PADDING.right);
  const getY = createScale([firstTickIndex * step, lastTickIndex * step], height - PADDING.bottom, PADDING.top);

  const yAxis = yTicks.map(
    (value) => createMarkup`
      <path d="M${PADDING.left} ${getY(value)}H${width - PADDING.right}" stroke="${colors.border}" />
      <text x="${PADDING.left - 6}" y="${getY(value) + 3}" text-anchor="end">${formatYTick(value)}</text>`,
  );
  const xAxis = xTicks.map(
    ({ value, label }) => createMarkup`<text x="${getX(value)}" y="${height - 5}" text-anchor="middle">${label}</text>`,
  );
  return {
    getX,
    getY,
    renderPlot: (content) =>
      createMarkup`<svg viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">
        <g font-family="${fontFamily}" font-size="10" fill="${colors.textMuted}">${yAxis}${xAxis}${content}</g>
      </svg>`,
  };
}
