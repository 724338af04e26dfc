import { isHormonalMethod } from '@/domain/contraception/contraception';
import { listWithdrawalRanges } from '@/domain/contraception/listWithdrawalRanges';
import { addDays, type DateRange, getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import { getConceptionDate } from '@/domain/pregnancy/dating';

import type { CycleHistory, InterruptionType } from './cycleAnalysis';

/** A span without natural cycles. An ongoing one has `OPEN_END_DATE` as its `endDate`. */
export type Interruption = DateRange & { type: InterruptionType };

export const OPEN_END_DATE = '9999-12-31' as LocalDate;
export const POSTPARTUM_PAUSE_DAYS = 42;

export function listBirthDates({
  profile,
  pregnancies,
  babies,
}: Pick<CycleHistory, 'profile' | 'pregnancies' | 'babies'>): LocalDate[] {
  return [
    ...pregnancies.flatMap(({ hasEndedInBirth, endDate }) => (hasEndedInBirth && endDate ? [endDate] : [])),
    ...babies.map((baby) => baby.birthDate),
    ...(profile.reportedBirthDate ? [profile.reportedBirthDate] : []),
  ];
}

/** The interruptions that started on or before `today`, pregnancies first. */
export function listInterruptions(history: CycleHistory, today: LocalDate): Interruption[] {
  const pregnancies = history.pregnancies
    .filter((pregnancy) => pregnancy.gestationalStartDate <= today)
    .map(({ gestationalStartDate, endDate = OPEN_END_DATE }): Interruption => {
      // A scan can place gestational day 0 before the last real period, so the span starts at conception.
      const conceptionDate = getConceptionDate(gestationalStartDate);
      return { type: 'pregnancy', startDate: getEarlierDate(conceptionDate, endDate), endDate };
    });
  const postpartumPauses = listBirthDates(history).map((startDate): Interruption => ({
    type: 'postpartum',
    startDate,
    endDate: addDays(startDate, POSTPARTUM_PAUSE_DAYS),
  }));
  const hormonalCourses = history.contraceptionCourses
    .filter((course) => isHormonalMethod(course.method))
    .map(({ startDate, endDate = OPEN_END_DATE }): Interruption => ({ type: 'hormones', startDate, endDate }));
  return [...pregnancies, ...[...postpartumPauses, ...hormonalCourses].filter(({ startDate }) => startDate <= today)];
}

/** Extends hormonal courses over their last withdrawal bleed, so that it starts no natural cycle. */
export function listWithdrawalInterruptions(history: CycleHistory, today: LocalDate): Interruption[] {
  return listWithdrawalRanges(history.contraceptionCourses)
    .filter(({ startDate }) => startDate <= today)
    .map((range) => ({ ...range, type: 'hormones' }));
}
