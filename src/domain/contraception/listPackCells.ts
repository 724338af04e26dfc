import { addDays, type LocalDate } from '@/domain/dates/localDate';

import type { ContraceptionEvent } from './contraception';
import { listEventsOnDate } from './doseEvents';
import { type CourseLog, isDateTracked } from './doseSchedule';
import { isEventLate } from './isEventLate';
import { getPackDay, type PackDay } from './packSchedule';

export type PackCellState = 'taken' | 'late' | 'notLogged' | 'untracked' | 'pending' | 'break';

export type PackCell = { date: LocalDate; dayNumber: number; state: PackCellState; event?: ContraceptionEvent };

type ScheduledDay = { date: LocalDate; dayNumber: number; isBreak: boolean; isPending: boolean };

const STRIP_DAY_COUNT = 28;
const MAXIMUM_SINGLE_STRIP_DAY_COUNT = 35;

function createPackCell(log: CourseLog, { date, dayNumber, isBreak, isPending }: ScheduledDay): PackCell {
  const [event] = listEventsOnDate(log, date);

  function getCellState(): PackCellState {
    if (event) return isEventLate('pill', event) && !isBreak ? 'late' : 'taken';
    if (isBreak) return 'break';
    if (isPending) return 'pending';
    return isDateTracked(log.course, date) ? 'notLogged' : 'untracked';
  }

  return { date, dayNumber, event, state: getCellState() };
}

/** The days of the blister strip that holds `packDay`. An extended regimen spans several strips. */
export function listPackCells(log: CourseLog, packDay: PackDay): PackCell[] {
  const packLength = packDay.activeDayCount + packDay.breakDayCount;
  const stripLength = packLength <= MAXIMUM_SINGLE_STRIP_DAY_COUNT ? packLength : STRIP_DAY_COUNT;
  const firstIndex = Math.floor((packDay.dayNumber - 1) / stripLength) * stripLength;

  return Array.from({ length: Math.min(stripLength, packLength - firstIndex) }, (_, index) => {
    const dayNumber = firstIndex + index + 1;
    return createPackCell(log, {
      date: addDays(packDay.packStartDate, dayNumber - 1),
      dayNumber,
      isBreak: dayNumber > packDay.activeDayCount,
      isPending: dayNumber >= packDay.dayNumber,
    });
  });
}

/** Null for a `date` outside the course or after `today`. */
export function findPackCell(log: CourseLog, date: LocalDate, today: LocalDate): PackCell | null {
  const { endDate } = log.course;
  const packDay = getPackDay(log.course, date);
  if (!packDay || date > today || (endDate !== undefined && date >= endDate)) {
    return null;
  }
  return createPackCell(log, { ...packDay, date, isPending: false });
}
