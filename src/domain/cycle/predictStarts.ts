import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { getPackDay, type PackDay } from '@/domain/contraception/packSchedule';
import { addDays, getLaterDate, type LocalDate } from '@/domain/dates/localDate';
import { OBSERVED_OVULATION_MARGIN_DAYS } from '@/domain/ovulation/observeOvulation';
import { CYCLE_LENGTH_LIMITS } from '@/domain/profile/profile';

import { getMarginDays, getStartOffsetDays, type LengthStatistics } from './lengthStatistics';

const WITHDRAWAL_BLEED_BREAK_DAY_INDEX = 2;
const WITHDRAWAL_BLEED_MARGIN_DAYS = 2;

export type PredictedStart = { startDate: LocalDate; marginDays: number };

/** Returns predicted period `periodNumber`, where 1 is the next period. */
export type StartPredictor = (periodNumber: number) => PredictedStart;

export function createCalendarPredictor(lastStartDate: LocalDate, statistics: LengthStatistics): StartPredictor {
  return (periodNumber) => ({
    startDate: addDays(lastStartDate, getStartOffsetDays(statistics, periodNumber)),
    marginDays: getMarginDays(statistics, periodNumber),
  });
}

/** `nextStartDate` is the observed ovulation plus the luteal length. */
export function createOvulationPredictor(nextStartDate: LocalDate, statistics: LengthStatistics): StartPredictor {
  return (periodNumber) => ({
    startDate: addDays(nextStartDate, getStartOffsetDays(statistics, periodNumber - 1)),
    marginDays: periodNumber === 1 ? OBSERVED_OVULATION_MARGIN_DAYS : getMarginDays(statistics, periodNumber),
  });
}

/** The first day of the first break that starts after `date`. A pack restarted before its break has none. */
function findNextBreakStart(course: ContraceptionCourse, date: LocalDate): LocalDate {
  const { packStartDate, activeDayCount, breakDayCount, isBreak } = getPackDay(course, date) as PackDay;
  const breakStartDate = addDays(packStartDate, activeDayCount + (isBreak ? activeDayCount + breakDayCount : 0));
  const restartDate = course.packRestartDates?.find((candidate) => candidate > date && candidate <= breakStartDate);
  return restartDate ? findNextBreakStart(course, restartDate) : breakStartDate;
}

/**
 * Predicts one bleed per scheduled break of `course`, starting after `lastBleedingDate`. When no bleeding was logged
 * since the cycle before the course, the user is not tracking bleeds, so prediction starts at `today`.
 */
export function createWithdrawalPredictor(
  course: ContraceptionCourse,
  lastBleedingDate: LocalDate | null,
  today: LocalDate,
): StartPredictor {
  const isTrackingBleeds =
    lastBleedingDate !== null && lastBleedingDate >= addDays(course.startDate, -CYCLE_LENGTH_LIMITS.maximum);
  const anchorDate = isTrackingBleeds
    ? lastBleedingDate
    : addDays(today, -WITHDRAWAL_BLEED_BREAK_DAY_INDEX - WITHDRAWAL_BLEED_MARGIN_DAYS - 1);
  return (periodNumber) => {
    let breakStartDate = getLaterDate(anchorDate, course.startDate);
    for (let breakCount = 0; breakCount < periodNumber; breakCount += 1) {
      breakStartDate = findNextBreakStart(course, breakStartDate);
    }
    return {
      startDate: addDays(breakStartDate, WITHDRAWAL_BLEED_BREAK_DAY_INDEX),
      marginDays: WITHDRAWAL_BLEED_MARGIN_DAYS,
    };
  };
}

/** Every predicted start up to `horizonDate`, inclusive. */
export function predictStarts(predictStart: StartPredictor, horizonDate: LocalDate): PredictedStart[] {
  const starts: PredictedStart[] = [];
  for (let start = predictStart(1); start.startDate <= horizonDate; start = predictStart(starts.length + 1)) {
    starts.push(start);
  }
  return starts;
}
