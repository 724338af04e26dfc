import { msg } from '@lingui/core/macro';

import { APP_NAME } from '@/domain/appName';
import type { Report } from '@/domain/report/buildReport';

import { createMarkup, type Markup } from './createMarkup';
import { describeSummary } from './describeSummary';
import { WIDE_CHART_STYLE } from './printStyles';
import { describeCycleChart, renderCycleChart } from './renderCycleChart';
import type { ReportLocale } from './reportLocale';
import type { SummaryFact } from './summaryFact';

function renderFact({ label, value, detail }: SummaryFact, absentValueText: string): Markup {
  return createMarkup`<div>
    <dt>${label}</dt>
    <dd class="${value === undefined ? 'absent' : 'value'}">${value ?? absentValueText}</dd>
    <dd class="detail">${detail}</dd>
  </div>`;
}

export function renderSummaryPage(report: Report, locale: ReportLocale): Markup {
  const { i18n } = locale;
  const { title, subtitle, absentValueText, groups } = describeSummary(report, locale);
  const disclaimer = i18n._(
    msg`Entered by the user in ${APP_NAME} and not checked by a clinician. The user chose what to include, and a day without an entry says nothing about that day. This report is not a diagnosis.`,
  );
  const chart =
    report.cycleStatistics &&
    createMarkup`<figure>
      ${renderCycleChart(report.cycles, WIDE_CHART_STYLE, locale)}
      <figcaption class="detail">${describeCycleChart(report.cycles, locale)}</figcaption>
    </figure>`;
  const sections = groups.map(
    (group) => createMarkup`<section>
      <h2>${group.title}</h2>
      <dl class="facts">${group.facts.map((fact) => renderFact(fact, absentValueText))}</dl>
      ${group.id === 'cycles' && chart}
    </section>`,
  );
  return createMarkup`
    <header>
      <div><h1>${title}</h1><strong>${subtitle}</strong></div>
      <div class="name-line">${i18n._(msg`Name and date of birth`)}</div>
    </header>
    ${sections}
    <p class="detail">${disclaimer}</p>`;
}
