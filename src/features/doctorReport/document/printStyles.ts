import type { PageLayout } from '@/services/PdfExporter';
import { DEFAULT_PALETTES } from '@/ui/theme/palette';

import { createMarkup, type Markup } from './createMarkup';
import type { ChartStyle } from './createPlot';

// System fonts cover all seven languages, and whatever script a note is written in, with nothing to load.
const FONT_FAMILY = 'Helvetica Neue, Roboto, Arial, sans-serif';
const COLORS = DEFAULT_PALETTES.light;

export const WIDE_CHART_STYLE: ChartStyle = { width: 680, height: 170, colors: COLORS, fontFamily: FONT_FAMILY };
export const HALF_CHART_STYLE: ChartStyle = { ...WIDE_CHART_STYLE, width: 330, height: 140 };

export function renderStyleSheet({ widthPoints, heightPoints, marginPoints }: PageLayout): Markup {
  return createMarkup`<style>
    @page {
      size: ${widthPoints}pt ${heightPoints}pt;
      margin: ${marginPoints}pt;
      @bottom-right { content: counter(page) " / " counter(pages); font: 10px ${FONT_FAMILY}; }
    }
    @media screen { html { max-width: 690px; margin: 40px auto; background: white; } }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 12px/1.4 ${FONT_FAMILY}; color: ${COLORS.text}; -webkit-text-size-adjust: none; }
    h1, h2 { font-family: Georgia, Noto Serif, serif; font-weight: normal; }
    h1 { font-size: 28px; }
    h2 { font-size: 17px; padding-bottom: 4px; border-bottom: 1px solid ${COLORS.accent}; color: ${COLORS.accent}; }
    h3 { font-size: 13px; margin-top: 12px; }
    h2, h3, .introduction { break-after: avoid; }
    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px; margin-bottom: 24px; }
    header strong { font-size: 14px; }
    section { margin-bottom: 22px; orphans: 1; widows: 1; }
    section:last-child { margin-bottom: 0; }
    .name-line { flex: 0 0 200px; border-top: 1px solid ${COLORS.textMuted}; padding-top: 2px; }
    .facts { display: flex; gap: 16px; margin-top: 10px; }
    .facts > div { flex: 0 1 calc(25% - 12px); }
    section:first-of-type dt { white-space: nowrap; }
    .value { font-size: 19px; font-weight: bold; line-height: 1.3; }
    .absent { font-size: 14px; line-height: 25px; color: ${COLORS.textMuted}; }
    .detail, .introduction, .name-line { font-size: 11px; color: ${COLORS.textMuted}; }
    .introduction, figure { margin-top: 8px; }
    .details { break-before: page; }
    figure, tr { break-inside: avoid; }
    figure.half { display: inline-block; width: 50%; padding-right: 8px; vertical-align: top; }
    svg { display: block; width: 100%; height: auto; }
    table { width: 100%; margin-top: 4px; border-collapse: collapse; table-layout: fixed; }
    table + table { margin-top: 14px; }
    th, td { padding: 5px 10px 5px 0; border-bottom: 1px solid ${COLORS.border}; text-align: left; }
    th { font-size: 11px; vertical-align: bottom; }
    td { vertical-align: top; white-space: pre-wrap; overflow-wrap: anywhere; }
    .dated th:first-child { width: 130px; }
    .share { height: 7px; margin-top: 5px; background: ${COLORS.surfaceMuted}; }
    .share > div { height: 100%; min-width: 2px; background: ${COLORS.accent}; }
  </style>`;
}
