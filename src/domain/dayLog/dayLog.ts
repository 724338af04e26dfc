import { z } from 'zod';

import { localDateSchema } from '@/domain/dates/localDate';
import { createIntegerSchema } from '@/domain/units/limits';
import { TEMPERATURE_MILLICELSIUS_LIMITS } from '@/domain/units/temperature';

import { symptomSchema } from './symptoms';

/** In ascending order of intensity. `unspecified` is a bleeding day of unknown amount. */
export const FLOWS = ['none', 'spotting', 'unspecified', 'light', 'medium', 'heavy'] as const;
export const MOODS = ['happy', 'calm', 'sensitive', 'irritable', 'anxious', 'stressed', 'sad'] as const;
export const MUCUS_TYPES = ['dry', 'sticky', 'creamy', 'watery', 'eggWhite'] as const;
export const TEST_RESULTS = ['negative', 'positive'] as const;

export const MAXIMUM_NOTE_LENGTH = 2000;
export const MAXIMUM_MEDICATION_LENGTH = 100;
export const MAXIMUM_ENERGY = 5;
export const MAXIMUM_PAIN = 10;
export const MAXIMUM_SLEEP_QUALITY = 5;
export const MAXIMUM_HOT_FLASH_COUNT = 99;

/** An absent field means "not recorded", which differs from 0, `none` and false. */
export const dayLogSchema = z.strictObject({
  date: localDateSchema,
  flow: z.enum(FLOWS).optional(),
  periodOverride: z.enum(['newPeriod', 'notPeriod']).optional(),
  symptoms: z.array(symptomSchema).min(1).optional(),
  mood: z.enum(MOODS).optional(),
  energy: z.int().min(1).max(MAXIMUM_ENERGY).optional(),
  pain: z.int().min(0).max(MAXIMUM_PAIN).optional(),
  medicationName: z.string().min(1).max(MAXIMUM_MEDICATION_LENGTH).optional(),
  medicationDose: z.string().min(1).max(MAXIMUM_MEDICATION_LENGTH).optional(),
  mucus: z.enum(MUCUS_TYPES).optional(),
  temperatureMillicelsius: createIntegerSchema(TEMPERATURE_MILLICELSIUS_LIMITS).optional(),
  isTemperatureDisturbed: z.boolean().optional(),
  ovulationTest: z.enum(TEST_RESULTS).optional(),
  pregnancyTest: z.enum(TEST_RESULTS).optional(),
  hadIntercourse: z.boolean().optional(),
  hotFlashCount: z.int().min(0).max(MAXIMUM_HOT_FLASH_COUNT).optional(),
  sleepQuality: z.int().min(1).max(MAXIMUM_SLEEP_QUALITY).optional(),
  tookHormoneTherapy: z.boolean().optional(),
  note: z.string().min(1).max(MAXIMUM_NOTE_LENGTH).optional(),
});

export type DayLog = z.infer<typeof dayLogSchema>;
export type Flow = (typeof FLOWS)[number];
export type Mood = (typeof MOODS)[number];
export type MucusType = (typeof MUCUS_TYPES)[number];
export type TestResult = (typeof TEST_RESULTS)[number];

/** Spotting is not bleeding. */
export function isBleedingFlow(flow: Flow | undefined): boolean {
  return flow !== undefined && flow !== 'none' && flow !== 'spotting';
}

/** Includes bleeding that the user marked as not a period. */
export function hasBleedingOrSpotting({ flow }: DayLog): boolean {
  return flow !== undefined && flow !== 'none';
}

export function isDayLogEmpty(dayLog: DayLog): boolean {
  return Object.entries(dayLog).every(([field, value]) => field === 'date' || value === undefined);
}
