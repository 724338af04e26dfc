import type { I18n } from '@lingui/core';

import type { Baby, GrowthIndicator, GrowthMeasurement } from '@/domain/baby/baby';
import type { LocalDate } from '@/domain/dates/localDate';
import { getGrowthPercentile } from '@/domain/growth/getGrowthPercentile';
import { getGrowthUnit } from '@/features/baby/displayUnits';
import { getPercentileMessage, GROWTH_INDICATOR_LABELS } from '@/i18n/babyLabels';
import type { Formats } from '@/i18n/createFormats';

export type GrowthReading = { date: LocalDate; label: string; valueText: string; percentileText: string | undefined };

type ReadingSource = { baby: Baby; measurement: GrowthMeasurement; indicator: GrowthIndicator };

/** Undefined when `measurement` lacks `indicator`. */
export function describeReading(
  i18n: I18n,
  formats: Formats,
  { baby, measurement, indicator }: ReadingSource,
): GrowthReading | undefined {
  const value = measurement[indicator];
  if (value === undefined) {
    return undefined;
  }
  const percentile = getGrowthPercentile(baby, measurement, indicator);
  return {
    date: measurement.date,
    label: i18n._(GROWTH_INDICATOR_LABELS[indicator]),
    valueText: getGrowthUnit(formats, indicator).formatQuantity(value),
    percentileText: percentile === null ? undefined : i18n._(getPercentileMessage(percentile)),
  };
}
