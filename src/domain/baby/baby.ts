import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';
import { localDateSchema } from '@/domain/dates/localDate';

export const babySchema = z.strictObject({
  id: z.string().min(1),
  name: z.string().max(40),
  birthDate: localDateSchema,
  sex: z.enum(['female', 'male']).optional(),
});

const babyEntrySchema = z.strictObject({ id: z.string().min(1), babyId: z.string().min(1) });

export const feedSchema = babyEntrySchema.extend({ startedAt: instantSchema });

export const diaperSchema = babyEntrySchema.extend({
  changedAt: instantSchema,
  type: z.enum(['wet', 'dirty', 'both']),
});

export const sleepSchema = babyEntrySchema.extend({ startedAt: instantSchema, endedAt: instantSchema.optional() });

export const growthMeasurementSchema = babyEntrySchema.extend({
  date: localDateSchema,
  weightGrams: z.int().positive().optional(),
  lengthMillimeters: z.int().positive().optional(),
  headCircumferenceMillimeters: z.int().positive().optional(),
});

export type Baby = z.infer<typeof babySchema>;
export type GrowthMeasurement = z.infer<typeof growthMeasurementSchema>;
