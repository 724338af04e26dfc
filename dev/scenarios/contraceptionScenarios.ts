import { getDefaultRegimen } from '@/domain/contraception/courseDraft';
import { addDays } from '@/domain/dates/localDate';

import { createCourse, type CourseOptions } from './createCourse';
import { addRegularCycles, REGULAR_CYCLE_LENGTHS } from './cycleScenarios';
import { generateDoseEvents, generateWithdrawalBleeds } from './generateCourseLog';
import { generateDayLogs } from './generateDayLogs';
import type { Scenario } from './scenario';

/** Regular cycles until the first course starts, then every dose logged but those of the last `unloggedDayCount` days. */
export function createCourseScenario(
  courseOptions: [CourseOptions, ...CourseOptions[]],
  unloggedDayCount = 1,
): Scenario {
  return (context) => {
    const { today } = context;
    const [{ method, ageDays }] = courseOptions;
    const courses = courseOptions.map((options) => createCourse(context, options));
    const lastNaturalDay =
      method === 'copperIud' ? { today, cycleDay: 17 } : { today: addDays(today, -ageDays), cycleDay: 5 };
    return {
      dayLogs: [
        ...generateDayLogs({ ...lastNaturalDay, cycleLengths: REGULAR_CYCLE_LENGTHS, detail: 'flow' }),
        ...courses.flatMap((course) => generateWithdrawalBleeds(course, today)),
      ],
      contraceptionCourses: courses,
      contraceptionEvents: courses.flatMap((course) => generateDoseEvents(course, addDays(today, -unloggedDayCount))),
      reminderState: { hasSeenIntroduction: true },
    };
  };
}

export const CONTRACEPTION_SCENARIOS: Record<string, Scenario> = {
  pill: createCourseScenario([{ method: 'pill', ageDays: 39 }]),
  'pill-not-logged': createCourseScenario([{ method: 'pill', ageDays: 39, reminderTime: '08:00' }], 2),
  'pill-break': createCourseScenario([{ method: 'pill', ageDays: 52 }]),
  'pill-progestin': createCourseScenario([{ method: 'pill', ageDays: 47, pill: getDefaultRegimen('progestinOnly') }]),
  'pill-after-travel': createCourseScenario([{ method: 'pill', ageDays: 39, reminderTimeZone: 'Asia/Tokyo' }]),
  'pill-stopped': createCourseScenario([{ method: 'pill', ageDays: 178, durationDays: 168 }]),
  patch: createCourseScenario([{ method: 'patch', ageDays: 38 }]),
  'patch-overdue': createCourseScenario([{ method: 'patch', ageDays: 43 }], 2),
  ring: createCourseScenario([{ method: 'ring', ageDays: 41 }]),
  injection: createCourseScenario([{ method: 'injection', ageDays: 136 }]),
  'injection-overdue': createCourseScenario([{ method: 'injection', ageDays: 88 }], 10),
  'hormonal-iud': createCourseScenario([
    { method: 'pill', ageDays: 1420, durationDays: 364 },
    { method: 'ring', ageDays: 1056, durationDays: 196 },
    { method: 'hormonalIud', ageDays: 860, lifetimeYears: 5 },
  ]),
  'copper-iud': createCourseScenario([{ method: 'copperIud', ageDays: 140, lifetimeYears: 10 }]),
  implant: createCourseScenario([{ method: 'implant', ageDays: 1100, lifetimeYears: 3, checkDate: undefined }]),
  'calendar-sync': addRegularCycles(() => ({
    calendarLink: {
      isEnabled: true,
      includesFertileWindows: true,
      account: { id: 'local', name: 'On My iPhone', isOnDevice: true },
    },
  })),
};
