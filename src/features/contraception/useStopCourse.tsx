import { useLingui } from '@lingui/react/macro';

import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { stopCourse } from '@/domain/contraception/reviseCourses';
import type { LocalDate } from '@/domain/dates/localDate';
import { getRevisionChanges } from '@/storage/contraceptionChanges';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { useDialog } from '@/ui/dialogs/useDialog';

import { StopCourseSheet } from './StopCourseSheet';

/** Returns a function that asks for the end date of `log.course` and saves it. */
export function useStopCourse(): (log: CourseLog) => Promise<void> {
  const { t } = useLingui();
  const showDialog = useDialog();
  const saveChanges = useSaveChanges();
  return async (log) => {
    const endDate = await showDialog<LocalDate>((closeDialog) => (
      <StopCourseSheet course={log.course} onConfirm={closeDialog} />
    ));
    if (endDate) {
      await saveChanges(getRevisionChanges(stopCourse(log, endDate)), { undoMessage: t`Method stopped` });
    }
  };
}
