import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';
import { localDateSchema } from '@/domain/dates/localDate';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/dayLog/dayLog';

export const pregnancySchema = z.strictObject({
  id: z.string().min(1),
  /** Gestational day 0. Every other date of the pregnancy derives from it. */
  gestationalStartDate: localDateSchema,
  babyCount: z.int().min(1).max(4),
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
});

export const contractionSchema = pregnancyEntrySchema.extend({
  startedAt: instantSchema,
  endedAt: instantSchema.optional(),
});

export const appointmentSchema = pregnancyEntrySchema.extend({
  startsAt: instantSchema,
  title: z.string().min(1).max(100),
  note: z.string().max(MAXIMUM_NOTE_LENGTH).optional(),
  /** Absent when the appointment has no reminder. */
  reminderLeadMinutes: z.int().min(0).optional(),
});

/** The image bytes are stored in the photo repository under the same `id`. */
export const bumpPhotoSchema = pregnancyEntrySchema.extend({ date: localDateSchema });

export type Pregnancy = z.infer<typeof pregnancySchema>;
export type KickSession = z.infer<typeof kickSessionSchema>;
export type Contraction = z.infer<typeof contractionSchema>;
export type Appointment = z.infer<typeof appointmentSchema>;
export type BumpPhoto = z.infer<typeof bumpPhotoSchema>;

export function findOngoingPregnancy(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return pregnancies.findLast((pregnancy) => pregnancy.endDate === undefined);
}
