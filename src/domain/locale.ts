import type { Language } from './schemas';

/** The app language with the device's region, such as `en-US`; without a region, the language. */
export type Locale = string;

export function createLocale(language: Language, region: string | null): Locale {
  return region === null ? language : `${language}-${region}`;
}

export function getLocaleLanguage(locale: Locale): Language {
  return locale.startsWith('de') ? 'de' : 'en';
}

export function isMonthFirstLocale(locale: Locale): boolean {
  return locale === 'en-US';
}
