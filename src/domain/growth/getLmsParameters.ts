import type { GrowthIndicator, Sex } from '@/domain/baby/baby';
import { findPartitionIndex } from '@/domain/collections/binarySearch';
import { clampNumber } from '@/domain/units/limits';
import { GRAMS_PER_KILOGRAM, MILLIMETERS_PER_CENTIMETER } from '@/domain/units/measures';

import { LMS_TABLES, TABLE_AGES_DAYS } from './whoGrowthStandards';

/** The Box–Cox power (L), the median (M) in grams or millimeters, and the coefficient of variation (S). */
export type LmsParameters = { power: number; median: number; variation: number };

type Triple = [number, number, number];

/** Evaluates at `ageDays` the quadratic through three points, in Newton's form. */
function interpolateQuadratic(agesDays: Triple, values: Triple, ageDays: number): number {
  const firstSlope = (values[1] - values[0]) / (agesDays[1] - agesDays[0]);
  const secondSlope = (values[2] - values[1]) / (agesDays[2] - agesDays[1]);
  const curvature = (secondSlope - firstSlope) / (agesDays[2] - agesDays[0]);
  return values[0] + (ageDays - agesDays[0]) * (firstSlope + curvature * (ageDays - agesDays[1]));
}

/** Interpolates between the published ages. Null when `ageDays` is outside 0 to 24 months. */
export function getLmsParameters(indicator: GrowthIndicator, sex: Sex, ageDays: number): LmsParameters | null {
  const nextIndex = findPartitionIndex(TABLE_AGES_DAYS, (tableAgeDays) => tableAgeDays >= ageDays);
  if (ageDays < 0 || nextIndex === TABLE_AGES_DAYS.length) {
    return null;
  }
  const startIndex = clampNumber(nextIndex - 1, 0, TABLE_AGES_DAYS.length - 3);

  function sliceTriple(values: number[]): Triple {
    return values.slice(startIndex, startIndex + 3) as Triple;
  }

  function interpolateValue(values: number[]): number {
    return interpolateQuadratic(sliceTriple(TABLE_AGES_DAYS), sliceTriple(values), ageDays);
  }

  const { powers, medians, variations } = LMS_TABLES[indicator][sex];
  const unitFactor = indicator === 'weightGrams' ? GRAMS_PER_KILOGRAM : MILLIMETERS_PER_CENTIMETER;
  return {
    power: powers ? interpolateValue(powers) : 1,
    median: interpolateValue(medians) * unitFactor,
    variation: interpolateValue(variations),
  };
}
