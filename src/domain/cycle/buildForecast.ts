import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { hasScheduledBreak } from '@/domain/contraception/packSchedule';
import { addDays, getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { addMonths } from '@/domain/dates/months';
import { observeCurrentCycleOvulation } from '@/domain/ovulation/observeOvulation';
import type { Ovulation } from '@/domain/ovulation/ovulation';

import { canPeriodBeLate } from './canPeriodBeLate';
import type { Cycle, CycleAnalysis, CycleHistory } from './cycleAnalysis';
import { getLengthStatistics, type LengthStatistics } from './lengthStatistics';
import {
  createCalendarPredictor,
  createOvulationPredictor,
  createWithdrawalPredictor,
  type PredictedStart,
  predictStarts,
  type StartPredictor,
} from './predictStarts';
import { selectEligibleLengths } from './selectEligibleLengths';

export const FORECAST_MONTH_COUNT = 12;
const STALE_AFTER_DAYS = 60;

type ForecastInput = {
  history: CycleHistory;
  cycles: readonly Cycle[];
  statistics: LengthStatistics;
  lutealLengthDays: number;
  hormonalCourse: ContraceptionCourse | null;
  lastBleedingDate: LocalDate | null;
  today: LocalDate;
};

export type Forecast = { status: CycleAnalysis['status']; starts: PredictedStart[]; observedOvulation?: Ovulation };

/** A predicted date never moves with `today`. With `canBeLate` false, a prediction whose margin has passed is withdrawn instead. */
function resolveStatus(predictStart: StartPredictor, canBeLate: boolean, today: LocalDate): Forecast {
  const nextStart = predictStart(1);
  const overdueDays = getDaysBetween(nextStart.startDate, today);
  if (overdueDays <= nextStart.marginDays && overdueDays < STALE_AFTER_DAYS) {
    const starts = predictStarts(predictStart, addMonths(today, FORECAST_MONTH_COUNT));
    return { status: overdueDays >= 0 ? 'due' : 'current', starts };
  }
  if (!canBeLate) {
    return { status: 'current', starts: [] };
  }
  return { status: overdueDays >= STALE_AFTER_DAYS ? 'stale' : 'late', starts: [nextStart] };
}

/** Statistics of the intervals between the bleeds logged during `course`. */
function getBleedStatistics({ cycles, statistics }: ForecastInput, course: ContraceptionCourse): LengthStatistics {
  const intervals = cycles.flatMap(({ startDate, lengthDays, annotation }) =>
    startDate >= course.startDate && lengthDays !== null && annotation.inclusion !== 'excluded' ? [{ lengthDays }] : [],
  );
  const { eligibleLengths } = selectEligibleLengths(intervals, statistics.usualLengthDays);
  return getLengthStatistics(eligibleLengths, statistics.usualLengthDays);
}

function buildNaturalForecast(input: ForecastInput, lastStartDate: LocalDate, canBeLate: boolean): Forecast {
  const { history, statistics, lutealLengthDays, today } = input;
  const predictFromCalendar = createCalendarPredictor(lastStartDate, statistics);
  const calendarStart = predictFromCalendar(1);
  const observedOvulation = observeCurrentCycleOvulation(
    sliceByDateRange(history.dayLogs, { startDate: lastStartDate, endDate: today }),
    addDays(calendarStart.startDate, calendarStart.marginDays),
    lutealLengthDays,
  );
  if (!observedOvulation) {
    return resolveStatus(predictFromCalendar, canBeLate, today);
  }
  const predictFromOvulation = createOvulationPredictor(addDays(observedOvulation.date, lutealLengthDays), statistics);
  return { ...resolveStatus(predictFromOvulation, canBeLate, today), observedOvulation };
}

export function buildForecast(input: ForecastInput): Forecast {
  const { cycles, hormonalCourse, lastBleedingDate, today } = input;
  const canBeLate = canPeriodBeLate(input.history.profile.mode, hormonalCourse);
  if (hormonalCourse && hasScheduledBreak(hormonalCourse)) {
    return resolveStatus(createWithdrawalPredictor(hormonalCourse, lastBleedingDate, today), canBeLate, today);
  }
  const lastStartDate = cycles.at(-1)?.startDate;
  if (lastStartDate === undefined) {
    return { status: 'empty', starts: [] };
  }
  return hormonalCourse
    ? resolveStatus(createCalendarPredictor(lastStartDate, getBleedStatistics(input, hormonalCourse)), canBeLate, today)
    : buildNaturalForecast(input, lastStartDate, canBeLate);
}
