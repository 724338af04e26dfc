import { useLingui } from '@lingui/react/macro';

import { createDoseEvent } from '@/domain/contraception/doseEvents';
import { findCurrentCourse } from '@/domain/contraception/findActiveCourse';
import type { LocalDate } from '@/domain/dates/localDate';
import { getEventLabel } from '@/i18n/contraceptionLabels';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { putRecord } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';
import { useSaveChanges } from '@/storage/useSaveChanges';

/** Returns a function that logs the current course's dose of `doseDate` as done now, unless it is logged already. */
export function useLogDose(): (doseDate: LocalDate) => Promise<void> {
  const { i18n } = useLingui();
  const { clock, randomSource } = useServices();
  const store = useStore();
  const today = useToday();
  const saveChanges = useSaveChanges();
  return async (doseDate) => {
    const course = findCurrentCourse(store.getRecords('contraceptionCourses'), today);
    if (!course) {
      return;
    }
    const log = { course, events: store.getRecords('contraceptionEvents') };
    const fields = { id: randomSource.createId(), doseDate, occurredAt: clock.getNow() };
    const event = createDoseEvent(log, fields, clock.getTimeZone());
    if (!event) {
      return;
    }
    await saveChanges([putRecord('contraceptionEvents', event)], {
      undoMessage: i18n._(getEventLabel(course.method, event.type)),
    });
  };
}
