import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { LocalDate } from '@/domain/dates/localDate';
import { MAXIMUM_PAIN } from '@/domain/dayLog/dayLog';
import type { Report } from '@/domain/report/buildReport';
import { getSum } from '@/domain/statistics/descriptiveStatistics';
import { getDayCountMessage } from '@/i18n/cycleLabels';

import { listStatusFacts } from './listStatusFacts';
import type { ReportLocale } from './reportLocale';
import { formatLoggedDayShare, REPORT_TITLE } from './reportMessages';
import type { FactGroup, SummaryFact } from './summaryFact';

type Summary = { title: string; subtitle: string; absentValueText: string; groups: FactGroup[] };

function listCycleFacts({ cycleStatistics, cycles }: Report, { i18n }: ReportLocale): SummaryFact[] {
  const label = i18n._(msg`Completed cycles`);
  if (!cycleStatistics) {
    return [{ label }];
  }
  const hormonalCount = cycles.filter(({ isOnHormones, lengthDays }) => isOnHormones && lengthDays !== null).length;
  const detail = hormonalCount === 0 ? msg`Outliers included` : msg`Outliers included, ${hormonalCount} on hormones`;
  return [
    { label, value: String(cycleStatistics.cycleCount), detail: i18n._(detail) },
    { label: i18n._(msg`Median length`), value: i18n._(getDayCountMessage(cycleStatistics.medianDays)) },
    { label: i18n._(msg`Shortest cycle`), value: i18n._(getDayCountMessage(cycleStatistics.shortestDays)) },
    { label: i18n._(msg`Longest cycle`), value: i18n._(getDayCountMessage(cycleStatistics.longestDays)) },
  ];
}

function describeDayShare(
  label: MessageDescriptor,
  dayCount: number,
  report: Report,
  { i18n }: ReportLocale,
): SummaryFact {
  return {
    label: i18n._(label),
    ...(dayCount > 0 && {
      value: i18n._(getDayCountMessage(dayCount)),
      detail: formatLoggedDayShare(i18n, dayCount, report.loggedDayCount),
    }),
  };
}

function describeDates(label: MessageDescriptor, dates: LocalDate[], { i18n, formatDate }: ReportLocale): SummaryFact {
  const lastDate = dates.at(-1);
  if (lastDate === undefined) {
    return { label: i18n._(label) };
  }
  const date = formatDate(lastDate, 'shortWithYear');
  return {
    label: i18n._(label),
    value: i18n._(getDayCountMessage(dates.length)),
    detail: i18n._(msg`Spotting included. Latest: ${date}`),
  };
}

function describeHeavyDays({ heavyDayCount, ratedDayCount }: Report, { i18n }: ReportLocale): SummaryFact {
  const detail = msg({
    message: plural(ratedDayCount, { one: 'Amount logged on # day', other: 'Amount logged on # days' }),
  });
  return {
    label: i18n._(msg`Heavy bleeding`),
    ...(ratedDayCount > 0 && { value: i18n._(getDayCountMessage(heavyDayCount)), detail: i18n._(detail) }),
  };
}

function listBleedingFacts(report: Report, locale: ReportLocale): SummaryFact[] {
  const { betweenPeriods, pregnancy, postpartum, afterMenopause } = report.nonMenstrualBleeding;
  const isBirthDisclosed = report.sections.includes('pastPregnancies');
  return [
    describeDayShare(msg`Days with bleeding`, report.bleedingDayCount, report, locale),
    describeHeavyDays(report, locale),
    describeDates(msg`Between periods`, betweenPeriods, locale),
    pregnancy.length > 0 && describeDates(msg`During pregnancy`, pregnancy, locale),
    postpartum.length > 0 && isBirthDisclosed && describeDates(msg`After birth`, postpartum, locale),
    report.menopauseMarkerDate !== undefined && describeDates(msg`After menopause`, afterMenopause, locale),
  ].filter((fact) => fact !== false);
}

function listPainFacts(report: Report, locale: ReportLocale): SummaryFact[] {
  const { worstPain, medications } = report;
  return [
    {
      label: locale.i18n._(msg`Highest pain`),
      ...(worstPain && {
        value: `${worstPain.pain}/${MAXIMUM_PAIN}`,
        detail: locale.formatDate(worstPain.date, 'shortWithYear'),
      }),
    },
    describeDayShare(msg`Medication taken`, getSum(medications.map(({ count }) => count)), report, locale),
  ];
}

/** The text of page 1, for both the printed page and its preview. */
export function describeSummary(report: Report, locale: ReportLocale): Summary {
  const { i18n, formatDate } = locale;
  const startDate = formatDate(report.range.startDate, 'shortWithYear');
  const endDate = formatDate(report.range.endDate, 'shortWithYear');
  const date = formatDate(report.createdDate, 'longWithYear');
  return {
    title: i18n._(REPORT_TITLE),
    subtitle: i18n._(msg`Self-recorded, ${startDate} – ${endDate}`),
    absentValueText: i18n._(msg`Not logged`),
    groups: [
      { id: 'status', title: i18n._(msg`As of ${date}`), facts: listStatusFacts(report, locale) },
      { id: 'cycles', title: i18n._(msg`Cycles`), facts: listCycleFacts(report, locale) },
      { id: 'bleeding', title: i18n._(msg`Bleeding`), facts: listBleedingFacts(report, locale) },
      { id: 'pain', title: i18n._(msg`Pain and medication`), facts: listPainFacts(report, locale) },
    ],
  };
}
