import { findHormonalCourse } from '@/domain/contraception/findActiveCourse';
import { addDays, type LocalDate, toEpochDay } from '@/domain/dates/localDate';
import type { Ovulation } from '@/domain/ovulation/ovulation';

import { buildCycles } from './buildCycles';
import { buildForecast, type Forecast } from './buildForecast';
import type { Cycle, CycleAnalysis, CycleHistory, Prediction } from './cycleAnalysis';
import { isEligibleCycle, isPregnancyCycle } from './cyclePredicates';
import { describeFertility, type FertilityRules, findFertileWindowHiddenReason } from './describeFertility';
import { detectPeriods } from './detectPeriods';
import { findPauseReason } from './findPauseReason';
import { getCycleDay } from './getCycleDay';
import { getLengthStatistics, type LengthStatistics } from './lengthStatistics';
import { type Interruption, listInterruptions, listWithdrawalInterruptions } from './listInterruptions';
import { observeLutealPhases } from './observeLutealPhases';
import { getUsualPeriodLengthDays } from './periodLength';
import { MEDIUM_CONFIDENCE_CYCLE_COUNT, rateConfidence } from './rateConfidence';
import { selectEligibleLengths } from './selectEligibleLengths';

const PAUSED_FORECAST: Forecast = { status: 'paused', starts: [] };

/** The entry point to the cycle rules. Day logs and annotations dated after `today` have no effect. */
export function analyzeCycles(history: CycleHistory, today: LocalDate): CycleAnalysis {
  const { profile } = history;
  const annotations = history.cycleAnnotations.filter(({ date }) => date <= today);
  const todayEpochDay = toEpochDay(today);
  const interruptions = [...listInterruptions(history, today), ...listWithdrawalInterruptions(history, today)];
  const hormonalCourse = findHormonalCourse(history.contraceptionCourses, today);
  const isOnHormones = hormonalCourse !== null;

  const { periods, unconfirmedBleeding, lastBleedingDate } = detectPeriods(history, interruptions, today);
  const usualPeriodLengthDays = getUsualPeriodLengthDays(periods, profile.usualPeriodLengthDays, todayEpochDay);
  const cycles = buildCycles({ periods, annotations, interruptions, usualPeriodLengthDays, todayEpochDay });
  const currentCycle = cycles.at(-1);
  const { statistics, hasLongCyclePattern } = assignLengthExclusions(cycles, profile.usualCycleLengthDays);
  const { ovulationByStartDate, lutealLengthDays } = observeLutealPhases(cycles, history);
  const fertilityRules: FertilityRules = {
    lutealLengthDays,
    fertileWindowHiddenReason: findFertileWindowHiddenReason({
      profile,
      statistics,
      isOnHormones,
      hasLongCyclePattern,
    }),
  };

  const pauseReason = findPauseReason({ profile, interruptions, currentCycle, hormonalCourse, today });
  const { status, starts, observedOvulation } = pauseReason
    ? PAUSED_FORECAST
    : buildForecast({ history, cycles, statistics, lutealLengthDays, hormonalCourse, lastBleedingDate, today });
  const predictions = starts.map(({ startDate, marginDays }, index): Prediction => ({
    startDate,
    endDate: addDays(startDate, usualPeriodLengthDays - 1),
    marginDays,
    isRoughGuess: marginDays > statistics.usualLengthDays / 2,
    ...describeFertility(index === 0 ? observedOvulation : undefined, startDate, fertilityRules),
  }));
  if (currentCycle && observedOvulation) {
    ovulationByStartDate.set(currentCycle.startDate, observedOvulation);
  }
  assignFertility(cycles, ovulationByStartDate, predictions[0], fertilityRules);
  const hasCycleDay = currentCycle && !pauseReason && !isPregnancyCycle(currentCycle);

  return {
    status,
    pauseReason,
    cycles,
    cycleDay: hasCycleDay ? getCycleDay(currentCycle.startDate, today) : null,
    usualLengthDays: statistics.usualLengthDays,
    usualPeriodLengthDays,
    eligibleCycleCount: statistics.cycleCount,
    predictions,
    hormonalCourse,
    unconfirmedBleeding: pauseReason === 'afterPregnancy' ? unconfirmedBleeding : null,
    ...fertilityRules,
    ...rateConfidence({
      statistics,
      isOnHormones,
      hasLongCyclePattern,
      isStale: status === 'stale',
      hasRecentInterruption: interruptions.some((interruption) => isInterruptionRecent(interruption, cycles)),
    }),
  };
}

/** Sets `exclusionReason` on the `cycles` that the length rules exclude, and returns statistics of the others. */
function assignLengthExclusions(
  cycles: Cycle[],
  defaultLengthDays: number,
): { statistics: LengthStatistics; hasLongCyclePattern: boolean } {
  const naturalCycles = cycles.flatMap((cycle) =>
    cycle.lengthDays === null || cycle.exclusionReason !== null
      ? []
      : [{ cycle, lengthDays: cycle.lengthDays, isIncludedByUser: cycle.annotation.inclusion === 'included' }],
  );
  const selection = selectEligibleLengths(naturalCycles, defaultLengthDays);
  for (const [{ cycle }, reason] of selection.exclusionReasons) {
    cycle.exclusionReason = reason;
  }
  return {
    statistics: getLengthStatistics(selection.eligibleLengths, defaultLengthDays),
    hasLongCyclePattern: selection.hasLongCyclePattern,
  };
}

/** Sets `ovulation` and `fertileWindow` on `cycles`. A completed cycle that is excluded gets no calendar estimate. */
function assignFertility(
  cycles: Cycle[],
  ovulationByStartDate: ReadonlyMap<LocalDate, Ovulation>,
  nextPrediction: Prediction | undefined,
  rules: FertilityRules,
): void {
  cycles.forEach((cycle, index) => {
    const isExcluded = cycle.endDate !== null && cycle.exclusionReason !== null;
    const nextStartDate = isExcluded ? undefined : (cycles[index + 1] ?? nextPrediction)?.startDate;
    Object.assign(cycle, describeFertility(ovulationByStartDate.get(cycle.startDate), nextStartDate, rules));
  });
}

function isInterruptionRecent(interruption: Interruption, cycles: readonly Cycle[]): boolean {
  const laterCycles = cycles.filter((cycle) => cycle.startDate > interruption.endDate && isEligibleCycle(cycle));
  return laterCycles.length < MEDIUM_CONFIDENCE_CYCLE_COUNT;
}
