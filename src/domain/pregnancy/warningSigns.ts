import type { Baby } from '@/domain/baby/baby';
import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { getBleedingContext } from '@/domain/cycle/getBleedingContext';
import { listBirthDates, listInterruptions } from '@/domain/cycle/listInterruptions';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import { addMonths, MONTHS_PER_YEAR } from '@/domain/dates/months';
import { hasBleedingOrSpotting } from '@/domain/dayLog/dayLog';

import { findOngoingPregnancy } from './pregnancy';

const RECENT_BLEEDING_DAYS = 2;

function isWithinYearAfter(date: LocalDate, today: LocalDate): boolean {
  return today <= addMonths(date, MONTHS_PER_YEAR);
}

export function hasBabyInFirstYear(babies: readonly Baby[], today: LocalDate): boolean {
  return babies.some(({ birthDate }) => isWithinYearAfter(birthDate, today));
}

/** True in the pregnancy and postpartum modes, and for a year after any birth or end of a pregnancy. */
export function areWarningSignsRelevant(history: CycleHistory, today: LocalDate): boolean {
  const { mode } = history.profile;
  const endDates = [...history.pregnancies.map(({ endDate }) => endDate ?? today), ...listBirthDates(history)];
  return mode === 'pregnancy' || mode === 'postpartum' || endDates.some((date) => isWithinYearAfter(date, today));
}

/** True when bleeding or spotting was logged during a pregnancy, today or in the 2 days before. */
export function hasRecentPregnancyBleeding(history: CycleHistory, today: LocalDate): boolean {
  const isUndated = history.profile.mode === 'pregnancy' && !findOngoingPregnancy(history.pregnancies);
  const interruptions = listInterruptions(history, today);
  return sliceByDateRange(history.dayLogs, { startDate: addDays(today, -RECENT_BLEEDING_DAYS), endDate: today })
    .filter(hasBleedingOrSpotting)
    .some(({ date }) => isUndated || getBleedingContext(date, history.profile, interruptions) === 'pregnancy');
}
