import type { LocalDate } from '@/domain/dates/localDate';

import { type ContraceptionCourse, isHormonalMethod } from './contraception';

/** The course in use on `date`. A course is no longer in use on its `endDate`. */
export function findActiveCourse(
  courses: readonly ContraceptionCourse[],
  date: LocalDate,
): ContraceptionCourse | undefined {
  return courses.findLast(({ startDate, endDate }) => startDate <= date && (endDate === undefined || date < endDate));
}

export function findHormonalCourse(
  courses: readonly ContraceptionCourse[],
  date: LocalDate,
): ContraceptionCourse | null {
  const course = findActiveCourse(courses, date);
  return course && isHormonalMethod(course.method) ? course : null;
}

/** The course in use on `today`, or else one that starts later. */
export function findCurrentCourse(
  courses: readonly ContraceptionCourse[],
  today: LocalDate,
): ContraceptionCourse | undefined {
  return findActiveCourse(courses, today) ?? courses.find(({ endDate }) => endDate === undefined);
}
