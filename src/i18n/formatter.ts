import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import type { TFunction } from 'i18next';

import { parseIsoDate, parseTimeOfDay, type IsoDate } from '@/domain/calendarDate';
import { getLocaleLanguage, isMonthFirstLocale, type Locale } from '@/domain/locale';
import type { Item, Language } from '@/domain/schemas';
import type { Resource } from '@/domain/supply';

export interface Formatter {
  formatNumber(value: number): string;
  /** "68,090" for food, "46.5" for water. */
  formatTotal(resource: Resource, amount: number): string;
  /** "68,090 kcal" or "46.5 l". */
  formatAmount(resource: Resource, amount: number): string;
  /** "7", or a dash without a household. */
  formatDayFigure(days: number | null): string;
  /** "7 days", or a dash without a household. */
  formatDays(days: number | null): string;
  /** "500 g" or "6 pieces". */
  formatSize(item: Pick<Item, 'size' | 'unit'>): string;
  /** "4 × 500 g" or "24 pieces". */
  formatPacks(item: Pick<Item, 'quantity' | 'size' | 'unit'>): string;
  formatWeight(grams: number): string;
  /** "12 Mar 2028" */
  formatDate(date: IsoDate): string;
  /** "12 March 2028" */
  formatLongDate(date: IsoDate): string;
  /** "12 Mar" */
  formatDayAndMonth(date: IsoDate): string;
  /** "Mar" */
  formatMonth(date: IsoDate): string;
  formatTime(time: string): string;
}

const NO_FIGURE = '—';

const DATE_PATTERNS = {
  en: { date: 'd MMM yyyy', long: 'd MMMM yyyy', dayAndMonth: 'd MMM', time: 'HH:mm' },
  us: { date: 'MMM d, yyyy', long: 'MMMM d, yyyy', dayAndMonth: 'MMM d', time: 'h:mm a' },
  de: { date: 'dd.MM.yyyy', long: 'd. MMMM yyyy', dayAndMonth: 'd. MMM', time: 'HH:mm' },
};

// Numbers follow the language alone, as typed numbers do. Intl objects are slow to create.
const NUMBER_FORMATS: Record<Language, Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en'),
  de: new Intl.NumberFormat('de'),
};

/** Rounds down, so that a total never appears to meet a need that it misses. */
function roundTotal(resource: Resource, amount: number): number {
  const roundedAmount = Math.floor(Math.round(amount * 1000) / 10) / 100;
  return resource === 'food' ? Math.floor(roundedAmount) : roundedAmount;
}

export function createFormatter(t: TFunction, locale: Locale): Formatter {
  const language = getLocaleLanguage(locale);
  const patterns = DATE_PATTERNS[isMonthFirstLocale(locale) ? 'us' : language];
  const dateOptions = { locale: language === 'de' ? de : enUS };

  const formatNumber = (value: number): string => NUMBER_FORMATS[language].format(value);
  const formatTotal: Formatter['formatTotal'] = (resource, amount) =>
    formatNumber(roundTotal(resource, amount));
  const formatSize: Formatter['formatSize'] = ({ size, unit }) =>
    unit === 'piece' ? t('item.pieces', { count: size }) : `${formatNumber(size)} ${unit}`;
  const createDateFormatter =
    (pattern: string) =>
    (date: IsoDate): string =>
      format(parseIsoDate(date), pattern, dateOptions);

  return {
    formatNumber,
    formatTotal,
    formatSize,
    formatAmount: (resource, amount) =>
      `${formatTotal(resource, amount)} ${resource === 'food' ? 'kcal' : 'l'}`,
    formatDayFigure: (days) => (days === null ? NO_FIGURE : formatNumber(days)),
    formatDays: (days) => (days === null ? NO_FIGURE : t('supply.days', { count: days })),
    formatPacks: (item) =>
      item.unit === 'piece' && item.size === 1
        ? t('item.pieces', { count: item.quantity })
        : `${formatNumber(item.quantity)} × ${formatSize(item)}`,
    formatWeight: (grams) =>
      grams < 1000
        ? `${formatNumber(Math.round(grams))} g`
        : `${formatNumber(Math.round(grams / 100) / 10)} kg`,
    formatDate: createDateFormatter(patterns.date),
    formatLongDate: createDateFormatter(patterns.long),
    formatDayAndMonth: createDateFormatter(patterns.dayAndMonth),
    formatMonth: createDateFormatter('LLL'),
    formatTime: (time) => format(parseTimeOfDay(time), patterns.time, dateOptions),
  };
}
