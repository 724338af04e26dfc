import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import type { LocalDate } from '@/domain/dates/localDate';

export type ContraceptionRouteParams = {
  Contraception: undefined;
  /** Edits the course with `courseId`, or starts a course of `method`. */
  ContraceptionCourse: { courseId: string } | { method: ContraceptionMethod };
  ContraceptionLog: { courseId: string };
  /** Edits the event with `eventId`, or adds one on `date`. */
  ContraceptionEntry: { courseId: string; date: LocalDate; eventId?: string };
  ContraceptionHistory: undefined;
  ContraceptionReminder: undefined;
  MissedDoseHelp: undefined;
  Reminders: undefined;
  ReminderIntroduction: undefined;
  CalendarSync: undefined;
};
