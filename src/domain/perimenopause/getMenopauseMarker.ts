import { findHormonalCourse } from '@/domain/contraception/findActiveCourse';
import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { listInterruptions } from '@/domain/cycle/listInterruptions';
import { addDays, getDaysBetween, getLaterDate, type LocalDate } from '@/domain/dates/localDate';
import { findLastFlowDate } from '@/domain/dayLog/findLastFlowDate';

export const MARKER_DAY_COUNT = 365;

export type MarkerCount = {
  /** Day 0: the last flow entry, or the end of a later suspension. */
  startDate: LocalDate;
  isAfterSuspension: boolean;
  dayCount: number;
  markerDate: LocalDate;
};

export type MenopauseMarker =
  | { status: 'noDate' }
  | { status: 'suspended'; reason: 'hormones' | 'pregnancy' }
  | ({ status: 'counting' | 'unconfirmed' } & MarkerCount)
  | { status: 'reached'; markerDate: LocalDate };

/** Hormones and pregnancy can stop bleeding by themselves, so the count restarts when they end. */
export function getMenopauseMarker(history: CycleHistory, today: LocalDate): MenopauseMarker {
  const { menopauseMarkerDate } = history.profile;
  if (menopauseMarkerDate !== undefined) {
    return { status: 'reached', markerDate: menopauseMarkerDate };
  }
  if (findHormonalCourse(history.contraceptionCourses, today)) {
    return { status: 'suspended', reason: 'hormones' };
  }
  const suspensionEndDates = listInterruptions(history, today).map(({ endDate }) => endDate);
  if (suspensionEndDates.some((endDate) => endDate > today)) {
    return { status: 'suspended', reason: 'pregnancy' };
  }
  const lastFlowDate = findLastFlowDate(history.dayLogs, today);
  if (lastFlowDate === undefined) {
    return { status: 'noDate' };
  }
  const startDate = suspensionEndDates.reduce(getLaterDate, lastFlowDate);
  const dayCount = getDaysBetween(startDate, today);
  return {
    status: dayCount < MARKER_DAY_COUNT ? 'counting' : 'unconfirmed',
    startDate,
    isAfterSuspension: startDate > lastFlowDate,
    dayCount,
    markerDate: addDays(startDate, MARKER_DAY_COUNT),
  };
}
