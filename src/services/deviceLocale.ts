import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/domain/schemas';

export interface DeviceLocale {
  /** The first preferred language that the app supports, or English. */
  language: Language;
  region: string | null;
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const supportedLanguages = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return { language: supportedLanguages[0] ?? 'en', region: locales[0].regionCode };
}
