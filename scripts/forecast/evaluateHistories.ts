import { estimateLutealLength, OBSERVED_CYCLE_COUNT } from '@/domain/cycle/observeLutealPhases';
import { OBSERVED_OVULATION_MARGIN_DAYS } from '@/domain/ovulation/observeOvulation';
import { profileSchema } from '@/domain/profile/profile';
import { type ForecastScore, replayForecast, scoreForecasts } from '@/domain/trackRecord/replayForecast';

import type { StudyCycle } from './parseCycleTable';

const { usualCycleLengthDays: DEFAULT_CYCLE_DAYS, lutealLengthDays: DEFAULT_LUTEAL_DAYS } = profileSchema.parse({});

type Histories = readonly StudyCycle[][];
type ForecastOrigin = { priorCycles: StudyCycle[]; laterCycles: StudyCycle[] };

/** Every period start that follows `minimumPriorCount` cycles and precedes `periodNumber` consecutive ones. */
function listOrigins(histories: Histories, periodNumber: number, minimumPriorCount: number): ForecastOrigin[] {
  return histories.flatMap((cycles) =>
    cycles.flatMap(({ cycleNumber }, index) => {
      const isConsecutive = cycles[index + periodNumber - 1]?.cycleNumber === cycleNumber + periodNumber - 1;
      return index >= minimumPriorCount && isConsecutive
        ? [{ priorCycles: cycles.slice(0, index), laterCycles: cycles.slice(index, index + periodNumber) }]
        : [];
    }),
  );
}

/** `fixedLength` predicts 28-day cycles and is given the app's margin, so that only the dates differ. */
export function evaluateCalendarForecast(
  histories: Histories,
  periodNumber: number,
  minimumPriorCount: number,
): Record<'app' | 'fixedLength' | 'minimumMargin', ForecastScore | null> {
  const outcomes = listOrigins(histories, periodNumber, minimumPriorCount).map(({ priorCycles, laterCycles }) => ({
    ...replayForecast(priorCycles, laterCycles, DEFAULT_CYCLE_DAYS),
    fixedLengthErrorDays: replayForecast([], laterCycles, DEFAULT_CYCLE_DAYS).errorDays,
  }));
  return {
    app: scoreForecasts(outcomes),
    fixedLength: scoreForecasts(outcomes.map((outcome) => ({ ...outcome, errorDays: outcome.fixedLengthErrorDays }))),
    minimumMargin: scoreForecasts(outcomes.map((outcome) => ({ ...outcome, marginDays: outcome.minimumMarginDays }))),
  };
}

/** The days from ovulation to the next period, for each of `cycles` with a known ovulation. */
function listLutealLengths(cycles: readonly StudyCycle[]): number[] {
  return cycles.flatMap(({ lengthDays, ovulationDay }) => (ovulationDay === null ? [] : lengthDays - ovulationDay + 1));
}

/** Scores the next period from ovulation and from the calendar, on the same cycles: those with a known ovulation. */
export function evaluateOvulationForecast(
  histories: Histories,
  minimumPriorCount: number,
): Record<'ovulation' | 'calendar', ForecastScore | null> {
  const outcomes = listOrigins(histories, 1, minimumPriorCount).flatMap(({ priorCycles, laterCycles }) => {
    const observedLengths = listLutealLengths(priorCycles.slice(-OBSERVED_CYCLE_COUNT));
    const lutealLengthDays = estimateLutealLength(observedLengths, DEFAULT_LUTEAL_DAYS);
    return listLutealLengths(laterCycles).map((actualLengthDays) => ({
      ovulation: { errorDays: actualLengthDays - lutealLengthDays, marginDays: OBSERVED_OVULATION_MARGIN_DAYS },
      calendar: replayForecast(priorCycles, laterCycles, DEFAULT_CYCLE_DAYS),
    }));
  });
  return {
    ovulation: scoreForecasts(outcomes.map(({ ovulation }) => ovulation)),
    calendar: scoreForecasts(outcomes.map(({ calendar }) => calendar)),
  };
}
