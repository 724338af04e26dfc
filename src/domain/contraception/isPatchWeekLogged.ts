import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/dates/localDate';

import { type CourseLog, findDose, findDoseEvent } from './doseSchedule';

/** An event on the last day of the week logs the next week's dose early. */
export function isPatchWeekLogged(log: CourseLog, startDate: LocalDate): boolean {
  const dose = findDose(log, startDate);
  const event = dose && findDoseEvent(log, dose);
  return event !== undefined && event.date < addDays(startDate, DAYS_PER_WEEK - 1);
}
