import { z } from 'zod';

import { instantSchema, localTimeSchema } from '@/domain/dates/instant';
import { localDateSchema } from '@/domain/dates/localDate';

export const reminderSettingsSchema = z.strictObject({
  isPeriodSoonReminderEnabled: z.boolean().default(false),
  isPeriodLateReminderEnabled: z.boolean().default(false),
  isFertileWindowReminderEnabled: z.boolean().default(false),
  /** The time of the three reminders above. */
  cycleReminderTime: localTimeSchema.default('09:00'),
  isDailyLogReminderEnabled: z.boolean().default(false),
  dailyLogReminderTime: localTimeSchema.default('20:00'),
  isTemperatureReminderEnabled: z.boolean().default(false),
  temperatureReminderTime: localTimeSchema.default('06:30'),
});

/** Reminder state that belongs to this device. */
export const reminderStateSchema = z.strictObject({
  hasSeenIntroduction: z.boolean().default(false),
  snooze: z.strictObject({ doseDate: localDateSchema, firesAt: instantSchema }).optional(),
  /** Why planned reminders may not arrive, as of the last synchronization. Clearing it starts another one. */
  problem: z.enum(['permissionNeeded', 'notificationsBlocked', 'exactAlarmsBlocked', 'schedulingFailed']).optional(),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
export type ReminderState = z.infer<typeof reminderStateSchema>;
export type ReminderProblem = NonNullable<ReminderState['problem']>;
