import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';

export const lockSettingsSchema = z.strictObject({
  isEnabled: z.boolean().default(false),
  /** The time in the background after which the app locks. */
  timeoutSeconds: z.literal([0, 60]).default(60),
  /** Stored here, not in the keystore, because an iOS keychain item outlives an uninstall. */
  pin: z.strictObject({ salt: z.string(), hash: z.string() }).optional(),
  allowsBiometricsWithPin: z.boolean().default(true),
  failedPinAttemptCount: z.int().min(0).default(0),
});

export const analyticsSettingsSchema = z.strictObject({
  isEnabled: z.boolean().default(false),
  installId: z.string().optional(),
});

export const backupStatusSchema = z.strictObject({
  lastBackupAt: instantSchema.optional(),
  /** The first change to a record since the last backup. */
  firstChangeAt: instantSchema.optional(),
  suggestionDismissedAt: instantSchema.optional(),
});

export type LockSettings = z.infer<typeof lockSettingsSchema>;
export type BackupStatus = z.infer<typeof backupStatusSchema>;
