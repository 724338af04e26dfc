import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { toInstant, toLocalDate } from '@/domain/dates/instant';
import { addDays, listDates } from '@/domain/dates/localDate';

import type { Reminder } from './reminder';
import type { ReminderPlanInput } from './ReminderPlanInput';

/** The daily log and temperature reminders from today on. A day that has the entry gets none. */
export function listDailyReminders(input: ReminderPlanInput, horizonDayCount: number): Reminder[] {
  const { history, settings, now, timeZone } = input;
  const isTemperatureEnabled = settings.isTemperatureReminderEnabled && history.profile.mode === 'conceive';
  const today = toLocalDate(now, timeZone);
  const range = { startDate: today, endDate: addDays(today, horizonDayCount) };
  const dayLogs = sliceByDateRange(history.dayLogs, range);
  const reminders: Reminder[] = [];

  for (const date of listDates(range)) {
    const dayLog = dayLogs.find((candidate) => candidate.date === date);
    if (isTemperatureEnabled && dayLog?.temperatureMillicelsius === undefined) {
      const firesAt = toInstant(date, settings.temperatureReminderTime, timeZone);
      reminders.push({ type: 'temperature', key: date, firesAt });
    }
    if (settings.isDailyLogReminderEnabled && !dayLog) {
      const firesAt = toInstant(date, settings.dailyLogReminderTime, timeZone);
      reminders.push({ type: 'dailyLog', key: date, firesAt });
    }
  }
  return reminders;
}
