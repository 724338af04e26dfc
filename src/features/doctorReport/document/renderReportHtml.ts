import type { Report } from '@/domain/report/buildReport';
import { listAvailableSections } from '@/domain/report/listAvailableSections';
import type { ReportSection } from '@/domain/report/reportOptions';
import type { PageLayout } from '@/services/PdfExporter';

import { createMarkup, type MarkupValue } from './createMarkup';
import { renderCycleTable, renderTemperatures } from './cycleSections';
import { renderHotFlashes, renderIntercourse, renderMedication, renderNotes, renderSymptoms } from './dayLogSections';
import { renderKickCounts, renderPastPregnancies } from './pregnancySections';
import { renderStyleSheet } from './printStyles';
import { renderGrowth } from './renderGrowth';
import { renderSummaryPage } from './renderSummaryPage';
import type { ReportLocale } from './reportLocale';
import { SECTION_TITLES } from './reportMessages';

const SECTION_RENDERERS: Record<ReportSection, (report: Report, locale: ReportLocale) => MarkupValue> = {
  cycles: renderCycleTable,
  symptoms: renderSymptoms,
  medication: renderMedication,
  temperatures: renderTemperatures,
  kickCounts: renderKickCounts,
  growth: renderGrowth,
  hotFlashes: renderHotFlashes,
  pastPregnancies: renderPastPregnancies,
  intercourse: renderIntercourse,
  notes: renderNotes,
};

/** A self-contained document. `baseName` is its title, which PDF viewers show in place of the file name. */
export function renderReportHtml(
  report: Report,
  locale: ReportLocale,
  { pageLayout, baseName }: { pageLayout: PageLayout; baseName: string },
): string {
  const sections = listAvailableSections(report)
    .filter((section) => report.sections.includes(section))
    .map(
      (section) => createMarkup`<section>
        <h2>${locale.i18n._(SECTION_TITLES[section])}</h2>
        ${SECTION_RENDERERS[section](report, locale)}
      </section>`,
    );
  return createMarkup`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${baseName}</title>
        ${renderStyleSheet(pageLayout)}
      </head>
      <body>
        ${renderSummaryPage(report, locale)}
        ${sections.length > 0 && createMarkup`<div class="details">${sections}</div>`}
      </body>
    </html>`.source;
}
