import { findActiveCourse } from '@/domain/contraception/findActiveCourse';
import { getPackDay, hasScheduledBreak, type PackDay } from '@/domain/contraception/packSchedule';
import { type DateRange, getDaysBetween, type LocalDate, toEpochDay } from '@/domain/dates/localDate';
import { type DayLog, isBleedingFlow } from '@/domain/dayLog/dayLog';

import type { CycleHistory } from './cycleAnalysis';
import { getBleedingContext } from './getBleedingContext';
import type { Interruption } from './listInterruptions';

const MAXIMUM_PERIOD_GAP_DAYS = 2;
export const MINIMUM_GAP_BEFORE_START_DAYS = 2;
export const MINIMUM_START_INTERVAL_DAYS = 10;
export const UNSPLIT_PERIOD_DAYS = 7;

/** `startDay` and `lastBleedingDay` are the epoch days of the corresponding dates. */
export type LoggedPeriod = {
  startDate: LocalDate;
  startDay: number;
  lastBleedingDate: LocalDate;
  lastBleedingDay: number;
  isStartFlowUnspecified: boolean;
  /** The first day after `lastBleedingDate` with the flow `none`. */
  firstFlowFreeDate: LocalDate | null;
};

type PeriodDetection = {
  periods: LoggedPeriod[];
  unconfirmedBleeding: DateRange | null;
  /** Null when no bleeding was logged since the last pregnancy. */
  lastBleedingDate: LocalDate | null;
};

/** Groups the bleeding days up to `today` into periods, oldest first. */
export function detectPeriods(
  history: CycleHistory,
  interruptions: readonly Interruption[],
  today: LocalDate,
): PeriodDetection {
  const detection: PeriodDetection = { periods: [], unconfirmedBleeding: null, lastBleedingDate: null };
  let period: LoggedPeriod | undefined;
  let previousBleedingDay = -Infinity;
  let loggedGapDayCount = 0;

  const dayLogsWithFlow = history.dayLogs.filter((dayLog) => dayLog.flow !== undefined && dayLog.date <= today);
  for (const dayLog of dayLogsWithFlow) {
    const { date, flow, periodOverride } = dayLog;
    if (!isBleedingFlow(flow) || periodOverride === 'notPeriod') {
      loggedGapDayCount += 1;
      if (flow === 'none' && period) {
        period.firstFlowFreeDate ??= date;
      }
      continue;
    }

    const day = toEpochDay(date);
    const gapDayCount = day - previousBleedingDay - 1;
    previousBleedingDay = day;
    if (getBleedingContext(date, history.profile, interruptions) !== null) {
      continue;
    }

    const isMarkedAsStart = periodOverride === 'newPeriod';
    const isUnconfirmed = isConfirmationRequired(date, period, interruptions) || isAwaitingPeriod(period, day, history);
    const packDay = findScheduledPackDay(date, history);
    const isBreakthrough = packDay?.isBreak === false;
    if (!isMarkedAsStart && isUnconfirmed && !packDay) {
      detection.unconfirmedBleeding = addUnconfirmedDay(detection.unconfirmedBleeding, date, gapDayCount);
    } else if (isMarkedAsStart || (isStartSpacingMet(period, day, gapDayCount) && !isBreakthrough)) {
      period = createPeriod(dayLog, day);
      detection.periods.push(period);
      detection.unconfirmedBleeding = null;
      loggedGapDayCount = 0;
    } else if (period && isContinuation(period, day, loggedGapDayCount)) {
      period.lastBleedingDate = date;
      period.lastBleedingDay = day;
      period.firstFlowFreeDate = null;
      loggedGapDayCount = 0;
    }
    detection.lastBleedingDate = date;
  }
  const { lastBleedingDate } = detection;
  const isBeforePregnancy =
    lastBleedingDate !== null &&
    interruptions.some(({ type, endDate }) => type !== 'hormones' && endDate > lastBleedingDate);
  return isBeforePregnancy ? { ...detection, lastBleedingDate: null } : detection;
}

/** Tracks only the earliest episode. Bleeding that continues from the pregnancy starts none. */
function addUnconfirmedDay(episode: DateRange | null, date: LocalDate, gapDayCount: number): DateRange | null {
  if (episode === null) {
    return gapDayCount >= MINIMUM_GAP_BEFORE_START_DAYS ? { startDate: date, endDate: date } : null;
  }
  return getDaysBetween(episode.endDate, date) - 1 <= MAXIMUM_PERIOD_GAP_DAYS ? { ...episode, endDate: date } : episode;
}

function createPeriod({ date, flow }: DayLog, day: number): LoggedPeriod {
  return {
    startDate: date,
    startDay: day,
    lastBleedingDate: date,
    lastBleedingDay: day,
    isStartFlowUnspecified: flow === 'unspecified',
    firstFlowFreeDate: null,
  };
}

function isStartSpacingMet(period: LoggedPeriod | undefined, day: number, gapDayCount: number): boolean {
  return (
    gapDayCount >= MINIMUM_GAP_BEFORE_START_DAYS && (!period || day - period.startDay >= MINIMUM_START_INTERVAL_DAYS)
  );
}

function isContinuation(period: LoggedPeriod, day: number, loggedGapDayCount: number): boolean {
  const isWithinUnsplitDays = day - period.startDay < UNSPLIT_PERIOD_DAYS;
  const gapDayCount = isWithinUnsplitDays ? loggedGapDayCount : day - period.lastBleedingDay - 1;
  return gapDayCount <= MAXIMUM_PERIOD_GAP_DAYS;
}

/** The first period after a pregnancy is the one that the user confirms. */
function isConfirmationRequired(
  date: LocalDate,
  period: LoggedPeriod | undefined,
  interruptions: readonly Interruption[],
): boolean {
  return interruptions.some(
    ({ type, endDate }) => type !== 'hormones' && endDate < date && (!period || period.startDate <= endDate),
  );
}

/** The same rule for a deleted pregnancy, which leaves only an annotation on the cycle of `period`. */
function isAwaitingPeriod(period: LoggedPeriod | undefined, day: number, history: CycleHistory): boolean {
  return (
    period !== undefined &&
    day - period.startDay >= MINIMUM_START_INTERVAL_DAYS &&
    history.cycleAnnotations.some(
      (annotation) =>
        annotation.isAwaitingPeriod && annotation.date >= period.startDate && toEpochDay(annotation.date) < day,
    )
  );
}

/**
 * Non-null when a schedule with a break classifies bleeding on `date`, as withdrawal or breakthrough bleeding.
 * A course commonly starts on the first day of a natural period, so its `startDate` is exempt.
 */
function findScheduledPackDay(date: LocalDate, history: CycleHistory): PackDay | null {
  const course = findActiveCourse(history.contraceptionCourses, date);
  return course && hasScheduledBreak(course) && date > course.startDate ? getPackDay(course, date) : null;
}
