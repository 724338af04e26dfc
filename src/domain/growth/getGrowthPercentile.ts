import type { Baby, GrowthIndicator, GrowthMeasurement } from '@/domain/baby/baby';
import { getDaysBetween } from '@/domain/dates/localDate';
import { getNormalCumulativeProbability } from '@/domain/statistics/getNormalCumulativeProbability';

import { getLmsParameters } from './getLmsParameters';

/**
 * The unrounded WHO percentile, from 0 to 100. Null when `measurement` lacks `indicator`, `baby.sex` is absent, or
 * the age is outside 0 to 24 months. The age is not corrected for a preterm birth.
 */
export function getGrowthPercentile(
  baby: Baby,
  measurement: GrowthMeasurement,
  indicator: GrowthIndicator,
): number | null {
  const value = measurement[indicator];
  const parameters =
    baby.sex && getLmsParameters(indicator, baby.sex, getDaysBetween(baby.birthDate, measurement.date));
  if (value === undefined || !parameters) {
    return null;
  }
  // `power` changes sign between two days but is nonzero on each whole day.
  const { power, median, variation } = parameters;
  const zScore = ((value / median) ** power - 1) / (power * variation);
  return 100 * getNormalCumulativeProbability(zScore);
}
