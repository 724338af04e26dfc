import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';

export const lockSettingsSchema = z.strictObject({
  isEnabled: z.boolean().default(false),
});

export const analyticsSettingsSchema = z.strictObject({
  isEnabled: z.boolean().default(false),
  installId: z.string().optional(),
});

export const backupStatusSchema = z.strictObject({
  lastBackupAt: instantSchema.optional(),
});
