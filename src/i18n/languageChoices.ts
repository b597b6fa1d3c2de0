import { LANGUAGES, type Language } from '@/domain/schemas';

/** Each language is named in itself, so that it can be found from the other one. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch' };

export const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
