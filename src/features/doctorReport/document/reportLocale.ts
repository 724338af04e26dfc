import type { I18n } from '@lingui/core';

import type { Language } from '@/domain/profile/profile';
import { createFormats, type Formats, type FormatSettings } from '@/i18n/createFormats';
import { createI18n } from '@/i18n/createI18n';

export type ReportLocale = Formats & { i18n: I18n };

/** The report's own `language`, with the region and units of the app. */
export function createReportLocale(settings: FormatSettings, language: Language): ReportLocale {
  return { ...createFormats({ ...settings, language }), i18n: createI18n(language, settings.regionCode) };
}
