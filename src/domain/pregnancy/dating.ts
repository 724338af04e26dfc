import { addDays, getDaysBetween, getEarlierDate, type LocalDate } from '@/domain/dates/localDate';

import { getDueGestationalDay } from './gestation';
import type { Pregnancy } from './pregnancy';

export const DATING_METHODS = ['lastPeriod', 'dueDate', 'scan', 'conception', 'embryoTransfer'] as const;
export const EMBRYO_AGES_DAYS = [2, 3, 4, 5, 6];
export const SCAN_WEEK_LIMITS = { minimum: 5, maximum: 41 };

/** 44+0. An older start date is taken to be an input error. */
const MAXIMUM_GESTATIONAL_DAY = 308;

const CONCEPTION_GESTATIONAL_DAY = 14;

export type DatingMethod = (typeof DATING_METHODS)[number];

export type DatingInput = {
  method: DatingMethod;
  /** The date that `method` names. */
  knownDate: LocalDate | undefined;
  /** Applies to `embryoTransfer`. */
  embryoAgeDays: number;
  /** The gestational age that the scan reported. Applies to `scan`. */
  scanAgeDays: number;
  isDueAt41Weeks: boolean;
};

export type DatingError = 'dateMissing' | 'startsInFuture' | 'tooLongAgo' | 'overlapsPastPregnancy';

type DatingResult = { status: 'valid'; gestationalStartDate: LocalDate } | { status: DatingError };

export function getConceptionDate(gestationalStartDate: LocalDate): LocalDate {
  return addDays(gestationalStartDate, CONCEPTION_GESTATIONAL_DAY);
}

/** The gestational day on which `knownDate` falls. */
function getKnownGestationalDay(input: DatingInput): number {
  switch (input.method) {
    case 'lastPeriod':
      return 0;
    case 'conception':
      return CONCEPTION_GESTATIONAL_DAY;
    case 'embryoTransfer':
      return CONCEPTION_GESTATIONAL_DAY + input.embryoAgeDays;
    case 'scan':
      return input.scanAgeDays;
    case 'dueDate':
      return getDueGestationalDay(input);
  }
}

/** Checks that a pregnancy with `gestationalStartDate` can be ongoing on `today`. */
export function validateStartDate(
  gestationalStartDate: LocalDate,
  otherPregnancies: readonly Pregnancy[],
  today: LocalDate,
): DatingResult {
  if (gestationalStartDate > today) {
    return { status: 'startsInFuture' };
  }
  if (getDaysBetween(gestationalStartDate, today) > MAXIMUM_GESTATIONAL_DAY) {
    return { status: 'tooLongAgo' };
  }
  const conceptionDate = getConceptionDate(gestationalStartDate);
  return otherPregnancies.some(({ endDate }) => endDate !== undefined && endDate >= conceptionDate)
    ? { status: 'overlapsPastPregnancy' }
    : { status: 'valid', gestationalStartDate };
}

export function resolveDating(input: DatingInput, pregnancies: readonly Pregnancy[], today: LocalDate): DatingResult {
  return input.knownDate === undefined
    ? { status: 'dateMissing' }
    : validateStartDate(addDays(input.knownDate, -getKnownGestationalDay(input)), pregnancies, today);
}

/** A pregnancy ends by `today`, by 44+0, and by the start of the next of `pregnancies`. */
export function getLatestEndDate(
  { gestationalStartDate }: Pregnancy,
  pregnancies: readonly Pregnancy[],
  today: LocalDate,
): LocalDate {
  const laterStartDates = pregnancies
    .map((other) => other.gestationalStartDate)
    .filter((date) => date > gestationalStartDate);
  return [today, addDays(gestationalStartDate, MAXIMUM_GESTATIONAL_DAY), ...laterStartDates].reduce(getEarlierDate);
}
