import './intlPolyfills';

import { type I18n, type Messages, setupI18n } from '@lingui/core';

import type { Language } from '@/domain/profile/profile';

import { messages as germanMessages } from './catalogs/de.po';
import { messages as englishMessages } from './catalogs/en.po';
import { messages as spanishMessages } from './catalogs/es.po';
import { messages as frenchMessages } from './catalogs/fr.po';
import { messages as italianMessages } from './catalogs/it.po';
import { messages as polishMessages } from './catalogs/pl.po';
import { messages as portugueseMessages } from './catalogs/pt.po';
import { getLocaleTag } from './languages';

// With Metro's inline requires, a catalog is evaluated only when its function is called.
const CATALOG_LOADERS: Record<Language, () => Messages> = {
  en: () => englishMessages,
  fr: () => frenchMessages,
  de: () => germanMessages,
  es: () => spanishMessages,
  pt: () => portugueseMessages,
  pl: () => polishMessages,
  it: () => italianMessages,
};

export function createI18n(language: Language, regionCode: string | null = null): I18n {
  const locale = getLocaleTag(language, regionCode);
  return setupI18n({ locale, messages: { [locale]: CATALOG_LOADERS[language]() } });
}
