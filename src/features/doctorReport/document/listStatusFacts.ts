import { msg, plural } from '@lingui/core/macro';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { getDueDate, getGestationalAge } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import type { Report } from '@/domain/report/buildReport';
import { METHOD_LABELS } from '@/i18n/contraceptionLabels';
import { getDaysAgoMessage } from '@/i18n/cycleLabels';

import type { ReportLocale } from './reportLocale';
import { getWeeksAndDaysMessage } from './reportMessages';
import type { SummaryFact } from './summaryFact';

function describeLastPeriod({ lastPeriodStartDate, createdDate }: Report, locale: ReportLocale): SummaryFact {
  const { i18n, formatDate } = locale;
  const label = i18n._(msg`First day of the last period`);
  if (lastPeriodStartDate === undefined) {
    return { label };
  }
  const dayCount = getDaysBetween(lastPeriodStartDate, createdDate);
  return {
    label,
    value: formatDate(lastPeriodStartDate, 'shortWithYear'),
    detail: i18n._(dayCount === 0 ? msg`Today` : getDaysAgoMessage(dayCount)),
  };
}

function describeContraception(course: ContraceptionCourse | undefined, locale: ReportLocale): SummaryFact {
  const { i18n, formatDate } = locale;
  const label = i18n._(msg`Birth control`);
  if (!course) {
    return { label };
  }
  const date = formatDate(course.startDate, 'shortWithYear');
  const startText = i18n._(msg`Since ${date}`);
  if (!course.pill) {
    return { label, value: i18n._(METHOD_LABELS[course.method]), detail: startText };
  }
  const { type, activeDayCount, breakDayCount } = course.pill;
  const regimenText = breakDayCount === 0 ? i18n._(msg`No break`) : `${activeDayCount}/${breakDayCount}`;
  return {
    label,
    value: i18n._(type === 'combined' ? msg`Combined pill` : msg`Progestin-only pill`),
    detail: `${regimenText} · ${startText}`,
  };
}

function describePregnancy(pregnancy: Pregnancy, date: LocalDate, { i18n, formatDate }: ReportLocale): SummaryFact[] {
  const { babyCount } = pregnancy;
  const dueDate = getDueDate(pregnancy);
  const babyCountText = i18n._(msg({ message: plural(babyCount, { one: '# baby', other: '# babies' }) }));
  return [
    {
      label: i18n._(msg`Pregnancy`),
      value: i18n._(getWeeksAndDaysMessage(getGestationalAge(pregnancy, date))),
      detail: babyCount > 1 ? babyCountText : undefined,
    },
    {
      label: i18n._(msg`Due date`),
      value: formatDate(dueDate, 'shortWithYear'),
      detail: i18n._(getWeeksAndDaysMessage(getGestationalAge(pregnancy, dueDate))),
    },
  ];
}

export function listStatusFacts(report: Report, locale: ReportLocale): SummaryFact[] {
  const { ongoingPregnancy, activeCourse, menopauseMarkerDate } = report;
  const facts = [describeLastPeriod(report, locale)];
  if (ongoingPregnancy) {
    facts.push(...describePregnancy(ongoingPregnancy, report.createdDate, locale));
  }
  if (activeCourse || !ongoingPregnancy) {
    facts.push(describeContraception(activeCourse, locale));
  }
  if (menopauseMarkerDate !== undefined) {
    facts.push({
      label: locale.i18n._(msg`12 months without a period`),
      value: locale.formatDate(menopauseMarkerDate, 'shortWithYear'),
    });
  }
  return facts;
}
