import { getLocaleLanguage } from '@/domain/locale';

import { createI18n } from './createI18n';
import { createFormatter } from './formatter';

function createLocaleFormatter(locale) {
  return createFormatter(createI18n(getLocaleLanguage(locale)).t, locale);
}

test.each([
  ['en-GB', '12 Mar 2028'],
  ['en-US', 'Mar 12, 2028'],
  ['de-DE', '12.03.2028'],
])('formats a date for %s', (locale, expected) => {
  expect(createLocaleFormatter(locale).formatDate('2028-03-12')).toBe(expected);
});

test('numbers follow the language, not the region', () => {
  expect(createLocaleFormatter('en-DE').formatAmount('food', 68090)).toBe('68,090 kcal');
});

test('a total just below its need is not rounded up to it', () => {
  expect(createLocaleFormatter('de-DE').formatAmount('water', 59.996)).toBe('59,99 l');
});

test.each([
  [{ quantity: 6, size: 1.5, unit: 'l' }, '6 × 1.5 l'],
  [{ quantity: 1, size: 1, unit: 'piece' }, '1 piece'],
  [{ quantity: 2, size: 6, unit: 'piece' }, '2 × 6 pieces'],
])('formats packs %j', (item, expected) => {
  expect(createLocaleFormatter('en-GB').formatPacks(item)).toBe(expected);
});
