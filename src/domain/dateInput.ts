import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { isValidIsoDate, type IsoDate } from './calendarDate';
import { getLocaleLanguage, isMonthFirstLocale, type Locale } from './locale';

const MAX_YEARS_BACK = 10;
const MAX_YEARS_AHEAD = 50;

/** The ways to split a run of digits into date parts, by digit count, most likely first. */
const DIGIT_RUN_PATTERNS: Record<number, RegExp[]> = {
  4: [/(..)(..)/, /(....)/],
  6: [/(..)(..)(..)/, /(..)(....)/],
  8: [/(..)(..)(....)/, /(....)(..)(..)/],
};

/** Parses a date as printed on a pack. Month and year, or a year alone, mean the period's last day. */
export function parseDateInput(text: string, locale: Locale, today: IsoDate): IsoDate | null {
  const currentYear = Number(today.slice(0, 4));
  for (const parts of listCandidateParts(text.trim())) {
    const date = assembleDate(parts, locale);
    const yearOffset = Number(date.slice(0, 4)) - currentYear;
    const isInRange = yearOffset >= -MAX_YEARS_BACK && yearOffset <= MAX_YEARS_AHEAD;
    if (isInRange && isValidIsoDate(date)) return date;
  }
  return null;
}

function listCandidateParts(text: string): string[][] {
  if (/^\d+$/.test(text)) {
    const patterns = DIGIT_RUN_PATTERNS[text.length] ?? [];
    return patterns.map((pattern) => pattern.exec(text)?.slice(1) ?? []);
  }
  const parts = text.split(/\s*[.,/-]\s*|\s+/);
  return parts.length <= 3 && parts.every((part) => /^\d+$/.test(part)) ? [parts] : [];
}

/** Orders one to three numeric `parts` as `YYYY-MM-DD`. The result may not be a valid date. */
function assembleDate(parts: string[], locale: Locale): string {
  const [first = '', second = '', third = ''] = parts;
  const isYearFirst = first.length === 4;
  if (parts.length === 1) return joinDate(first, '12');
  if (parts.length === 2) return isYearFirst ? joinDate(first, second) : joinDate(second, first);
  if (isYearFirst) return joinDate(first, second, third);
  return isMonthFirstLocale(locale)
    ? joinDate(third, first, second)
    : joinDate(third, second, first);
}

function joinDate(year: string, month: string, day?: string): string {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const dayOfMonth = day ?? String(getDaysInMonth(new Date(Number(fullYear), Number(month) - 1)));
  return `${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
}

/** Formats `date` so that `parseDateInput` returns it unchanged. */
export function formatDateInput(date: IsoDate | null, locale: Locale): string {
  if (date === null) return '';
  const [year, month, day] = date.split('-');
  if (isMonthFirstLocale(locale)) return `${month}/${day}/${year}`;
  return [day, month, year].join(getLocaleLanguage(locale) === 'de' ? '.' : '/');
}
