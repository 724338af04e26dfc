import { z } from 'zod';

export const themeSettingsSchema = z.strictObject({
  themeId: z.string().default('linen'),
});

export const themeTrialsSchema = z.strictObject({
  usedThemeIds: z.array(z.string()).default([]),
});
