import { addDays, type LocalDate } from '@/domain/dates/localDate';

import type { ContraceptionEvent } from './contraception';
import { listEventsOnDate } from './doseEvents';
import { type CourseLog, isDateTracked } from './doseSchedule';
import { isEventLate } from './isEventLate';
import type { PackDay } from './packSchedule';

export type PackCellState = 'taken' | 'late' | 'notLogged' | 'untracked' | 'pending' | 'break';

export type PackCell = { date: LocalDate; dayNumber: number; state: PackCellState; event?: ContraceptionEvent };

const STRIP_DAY_COUNT = 28;
const MAXIMUM_SINGLE_STRIP_DAY_COUNT = 35;

/** The days of the blister strip that holds `packDay`. An extended regimen spans several strips. */
export function listPackCells(log: CourseLog, packDay: PackDay): PackCell[] {
  const packLength = packDay.activeDayCount + packDay.breakDayCount;
  const stripLength = packLength <= MAXIMUM_SINGLE_STRIP_DAY_COUNT ? packLength : STRIP_DAY_COUNT;
  const firstIndex = Math.floor((packDay.dayNumber - 1) / stripLength) * stripLength;

  function getCellState(dayNumber: number, date: LocalDate, event?: ContraceptionEvent): PackCellState {
    const isBreak = dayNumber > packDay.activeDayCount;
    if (event) return isEventLate('pill', event) && !isBreak ? 'late' : 'taken';
    if (isBreak) return 'break';
    if (dayNumber >= packDay.dayNumber) return 'pending';
    return isDateTracked(log.course, date) ? 'notLogged' : 'untracked';
  }

  return Array.from({ length: Math.min(stripLength, packLength - firstIndex) }, (_, index) => {
    const dayNumber = firstIndex + index + 1;
    const date = addDays(packDay.packStartDate, dayNumber - 1);
    const [event] = listEventsOnDate(log, date);
    return { date, dayNumber, event, state: getCellState(dayNumber, date, event) };
  });
}
