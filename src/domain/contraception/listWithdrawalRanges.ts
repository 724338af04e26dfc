import { addDays, type DateRange } from '@/domain/dates/localDate';

import type { ContraceptionCourse } from './contraception';
import { getPackRegimen } from './packSchedule';

const WITHDRAWAL_DAYS = 7;

/** The week after each stopped pill, patch or ring. A bleed that starts in it is a withdrawal bleed, not a period. */
export function listWithdrawalRanges(courses: readonly ContraceptionCourse[]): DateRange[] {
  return courses
    .filter((course) => getPackRegimen(course) !== null)
    .flatMap(({ endDate }) => (endDate ? [{ startDate: endDate, endDate: addDays(endDate, WITHDRAWAL_DAYS) }] : []));
}
