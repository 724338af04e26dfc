import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { findCurrentCourse } from '@/domain/contraception/findActiveCourse';
import { useToday } from '@/services/TodayProvider';

import { useRecord, useRecords } from './readHooks';

export function useCourseLog(courseId: string | undefined): CourseLog | undefined {
  const course = useRecord('contraceptionCourses', courseId);
  const events = useRecords('contraceptionEvents');
  return course && { course, events };
}

/** The course in use today, or else one that starts later. */
export function useCurrentCourseLog(): CourseLog | undefined {
  return useCourseLog(findCurrentCourse(useRecords('contraceptionCourses'), useToday())?.id);
}
