import type { Dose, DoseAction } from '@/domain/contraception/dose';
import { type CourseLog, findDoseEvent, listDoses } from '@/domain/contraception/doseSchedule';
import { getDueInstant } from '@/domain/contraception/doseTime';
import { type Instant, MILLISECONDS_PER_MINUTE, toLocalDate } from '@/domain/dates/instant';
import { addDays, getLaterDate } from '@/domain/dates/localDate';

import { type DoseReminderContent, type Reminder, sortReminders } from './reminder';
import type { ReminderState } from './reminderSettings';

export const REPEAT_DELAY_MINUTES = 30;
export const SNOOZE_DELAY_MINUTES = 15;

const REPEATED_DOSE_COUNT = 3;
// The notification of a dose can be snoozed until the ring's next dose, 21 days later.
const PAST_DAY_COUNT = 21;

/** These need an appointment, so they get a second reminder this many days earlier. */
const ADVANCE_DAY_COUNTS: Partial<Record<DoseAction, number>> = { getInjection: 7, replaceDevice: 30 };

type DoseReminderInput = { snooze: ReminderState['snooze']; now: Instant; timeZone: string; horizonDayCount: number };

function createReminder(type: DoseReminderContent['type'], dose: Dose, firesAt: Instant): Reminder {
  return { type, dose, key: dose.date, firesAt };
}

/** The reminders of the doses that are not logged, past ones included, in ascending order of `firesAt`. */
export function listDoseReminders(log: CourseLog, input: DoseReminderInput): Reminder[] {
  const { course } = log;
  const { snooze, now, timeZone, horizonDayCount } = input;
  const firstDate = getLaterDate(toLocalDate(now, timeZone), course.startDate);
  const range = { startDate: addDays(firstDate, -PAST_DAY_COUNT), endDate: addDays(firstDate, horizonDayCount) };
  const reminders: Reminder[] = [];
  let pendingRepeatCount = 0;

  for (const dose of listDoses(log, range).filter((candidate) => !findDoseEvent(log, candidate))) {
    const dueAt = getDueInstant(course, dose.date, timeZone);
    reminders.push(createReminder('dose', dose, dueAt));

    const advanceDayCount = ADVANCE_DAY_COUNTS[dose.action];
    if (advanceDayCount !== undefined) {
      const advanceDate = addDays(dose.date, -advanceDayCount);
      reminders.push(createReminder('doseAdvance', dose, getDueInstant(course, advanceDate, timeZone)));
    }
    if (course.isRepeatReminderEnabled && pendingRepeatCount < REPEATED_DOSE_COUNT) {
      const repeatsAt = dueAt + REPEAT_DELAY_MINUTES * MILLISECONDS_PER_MINUTE;
      reminders.push(createReminder('doseRepeat', dose, repeatsAt));
      pendingRepeatCount += repeatsAt > now ? 1 : 0;
    }
    if (snooze?.doseDate === dose.date) {
      reminders.push(createReminder('doseSnooze', dose, snooze.firesAt));
    }
  }
  return sortReminders(reminders);
}
