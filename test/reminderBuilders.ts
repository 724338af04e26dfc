import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { toInstant, toLocalDate } from '@/domain/dates/instant';
import { reminderSettingsSchema } from '@/domain/reminders/reminderSettings';

import { buildContraceptionCourse, buildCycleHistory } from './builders';

const TIME_ZONE = 'Europe/Berlin';

export const ENABLED_CALENDAR_LINK = {
  isEnabled: true,
  account: { id: 'local', name: 'On My iPhone', isOnDevice: true },
};

/** `text` is a wall-clock time such as `2027-06-01 09:00`. */
export function parseWallClock(text, timeZone = TIME_ZONE) {
  return toInstant(...text.split(' '), timeZone);
}

/** The inverse of `parseWallClock`. It uses `Intl`, so that it checks the app's own conversion. */
export function formatWallClock(instant, timeZone = TIME_ZONE) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
}

/** A course from 1 June 2027, and an event for each entry of `eventTypeByDate`. */
export function buildCourseLog(courseFields = {}, eventTypeByDate = {}) {
  const course = buildContraceptionCourse({ startDate: '2027-06-01', ...courseFields });
  const events = Object.entries(eventTypeByDate).map(([date, type]) => ({ id: date, courseId: course.id, date, type }));
  return { course, events };
}

/** The tables that hold a `CourseLog`. */
export function toCourseTables({ course, events }) {
  return { contraceptionCourses: [course], contraceptionEvents: events };
}

export function buildPlanInput({
  now,
  timeZone = TIME_ZONE,
  settings = {},
  snooze,
  contraceptionEvents = [],
  appointments = [],
  kickSessions = [],
  ...historyFields
}) {
  const history = buildCycleHistory(historyFields);
  const instant = parseWallClock(now, timeZone);
  return {
    history,
    analysis: analyzeCycles(history, toLocalDate(instant, timeZone)),
    contraceptionEvents,
    appointments,
    kickSessions,
    settings: reminderSettingsSchema.parse(settings),
    snooze,
    now: instant,
    timeZone,
  };
}
