import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';

export const DEFAULT_THEME_ID = 'linen';

const PREMIUM_THEME_IDS = [
  'sage',
  'ocean',
  'apricot',
  'midnight',
  'ink',
  'rose',
  'lagoon',
  'honey',
  'olive',
  'clay',
  'lavender',
  'porcelain',
  'fig',
  'dune',
] as const;

export const THEME_IDS = [DEFAULT_THEME_ID, ...PREMIUM_THEME_IDS] as const;

/** `themeId` is the user's choice, which travels in backups. `resolveThemeId` decides whether it applies. */
export const themeSettingsSchema = z.strictObject({
  themeId: z.enum(THEME_IDS).default(DEFAULT_THEME_ID),
});

export const themeTrialsSchema = z.strictObject({
  /** The time left at `checkedAt`. A theme that was never tried is absent, and an expired trial has 0. */
  remainingMillisecondsByThemeId: z.partialRecord(z.enum(THEME_IDS), z.number().min(0)).default({}),
  checkedAt: instantSchema.default(0),
});

export type ThemeId = (typeof THEME_IDS)[number];
export type PremiumThemeId = (typeof PREMIUM_THEME_IDS)[number];
export type ThemeTrials = z.infer<typeof themeTrialsSchema>;
