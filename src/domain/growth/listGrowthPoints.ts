import type { Baby, GrowthIndicator, GrowthMeasurement } from '@/domain/baby/baby';
import { getDaysBetween } from '@/domain/dates/localDate';

import type { GrowthPoint } from './buildPercentileCurves';

/** Omits a measurement that precedes `baby.birthDate`, which is possible after that date has been edited. */
export function listGrowthPoints(
  baby: Baby,
  measurements: readonly GrowthMeasurement[],
  indicator: GrowthIndicator,
): GrowthPoint[] {
  return measurements.flatMap((measurement) => {
    const value = measurement[indicator];
    const ageDays = getDaysBetween(baby.birthDate, measurement.date);
    return value === undefined || ageDays < 0 ? [] : [{ ageDays, value }];
  });
}
