import type { z } from 'zod';

import { babySchema, diaperSchema, feedSchema, growthMeasurementSchema, sleepSchema } from '@/domain/baby/baby';
import { calendarLinkSchema } from '@/domain/calendarSync/calendarLink';
import { contraceptionCourseSchema, contraceptionEventSchema } from '@/domain/contraception/contraception';
import { cycleAnnotationSchema } from '@/domain/cycle/cycleAnnotation';
import { dayLogSchema } from '@/domain/dayLog/dayLog';
import { noticeDismissalSchema } from '@/domain/notices/noticeDismissal';
import {
  appointmentSchema,
  bumpPhotoSchema,
  contractionSchema,
  kickSessionSchema,
  pregnancySchema,
} from '@/domain/pregnancy/pregnancy';
import { entitlementSchema } from '@/domain/premium/entitlement';
import { themeSettingsSchema, themeTrialsSchema } from '@/domain/premium/themeSettings';
import { analyticsSettingsSchema, backupStatusSchema, lockSettingsSchema } from '@/domain/privacy/privacySettings';
import { profileSchema } from '@/domain/profile/profile';
import { reminderSettingsSchema, reminderStateSchema } from '@/domain/reminders/reminderSettings';

type RecordTable<Schema extends z.ZodObject> = {
  schema: Schema;
  /** The field whose value is the row id. */
  idField: keyof z.infer<Schema>;
  /** The date or instant field that orders the records. */
  sortField: keyof z.infer<Schema>;
};

function defineTable<Schema extends z.ZodObject>(table: RecordTable<Schema>): RecordTable<Schema> {
  return table;
}

export const RECORD_TABLES = {
  dayLogs: defineTable({ schema: dayLogSchema, idField: 'date', sortField: 'date' }),
  cycleAnnotations: defineTable({ schema: cycleAnnotationSchema, idField: 'date', sortField: 'date' }),
  noticeDismissals: defineTable({ schema: noticeDismissalSchema, idField: 'id', sortField: 'date' }),
  contraceptionCourses: defineTable({ schema: contraceptionCourseSchema, idField: 'id', sortField: 'startDate' }),
  contraceptionEvents: defineTable({ schema: contraceptionEventSchema, idField: 'id', sortField: 'date' }),
  pregnancies: defineTable({ schema: pregnancySchema, idField: 'id', sortField: 'gestationalStartDate' }),
  kickSessions: defineTable({ schema: kickSessionSchema, idField: 'id', sortField: 'startedAt' }),
  contractions: defineTable({ schema: contractionSchema, idField: 'id', sortField: 'startedAt' }),
  appointments: defineTable({ schema: appointmentSchema, idField: 'id', sortField: 'startsAt' }),
  bumpPhotos: defineTable({ schema: bumpPhotoSchema, idField: 'id', sortField: 'date' }),
  babies: defineTable({ schema: babySchema, idField: 'id', sortField: 'birthDate' }),
  feeds: defineTable({ schema: feedSchema, idField: 'id', sortField: 'startedAt' }),
  diapers: defineTable({ schema: diaperSchema, idField: 'id', sortField: 'changedAt' }),
  sleeps: defineTable({ schema: sleepSchema, idField: 'id', sortField: 'startedAt' }),
  growthMeasurements: defineTable({ schema: growthMeasurementSchema, idField: 'id', sortField: 'date' }),
};

/** Tables of one row. Each schema supplies a default for every required field, so the row may be absent. */
export const SETTINGS_TABLES = {
  profile: profileSchema,
  reminderSettings: reminderSettingsSchema,
  themeSettings: themeSettingsSchema,
  analyticsSettings: analyticsSettingsSchema,
  backupStatus: backupStatusSchema,
  calendarLink: calendarLinkSchema,
  entitlement: entitlementSchema,
  lockSettings: lockSettingsSchema,
  reminderState: reminderStateSchema,
  themeTrials: themeTrialsSchema,
};

export const SETTINGS_ROW_ID = 'current';

export type RecordTableId = keyof typeof RECORD_TABLES;
export type SettingsTableId = keyof typeof SETTINGS_TABLES;
export type TableId = RecordTableId | SettingsTableId;
export type TableRecord<Id extends RecordTableId> = z.infer<(typeof RECORD_TABLES)[Id]['schema']>;
export type Settings<Id extends SettingsTableId> = z.infer<(typeof SETTINGS_TABLES)[Id]>;

export function isRecordTableId(tableId: string): tableId is RecordTableId {
  return Object.hasOwn(RECORD_TABLES, tableId);
}

export function isTableId(tableId: string): tableId is TableId {
  return isRecordTableId(tableId) || Object.hasOwn(SETTINGS_TABLES, tableId);
}

export function getTableSchema(tableId: TableId): z.ZodType<Record<string, unknown>> {
  return isRecordTableId(tableId) ? RECORD_TABLES[tableId].schema : SETTINGS_TABLES[tableId];
}

export function getRowId(tableId: TableId, record: Record<string, unknown>): string {
  return isRecordTableId(tableId) ? String(record[RECORD_TABLES[tableId].idField]) : SETTINGS_ROW_ID;
}
