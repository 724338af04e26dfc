import { addDays, type LocalDate } from '@/domain/dates/localDate';

import type { DayLog } from './dayLog';
import { isMarkedAsPeriodDay, markNewPeriod, markPeriodDay, unmarkPeriodDay } from './editBleeding';

type PeriodDateEdit = { addedDates: readonly LocalDate[]; removedDates: readonly LocalDate[] };

/** The first day, after the edit, of the period that started on `startDate`. */
function getEditedStartDate(startDate: LocalDate, { addedDates, removedDates }: PeriodDateEdit): LocalDate {
  let date = startDate;
  while (addedDates.includes(addDays(date, -1))) {
    date = addDays(date, -1);
  }
  while (removedDates.includes(date)) {
    date = addDays(date, 1);
  }
  return date;
}

/** Returns the day logs that `edit` changes. A `newPeriod` override moves with the first day of its period. */
export function editPeriodDates(dayLogs: readonly DayLog[], edit: PeriodDateEdit): DayLog[] {
  const editedByDate = new Map<LocalDate, DayLog>();

  function getDayLog(date: LocalDate): DayLog {
    return editedByDate.get(date) ?? dayLogs.findLast((dayLog) => dayLog.date === date) ?? { date };
  }

  edit.addedDates.forEach((date) => editedByDate.set(date, markPeriodDay(getDayLog(date))));
  edit.removedDates.forEach((date) => editedByDate.set(date, unmarkPeriodDay(getDayLog(date))));
  for (const { date } of dayLogs.filter(({ periodOverride }) => periodOverride === 'newPeriod')) {
    const startDate = getEditedStartDate(date, edit);
    if (startDate !== date && isMarkedAsPeriodDay(getDayLog(startDate))) {
      editedByDate.set(date, { ...getDayLog(date), periodOverride: undefined });
      editedByDate.set(startDate, markNewPeriod(getDayLog(startDate)));
    }
  }
  return [...editedByDate.values()];
}
