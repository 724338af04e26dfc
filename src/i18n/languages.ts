import { type Language, LANGUAGES } from '@/domain/profile/profile';

/** Each name is in its own language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  pl: 'Polski',
  it: 'Italiano',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function selectLanguage(preferredCodes: readonly string[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}

/** The Portuguese catalog is European, whose plural rule for 0 differs from the Brazilian one. */
export function getLocaleTag(language: Language, regionCode: string | null): string {
  const region = language === 'pt' ? 'PT' : regionCode;
  return region ? `${language}-${region}` : language;
}
