import { z } from 'zod';

import { localTimeSchema } from '@/domain/dates/instant';

export const reminderSettingsSchema = z.strictObject({
  isTemperatureReminderEnabled: z.boolean().default(false),
  temperatureReminderTime: localTimeSchema.default('06:30'),
});

/** Reminder state that belongs to this device. */
export const reminderStateSchema = z.strictObject({
  hasSeenIntroduction: z.boolean().default(false),
});
