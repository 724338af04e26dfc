import { getLaterDate, type LocalDate } from '@/domain/dates/localDate';

import type { ContraceptionCourse, ContraceptionEvent } from './contraception';
import { type CourseDraft, fromCourseDraft } from './courseDraft';
import type { CourseLog } from './doseSchedule';

/** The records to write and to delete in one transaction. */
export type CourseRevision = {
  courses: ContraceptionCourse[];
  events: ContraceptionEvent[];
  deletedCourseIds: string[];
};

export type CourseError = {
  type: 'overlap' | 'endBeforeStart' | 'dateBeforeInsertion' | 'checkAfterReplacement';
  /** The date to correct. */
  field: 'startDate' | 'endDate' | 'checkDate' | 'replacementDate';
};

type RevisionInput = {
  draft: CourseDraft;
  courses: readonly ContraceptionCourse[];
  events: readonly ContraceptionEvent[];
  /** The id of the new course when a change of regimen splits the edited one. */
  successorId: string;
};

type RevisionResult = ({ status: 'valid' } & CourseRevision) | { status: 'invalid'; error: CourseError };

/** A course that ends before its first day and has no events was never used, so it is deleted instead. */
export function stopCourse({ course, events }: CourseLog, endDate: LocalDate): CourseRevision {
  if (endDate <= course.startDate && !events.some(({ courseId }) => courseId === course.id)) {
    return { courses: [], events: [], deletedCourseIds: [course.id] };
  }
  const stoppedCourse = { ...course, endDate: getLaterDate(endDate, course.startDate) };
  return { courses: [stoppedCourse], events: [], deletedCourseIds: [] };
}

function hasEndedBy({ endDate }: ContraceptionCourse, date: LocalDate): boolean {
  return endDate !== undefined && endDate <= date;
}

function findDeviceDateError({ startDate, checkDate, replacementDate }: ContraceptionCourse): CourseError | null {
  if (replacementDate && replacementDate <= startDate) return { type: 'dateBeforeInsertion', field: 'replacementDate' };
  if (checkDate && checkDate <= startDate) return { type: 'dateBeforeInsertion', field: 'checkDate' };
  const isCheckAfterReplacement = checkDate && replacementDate && checkDate > replacementDate;
  return isCheckAfterReplacement ? { type: 'checkAfterReplacement', field: 'checkDate' } : null;
}

function findCourseError(
  course: ContraceptionCourse,
  otherCourses: readonly ContraceptionCourse[],
): CourseError | null {
  const { startDate, endDate } = course;
  if (endDate && endDate < startDate) return { type: 'endBeforeStart', field: 'endDate' };
  // The form of an ended course has no fields for the device dates.
  const deviceDateError = endDate ? null : findDeviceDateError(course);
  if (deviceDateError) return deviceDateError;
  const overlappingCourse = otherCourses.find(
    (other) => !hasEndedBy(other, startDate) && !hasEndedBy(course, other.startDate),
  );
  if (!overlappingCourse) return null;
  return { type: 'overlap', field: endDate && overlappingCourse.startDate > startDate ? 'endDate' : 'startDate' };
}

/** A new regimen applies from the current pack, so that packs with logged pills keep their layout. */
function splitAtRegimenChange(storedCourse: ContraceptionCourse, input: RevisionInput): CourseRevision | null {
  const { draft, successorId } = input;
  const { packStartDate } = draft;
  const events = input.events.filter(({ courseId }) => courseId === draft.id);
  const hasRegimenChanged = (['type', 'activeDayCount', 'breakDayCount'] as const).some(
    (field) => draft.pill?.[field] !== storedCourse.pill?.[field],
  );
  if (!hasRegimenChanged || !packStartDate || !events.some(({ date }) => date < packStartDate)) {
    return null;
  }
  const course = fromCourseDraft(draft, storedCourse);
  return {
    courses: [
      { ...course, pill: storedCourse.pill, endDate: packStartDate },
      { ...course, id: successorId, startDate: packStartDate, packRestartDates: [] },
    ],
    events: events.filter(({ date }) => date >= packStartDate).map((event) => ({ ...event, courseId: successorId })),
    deletedCourseIds: [],
  };
}

/** Saves `draft` over the course with its id. A new course ends the ongoing one on the day it starts. */
export function reviseCourses(input: RevisionInput): RevisionResult {
  const { draft, courses, events } = input;
  const storedCourse = courses.find(({ id }) => id === draft.id);
  const replacedCourse = storedCourse ? undefined : courses.find(({ endDate }) => endDate === undefined);
  const course = fromCourseDraft(draft, storedCourse);
  const stopRevision = replacedCourse && stopCourse({ course: replacedCourse, events }, course.startDate);
  // Only a course that was entered today may be replaced from before its start, as the correction of a mistake.
  const isCorrection = replacedCourse?.trackingStartDate === course.trackingStartDate;
  const isReplaceable = replacedCourse && (isCorrection || replacedCourse.startDate <= course.startDate);
  const unchangedCourses = courses.filter(
    (other) => other !== storedCourse && !(other === replacedCourse && isReplaceable),
  );
  const stoppedCourses = stopRevision?.courses ?? [];
  const error = findCourseError(course, [...unchangedCourses, ...stoppedCourses]);
  if (error) {
    return { status: 'invalid', error };
  }
  const revision = (storedCourse && splitAtRegimenChange(storedCourse, input)) ?? {
    courses: [...stoppedCourses, course],
    events: [],
    deletedCourseIds: stopRevision?.deletedCourseIds ?? [],
  };
  return { status: 'valid', ...revision };
}
