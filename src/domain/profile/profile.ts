import { z } from 'zod';

import { localDateSchema } from '@/domain/dates/localDate';
import { createIntegerSchema } from '@/domain/units/limits';
import { TEMPERATURE_UNITS } from '@/domain/units/temperature';

export const MODES = ['cycle', 'conceive', 'pregnancy', 'postpartum', 'perimenopause'] as const;
export const LANGUAGES = ['en', 'fr', 'de', 'es', 'pt', 'pl', 'it'] as const;

export const CYCLE_LENGTH_LIMITS = { minimum: 15, maximum: 60 };
export const PERIOD_LENGTH_LIMITS = { minimum: 1, maximum: 12 };
export const LUTEAL_LENGTH_LIMITS = { minimum: 8, maximum: 20 };

const regionalPreferencesSchema = z.strictObject({
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  volumeUnit: z.enum(['milliliter', 'fluidOunce']),
  weightUnit: z.enum(['kilogram', 'pound']),
  lengthUnit: z.enum(['centimeter', 'inch']),
  hourCycle: z.enum(['h12', 'h23']),
  /** Sunday is 0. */
  firstWeekdayIndex: z.int().min(0).max(6),
});

export const REGIONAL_FIELDS = regionalPreferencesSchema.keyof().options;

/** An absent language or regional preference follows the device. */
export const profileSchema = regionalPreferencesSchema.partial().extend({
  isOnboarded: z.boolean().default(false),
  mode: z.enum(MODES).default('cycle'),
  language: z.enum(LANGUAGES).optional(),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  usualCycleLengthDays: createIntegerSchema(CYCLE_LENGTH_LIMITS).default(28),
  usualPeriodLengthDays: createIntegerSchema(PERIOD_LENGTH_LIMITS).default(5),
  lutealLengthDays: createIntegerSchema(LUTEAL_LENGTH_LIMITS).default(14),
  isFertileWindowHidden: z.boolean().default(false),
  isDiscreet: z.boolean().default(true),
  /** The date of a birth that the user reported without creating a baby profile. */
  reportedBirthDate: localDateSchema.optional(),
  /** The 365th day without bleeding, stored once the user has confirmed it. */
  menopauseMarkerDate: localDateSchema.optional(),
});

export type Profile = z.infer<typeof profileSchema>;
export type RegionalPreferences = z.infer<typeof regionalPreferencesSchema>;
export type Mode = (typeof MODES)[number];
export type Language = (typeof LANGUAGES)[number];
