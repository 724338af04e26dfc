import { z } from 'zod';

import { type Instant, instantSchema } from '@/domain/dates/instant';
import { localDateSchema } from '@/domain/dates/localDate';
import { createIntegerSchema, type Limits } from '@/domain/units/limits';

export const SEXES = ['female', 'male'] as const;
export const FEED_TYPES = ['breast', 'bottle', 'solids'] as const;
export const BREAST_SIDES = ['left', 'right'] as const;
export const MILK_TYPES = ['breastMilk', 'formula'] as const;
export const DIAPER_TYPES = ['wet', 'dirty', 'both'] as const;

export const MAXIMUM_BABY_NAME_LENGTH = 40;
export const MAXIMUM_ENTRY_NOTE_LENGTH = 200;

export const VOLUME_MILLILITER_LIMITS: Limits = { minimum: 0, maximum: 500 };

export const GROWTH_LIMITS = {
  weightGrams: { minimum: 300, maximum: 30_000 },
  lengthMillimeters: { minimum: 200, maximum: 1200 },
  headCircumferenceMillimeters: { minimum: 150, maximum: 600 },
} satisfies Record<string, Limits>;

export function isChronological({ startedAt, endedAt }: { startedAt: Instant; endedAt?: Instant }): boolean {
  return endedAt === undefined || endedAt >= startedAt;
}

const CHRONOLOGY_ERROR = 'endedAt must not be less than startedAt';

export const babySchema = z.strictObject({
  id: z.string().min(1),
  /** Empty until the baby has a name. */
  name: z.string().max(MAXIMUM_BABY_NAME_LENGTH),
  birthDate: localDateSchema,
  sex: z.enum(SEXES).optional(),
  isBreastTimerHidden: z.boolean().optional(),
});

const babyEntrySchema = z.strictObject({
  id: z.string().min(1),
  babyId: z.string().min(1),
  note: z.string().min(1).max(MAXIMUM_ENTRY_NOTE_LENGTH).optional(),
});

export const feedSchema = babyEntrySchema
  .extend({
    type: z.enum(FEED_TYPES),
    startedAt: instantSchema,
    /** Present on a finished breast feed. */
    endedAt: instantSchema.optional(),
    /** The time on each side excludes pauses and the interval that `timer` is still measuring. */
    leftMilliseconds: z.int().min(0).optional(),
    rightMilliseconds: z.int().min(0).optional(),
    lastSide: z.enum(BREAST_SIDES).optional(),
    /** Present on an unfinished breast feed. It has been running on `lastSide`, or paused, since `changedAt`. */
    timer: z.strictObject({ status: z.enum(['running', 'paused']), changedAt: instantSchema }).optional(),
    volumeMilliliters: createIntegerSchema(VOLUME_MILLILITER_LIMITS).optional(),
    milkType: z.enum(MILK_TYPES).optional(),
  })
  .refine(isChronological, CHRONOLOGY_ERROR);

export const diaperSchema = babyEntrySchema.extend({ changedAt: instantSchema, type: z.enum(DIAPER_TYPES) });

export const sleepSchema = babyEntrySchema
  .extend({
    startedAt: instantSchema,
    /** Absent while the baby is asleep. */
    endedAt: instantSchema.optional(),
  })
  .refine(isChronological, CHRONOLOGY_ERROR);

export const growthMeasurementSchema = babyEntrySchema.extend({
  date: localDateSchema,
  weightGrams: createIntegerSchema(GROWTH_LIMITS.weightGrams).optional(),
  lengthMillimeters: createIntegerSchema(GROWTH_LIMITS.lengthMillimeters).optional(),
  headCircumferenceMillimeters: createIntegerSchema(GROWTH_LIMITS.headCircumferenceMillimeters).optional(),
});

export type Baby = z.infer<typeof babySchema>;
export type Feed = z.infer<typeof feedSchema>;
export type Diaper = z.infer<typeof diaperSchema>;
export type Sleep = z.infer<typeof sleepSchema>;
export type GrowthMeasurement = z.infer<typeof growthMeasurementSchema>;
export type Sex = (typeof SEXES)[number];
export type BreastSide = (typeof BREAST_SIDES)[number];
export type MilkType = (typeof MILK_TYPES)[number];

/** The field of a `GrowthMeasurement` that holds one measured quantity. */
export type GrowthIndicator = keyof typeof GROWTH_LIMITS;

export const GROWTH_INDICATORS = Object.keys(GROWTH_LIMITS) as GrowthIndicator[];

/** The entries of one baby. Each list is in ascending order of time. */
export type CareEntries = { feeds: readonly Feed[]; diapers: readonly Diaper[]; sleeps: readonly Sleep[] };

export type CareCategory = keyof CareEntries;
