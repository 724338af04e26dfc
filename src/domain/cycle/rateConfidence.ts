import type { Confidence, ConfidenceReason } from './cycleAnalysis';
import { type LengthStatistics, MAXIMUM_REGULAR_DEVIATION_DAYS } from './lengthStatistics';

export const MEDIUM_CONFIDENCE_CYCLE_COUNT = 3;
const HIGH_CONFIDENCE_CYCLE_COUNT = 6;
const HIGH_CONFIDENCE_DEVIATION_DAYS = 2;

export type ConfidenceRating = { confidence: Confidence; confidenceReason: ConfidenceReason };

type ConfidenceInput = {
  statistics: LengthStatistics;
  isOnHormones: boolean;
  isStale: boolean;
  hasRecentInterruption: boolean;
  hasLongCyclePattern: boolean;
};

function findLowConfidenceReason(input: ConfidenceInput): ConfidenceReason | null {
  if (input.isOnHormones) return 'hormones';
  if (input.isStale) return 'staleLog';
  if (input.hasRecentInterruption) return 'recentInterruption';
  if (input.hasLongCyclePattern) return 'longCycles';
  if (input.statistics.cycleCount < MEDIUM_CONFIDENCE_CYCLE_COUNT) return 'fewCycles';
  if (input.statistics.standardDeviationDays > MAXIMUM_REGULAR_DEVIATION_DAYS) return 'variableCycles';
  return null;
}

export function rateConfidence(input: ConfidenceInput): ConfidenceRating {
  const lowConfidenceReason = findLowConfidenceReason(input);
  if (lowConfidenceReason) {
    return { confidence: 'low', confidenceReason: lowConfidenceReason };
  }
  if (input.statistics.standardDeviationDays > HIGH_CONFIDENCE_DEVIATION_DAYS) {
    return { confidence: 'medium', confidenceReason: 'variableCycles' };
  }
  return input.statistics.cycleCount < HIGH_CONFIDENCE_CYCLE_COUNT
    ? { confidence: 'medium', confidenceReason: 'fewCycles' }
    : { confidence: 'high', confidenceReason: 'regularCycles' };
}
