import type { Prediction } from '@/domain/cycle/cycleAnalysis';

export const FREE_PREDICTION_COUNT = 2;

/** The one place that applies the free limit, for the calendar, the forecast list, the planner and calendar sync. */
export function getVisiblePredictions(predictions: readonly Prediction[], isPremium: boolean): readonly Prediction[] {
  return isPremium ? predictions : predictions.slice(0, FREE_PREDICTION_COUNT);
}
