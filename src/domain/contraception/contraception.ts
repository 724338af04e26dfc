import { z } from 'zod';

import { instantSchema, localTimeSchema } from '@/domain/dates/instant';
import { localDateSchema } from '@/domain/dates/localDate';
import { createIntegerSchema } from '@/domain/units/limits';

import { ACTIVE_DAY_LIMITS, BREAK_DAY_LIMITS } from './courseLimits';

export const CONTRACEPTION_METHODS = [
  'pill',
  'patch',
  'ring',
  'injection',
  'hormonalIud',
  'copperIud',
  'implant',
] as const;

/** One continuous use of one method. */
export const contraceptionCourseSchema = z.strictObject({
  id: z.string().min(1),
  method: z.enum(CONTRACEPTION_METHODS),
  startDate: localDateSchema,
  /** The day on which the user stopped; absent while the method is in use. */
  endDate: localDateSchema.optional(),
  /** The day on which the user entered the course. Earlier pack doses are never reported as not logged. */
  trackingStartDate: localDateSchema.optional(),
  pill: z
    .strictObject({
      type: z.enum(['combined', 'progestinOnly']),
      activeDayCount: z.int().min(1).max(ACTIVE_DAY_LIMITS.maximum),
      /** 0 for a continuous regimen. */
      breakDayCount: createIntegerSchema(BREAK_DAY_LIMITS),
    })
    .optional(),
  /** Ascending dates on which a new pack was started off schedule. */
  packRestartDates: z.array(localDateSchema).optional(),
  injectionIntervalDays: z.int().min(1).optional(),
  checkDate: localDateSchema.optional(),
  replacementDate: localDateSchema.optional(),
  isReminderEnabled: z.boolean(),
  reminderTime: localTimeSchema,
  /** The zone in which `reminderTime` was set, so that pill reminders keep a 24-hour spacing after travel. */
  reminderTimeZone: z.string().min(1),
  isRepeatReminderEnabled: z.boolean().optional(),
  isBreakReminderEnabled: z.boolean().optional(),
});

export const contraceptionEventSchema = z.strictObject({
  id: z.string().min(1),
  courseId: z.string().min(1),
  /** For a pill, the day of the pack that it belongs to. Otherwise, the day of `occurredAt`. */
  date: localDateSchema,
  type: z.enum(['taken', 'changed', 'inserted', 'removed', 'checked']),
  occurredAt: instantSchema.optional(),
  /** When the dose was due, if known. It is stored so that a later change of `reminderTime` makes nothing late. */
  dueAt: instantSchema.optional(),
});

export type ContraceptionMethod = (typeof CONTRACEPTION_METHODS)[number];
export type ContraceptionCourse = z.infer<typeof contraceptionCourseSchema>;
export type PillRegimen = NonNullable<ContraceptionCourse['pill']>;
export type DeviceMethod = Extract<ContraceptionMethod, 'hormonalIud' | 'copperIud' | 'implant'>;
export type ContraceptionEvent = z.infer<typeof contraceptionEventSchema>;

export function isHormonalMethod(method: ContraceptionMethod): boolean {
  return method !== 'copperIud';
}

export function isDeviceMethod(method: ContraceptionMethod): method is DeviceMethod {
  return method === 'hormonalIud' || method === 'copperIud' || method === 'implant';
}
