import { msg } from '@lingui/core/macro';

import { getReminderId, type Reminder, type ReminderType } from '@/domain/reminders/reminder';
import { getReminderActions, getReminderText, type ReminderTextOptions } from '@/i18n/reminderTexts';
import type { ReminderNotification } from '@/services/ReminderScheduler';

const TIME_SENSITIVE_TYPES: ReminderType[] = ['dose', 'doseRepeat', 'doseSnooze', 'temperature', 'kickAdvice'];

export function createNotification(reminder: Reminder, options: ReminderTextOptions): ReminderNotification {
  return {
    id: getReminderId(reminder),
    firesAt: reminder.firesAt,
    timeZone: options.timeZone,
    ...getReminderText(reminder, options),
    channelName: options.i18n._(msg`Reminders`),
    actions: getReminderActions(reminder, options),
    isTimeSensitive: TIME_SENSITIVE_TYPES.includes(reminder.type),
  };
}
