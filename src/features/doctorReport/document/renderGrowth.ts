import { msg } from '@lingui/core/macro';

import { type Baby, GROWTH_INDICATORS, type GrowthIndicator, type GrowthMeasurement } from '@/domain/baby/baby';
import { getGrowthPercentile } from '@/domain/growth/getGrowthPercentile';
import type { Report } from '@/domain/report/buildReport';
import { formatAge, getBabyName, getPercentileMessage, GROWTH_INDICATOR_LABELS } from '@/i18n/babyLabels';

import { createMarkup, type MarkupValue } from './createMarkup';
import { renderTable } from './renderTable';
import { renderWeightChart } from './renderWeightChart';
import type { ReportLocale } from './reportLocale';

function renderGrowthValue(
  baby: Baby,
  measurement: GrowthMeasurement,
  indicator: GrowthIndicator,
  { i18n, formatWeight, formatLength }: ReportLocale,
): MarkupValue {
  const value = measurement[indicator];
  if (value === undefined) {
    return null;
  }
  const percentile = getGrowthPercentile(baby, measurement, indicator);
  return [
    indicator === 'weightGrams' ? formatWeight(value) : formatLength(value),
    percentile !== null && createMarkup`<div class="detail">${i18n._(getPercentileMessage(percentile))}</div>`,
  ];
}

export function renderGrowth({ growth }: Report, locale: ReportLocale): MarkupValue {
  const { i18n, formatDate } = locale;
  const source = i18n._(
    msg`Percentiles follow the WHO Child Growth Standards and aren’t corrected for a preterm birth.`,
  );
  const tables = growth.map(({ baby, measurements }) => {
    const name = getBabyName(i18n, baby);
    const date = formatDate(baby.birthDate, 'longWithYear');
    const rows = measurements.map((measurement) => [
      formatDate(measurement.date, 'shortWithYear'),
      formatAge(i18n, baby.birthDate, measurement.date),
      ...GROWTH_INDICATORS.map((indicator) => renderGrowthValue(baby, measurement, indicator, locale)),
    ]);
    const headers = [msg`Date`, msg`Age`, ...GROWTH_INDICATORS.map((indicator) => GROWTH_INDICATOR_LABELS[indicator])];
    return createMarkup`<h3>${i18n._(msg`${name}, date of birth ${date}`)}</h3>
      ${renderWeightChart(baby, measurements, locale)}
      ${renderTable(i18n, headers, rows)}`;
  });
  return [growth.some(({ baby }) => baby.sex) && createMarkup`<p class="introduction">${source}</p>`, tables];
}
