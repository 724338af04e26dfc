import { useLingui } from '@lingui/react/macro';

import { LOGGING_RULES } from '@/domain/contraception/dose';
import { createEvent } from '@/domain/contraception/doseEvents';
import { findDose, findDoseEvent } from '@/domain/contraception/doseSchedule';
import { getDueInstant } from '@/domain/contraception/doseTime';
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
    const log = course && { course, events: store.getRecords('contraceptionEvents') };
    const dose = log && findDose(log, doseDate);
    const type = dose && LOGGING_RULES[dose.action]?.eventType;
    if (!log || !dose || !type || findDoseEvent(log, dose)) {
      return;
    }
    const fields = { id: randomSource.createId(), type, doseDate, occurredAt: clock.getNow() };
    const timeZone = clock.getTimeZone();
    const event = { ...createEvent(log, fields, timeZone), dueAt: getDueInstant(log.course, doseDate, timeZone) };
    await saveChanges([putRecord('contraceptionEvents', event)], {
      undoMessage: i18n._(getEventLabel(log.course.method, type)),
    });
  };
}
