import { findPartitionIndex } from '@/domain/collections/binarySearch';
import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { findHormonalCourse } from '@/domain/contraception/findActiveCourse';
import { listWithdrawalRanges } from '@/domain/contraception/listWithdrawalRanges';
import { getPackDay } from '@/domain/contraception/packSchedule';
import { isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import { CYCLE_LENGTH_LIMITS } from '@/domain/profile/profile';

import type { Cycle, CycleAnalysis, CycleHistory } from './cycleAnalysis';
import { isPregnancyCycle } from './cyclePredicates';
import { getCycleDay } from './getCycleDay';

export type Phase = 'period' | 'follicular' | 'fertile' | 'luteal' | 'withdrawalBleed' | 'hormoneDays' | 'breakDays';

/** The latest cycle that starts on or before `date`. */
export function findCycle(cycles: readonly Cycle[], date: LocalDate): Cycle | undefined {
  return cycles[findPartitionIndex(cycles, (cycle) => cycle.startDate > date) - 1];
}

/** Null after the period when `cycle` has no fertile window to separate the other phases. */
export function getNaturalPhase({ period, fertileWindow }: Cycle, date: LocalDate): Phase | null {
  if (date <= period.expectedEndDate) return 'period';
  if (fertileWindow === null) return null;
  if (isDateInRange(date, fertileWindow)) return 'fertile';
  return date < fertileWindow.startDate ? 'follicular' : 'luteal';
}

/** A bleed on the first day of a course is the natural period on which the course was started. */
export function isWithdrawalBleed({ startDate }: Cycle, courses: readonly ContraceptionCourse[]): boolean {
  const course = findHormonalCourse(courses, startDate);
  return course
    ? startDate > course.startDate
    : listWithdrawalRanges(courses).some((range) => isDateInRange(startDate, range));
}

/** The cycle day and phase of `date`. Each is null where the history does not determine it. */
export function describeDay(
  analysis: CycleAnalysis,
  { profile, contraceptionCourses: courses }: CycleHistory,
  date: LocalDate,
): { cycleDay: number | null; phase: Phase | null } {
  const cycle = findCycle(analysis.cycles, date);
  const phase = cycle ? getNaturalPhase(cycle, date) : null;
  const cycleDay = cycle ? getCycleDay(cycle.startDate, date) : null;
  const course = findHormonalCourse(courses, date);
  if (cycle && phase === 'period') {
    return { cycleDay, phase: isWithdrawalBleed(cycle, courses) ? 'withdrawalBleed' : 'period' };
  }
  if (course) {
    return { cycleDay: null, phase: getPackDay(course, date)?.isBreak ? 'breakDays' : 'hormoneDays' };
  }
  const isInterrupted = cycle !== undefined && isPregnancyCycle(cycle);
  const isPaused = cycle?.endDate === null && analysis.status === 'paused';
  const isPerimenopauseGap = profile.mode === 'perimenopause' && (cycleDay ?? 0) > CYCLE_LENGTH_LIMITS.maximum;
  if (isInterrupted || isPaused || isPerimenopauseGap) {
    return { cycleDay: null, phase: null };
  }
  // A late period may mean late ovulation, so the phase is unknown after the expected date.
  const isPastExpectedDate = date > (analysis.predictions[0]?.startDate ?? date);
  return { cycleDay, phase: isPastExpectedDate ? null : phase };
}
