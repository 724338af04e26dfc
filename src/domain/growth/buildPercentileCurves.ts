import type { GrowthIndicator, Sex } from '@/domain/baby/baby';

import { getLmsParameters, type LmsParameters } from './getLmsParameters';
import { TABLE_AGES_DAYS } from './whoGrowthStandards';

const CURVE_DEFINITIONS = [
  { percentile: 3, zScore: -1.880794 },
  { percentile: 15, zScore: -1.036433 },
  { percentile: 50, zScore: 0 },
  { percentile: 85, zScore: 1.036433 },
  { percentile: 97, zScore: 1.880794 },
];

/** `value` is in grams or millimeters. */
export type GrowthPoint = { ageDays: number; value: number };

export type GrowthRange = { lowerPoints: GrowthPoint[]; upperPoints: GrowthPoint[] };

type PercentileCurve = { percentile: number; points: GrowthPoint[] };

export function getValueAtZScore({ power, median, variation }: LmsParameters, zScore: number): number {
  return median * (1 + power * variation * zScore) ** (1 / power);
}

/** The curves of WHO's charts in ascending order, from birth to `maximumAgeDays` or 24 months if that is earlier. */
export function buildPercentileCurves(indicator: GrowthIndicator, sex: Sex, maximumAgeDays: number): PercentileCurve[] {
  const agesDays = [...TABLE_AGES_DAYS.filter((ageDays) => ageDays < maximumAgeDays), maximumAgeDays];
  return CURVE_DEFINITIONS.map(({ percentile, zScore }) => ({
    percentile,
    points: agesDays.flatMap((ageDays) => {
      const parameters = getLmsParameters(indicator, sex, ageDays);
      return parameters ? [{ ageDays, value: getValueAtZScore(parameters, zScore) }] : [];
    }),
  }));
}

/** From the 3rd percentile for girls to the 97th for boys, which contains the curves of both sexes. */
export function buildCombinedRange(indicator: GrowthIndicator, maximumAgeDays: number): GrowthRange {
  return {
    lowerPoints: buildPercentileCurves(indicator, 'female', maximumAgeDays).at(0)?.points ?? [],
    upperPoints: buildPercentileCurves(indicator, 'male', maximumAgeDays).at(-1)?.points ?? [],
  };
}
