import type { CourseLog } from '@/domain/contraception/doseSchedule';
import type { CourseRevision } from '@/domain/contraception/reviseCourses';

import { type Change, deleteRecord, putRecord } from './changes';

export function getRevisionChanges({ courses, events, deletedCourseIds }: CourseRevision): Change[] {
  return [
    ...courses.map((course) => putRecord('contraceptionCourses', course)),
    ...events.map((event) => putRecord('contraceptionEvents', event)),
    ...deletedCourseIds.map((courseId) => deleteRecord('contraceptionCourses', courseId)),
  ];
}

export function getDeletionChanges({ course, events }: CourseLog): Change[] {
  return [
    deleteRecord('contraceptionCourses', course.id),
    ...events.filter(({ courseId }) => courseId === course.id).map(({ id }) => deleteRecord('contraceptionEvents', id)),
  ];
}
