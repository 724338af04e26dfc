import type { Language, RegionalPreferences } from '@/domain/profile/profile';

import { createDateFormats, type DateFormats } from './createDateFormats';
import { createNumberFormats, type NumberFormats } from './createNumberFormats';
import { getLocaleTag } from './languages';

export type FormatSettings = RegionalPreferences & { language: Language; regionCode: string | null };

export type Formats = FormatSettings & DateFormats & NumberFormats & { localeTag: string };

/** The result caches its `Intl` formatters, which are slow to construct on Hermes. */
export function createFormats(settings: FormatSettings): Formats {
  const localeTag = getLocaleTag(settings.language, settings.regionCode);
  return {
    ...settings,
    localeTag,
    ...createDateFormats(localeTag, settings),
    ...createNumberFormats(localeTag, settings),
  };
}
