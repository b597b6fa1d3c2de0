import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/schemas';

import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // Text is rendered natively. The one HTML document escapes its own input.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
