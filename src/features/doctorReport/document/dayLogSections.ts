import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Occurrence } from '@/domain/collections/countOccurrences';
import type { LocalDate } from '@/domain/dates/localDate';
import { getDayOfMonth, getMonthStart } from '@/domain/dates/months';
import type { Symptom } from '@/domain/dayLog/symptoms';
import type { Report } from '@/domain/report/buildReport';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { getSymptomLabel, MOOD_LABELS } from '@/i18n/dayLogLabels';

import { createMarkup, type MarkupValue } from './createMarkup';
import { renderTable } from './renderTable';
import type { ReportLocale } from './reportLocale';
import { formatLoggedDayShare } from './reportMessages';

function renderFrequencies(
  header: MessageDescriptor,
  occurrences: Occurrence<string>[],
  { loggedDayCount }: Report,
  { i18n }: ReportLocale,
): MarkupValue {
  return renderTable(
    i18n,
    [header, msg`How often`, msg`Share of logged days`],
    occurrences.map(({ value, count }) => [
      value,
      formatLoggedDayShare(i18n, count, loggedDayCount),
      createMarkup`<div class="share"><div style="width: ${Math.round((100 * count) / loggedDayCount)}%"></div></div>`,
    ]),
  );
}

function renderSymptomTable(symptoms: Occurrence<Symptom>[], report: Report, locale: ReportLocale): MarkupValue {
  const occurrences = symptoms.map(({ value, count }) => ({ value: getSymptomLabel(locale.i18n, value), count }));
  return renderFrequencies(msg`Symptoms`, occurrences, report, locale);
}

export function renderSymptoms(report: Report, locale: ReportLocale): MarkupValue {
  const moods = report.moods.map(({ value, count }) => ({ value: locale.i18n._(MOOD_LABELS[value]), count }));
  return [renderSymptomTable(report.symptoms, report, locale), renderFrequencies(msg`Mood`, moods, report, locale)];
}

export function renderMedication(report: Report, locale: ReportLocale): MarkupValue {
  return renderFrequencies(msg`Name and dose`, report.medications, report, locale);
}

export function renderHotFlashes(report: Report, { i18n, formatDateTitle, formatNumber }: ReportLocale): MarkupValue {
  return renderTable(
    i18n,
    [msg`Month`, msg`Days counted`, msg`Average per day`, msg`Most in one day`, msg`Hormone therapy`],
    report.hotFlashMonths.map((month) => [
      formatDateTitle(month.startDate, 'monthWithYear'),
      month.countedDayCount,
      formatNumber(month.meanCount, 1, 1),
      month.maximumCount,
      month.hormoneTherapyDayCount > 0 ? i18n._(getDayCountMessage(month.hormoneTherapyDayCount)) : null,
    ]),
  );
}

export function renderIntercourse(report: Report, locale: ReportLocale): MarkupValue {
  const daysByMonth = new Map<LocalDate, number[]>();
  for (const date of report.intercourseDates) {
    const month = getMonthStart(date);
    daysByMonth.set(month, [...(daysByMonth.get(month) ?? []), getDayOfMonth(date)]);
  }
  const table = renderTable(
    locale.i18n,
    [msg`Month`, msg`Days of the month with sex`],
    [...daysByMonth].map(([month, days]) => [locale.formatDateTitle(month, 'monthWithYear'), days.join(', ')]),
  );
  return createMarkup`<div class="dated">${table}</div>${renderSymptomTable(report.sexualSymptoms, report, locale)}`;
}

export function renderNotes({ notes }: Report, { i18n, formatDate }: ReportLocale): MarkupValue {
  const rows = notes.map(({ date, note }) => [formatDate(date, 'shortWithYear'), note]);
  return createMarkup`<div class="dated">${renderTable(i18n, [msg`Date`, msg`Note`], rows)}</div>`;
}
