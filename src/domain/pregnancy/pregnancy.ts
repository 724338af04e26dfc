import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';
import { type LocalDate, localDateSchema } from '@/domain/dates/localDate';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/dayLog/dayLog';

const MAXIMUM_BABY_COUNT = 4;
export const BABY_COUNTS = Array.from({ length: MAXIMUM_BABY_COUNT }, (_, index) => index + 1);
export const MAXIMUM_APPOINTMENT_TITLE_LENGTH = 100;
export const MAXIMUM_PHONE_NUMBER_LENGTH = 30;

export const pregnancySchema = z.strictObject({
  id: z.string().min(1),
  /** Gestational day 0. Every other date of the pregnancy derives from it. */
  gestationalStartDate: localDateSchema,
  /** The French convention, which places the due date at 41+0 instead of 40+0. */
  isDueAt41Weeks: z.boolean().optional(),
  babyCount: z.int().min(1).max(MAXIMUM_BABY_COUNT),
  /** The maternity unit's number, with the separators that the user typed. */
  phoneNumber: z.string().min(1).max(MAXIMUM_PHONE_NUMBER_LENGTH).optional(),
  /** Absent while the pregnancy is ongoing. */
  endDate: localDateSchema.optional(),
  /** True only when the user reported a birth on `endDate`. */
  hasEndedInBirth: z.boolean().optional(),
  isHidden: z.boolean().optional(),
});

const pregnancyEntrySchema = z.strictObject({ id: z.string().min(1), pregnancyId: z.string().min(1) });

export const kickSessionSchema = pregnancyEntrySchema.extend({
  startedAt: instantSchema,
  kickInstants: z.array(instantSchema),
  /** Present when the user stopped the session before its tenth kick and its time limit. */
  stoppedAt: instantSchema.optional(),
  isAdviceAcknowledged: z.boolean().optional(),
});

export const contractionSchema = pregnancyEntrySchema.extend({
  startedAt: instantSchema,
  /** Absent while the contraction is being timed, and when `isDurationUnknown` is true. */
  endedAt: instantSchema.optional(),
  /** True when the user forgot to stop the timer. `startedAt` still counts toward intervals. */
  isDurationUnknown: z.boolean().optional(),
});

export const appointmentSchema = pregnancyEntrySchema.extend({
  startsAt: instantSchema,
  title: z.string().min(1).max(MAXIMUM_APPOINTMENT_TITLE_LENGTH),
  note: z.string().max(MAXIMUM_NOTE_LENGTH).optional(),
  /** Absent when the appointment has no reminder. */
  reminderLeadMinutes: z.int().min(0).optional(),
});

/** The image bytes are stored in the photo repository under the same `id`. */
export const bumpPhotoSchema = pregnancyEntrySchema.extend({ date: localDateSchema });

export type Pregnancy = z.infer<typeof pregnancySchema>;
export type EndedPregnancy = Pregnancy & { endDate: LocalDate };
export type KickSession = z.infer<typeof kickSessionSchema>;
export type Contraction = z.infer<typeof contractionSchema>;
export type Appointment = z.infer<typeof appointmentSchema>;
export type BumpPhoto = z.infer<typeof bumpPhotoSchema>;

export function findOngoingPregnancy(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return pregnancies.findLast((pregnancy) => pregnancy.endDate === undefined);
}

export function hasPregnancyEnded(pregnancy: Pregnancy): pregnancy is EndedPregnancy {
  return pregnancy.endDate !== undefined;
}
