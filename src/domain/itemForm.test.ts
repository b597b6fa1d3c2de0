import * as fc from 'fast-check';
import * as v from 'valibot';

import { createItemFormSchema, formatItemValues } from './itemForm';
import { itemArbitrary, PROPERTY_OPTIONS } from '../../tests/support/arbitraries';
import { createItem, TODAY } from '../../tests/support/factories';

const CONTEXT = { locale: 'en-GB', today: TODAY, storedBestBefore: null };

function parseForm(values, context = CONTEXT) {
  return v.safeParse(createItemFormSchema(values, context), values);
}

function listInvalidFields(changes) {
  const { issues = [] } = parseForm({ ...formatItemValues(createItem(), 'en-GB'), ...changes });
  return [...new Set(issues.map(v.getDotPath))];
}

test.each([
  ['name', '  '],
  ['name', 'x'.repeat(81)],
  ['quantity', '1.5'],
  ['quantity', '10000'],
  ['quantity', ''],
  ['size', '0'],
  ['kcalPer100', 'many'],
  ['weightGrams', '-1'],
  ['bestBefore', ''],
  ['bestBefore', '31.02.2028'],
  ['note', 'x'.repeat(2001)],
])('rejects an invalid %s (case %#)', (field, text) => {
  expect(listInvalidFields({ [field]: text })).toEqual([field]);
});

test.each([
  ['quantity 0', { quantity: '0' }],
  ['food without kcal', { kcalPer100: '' }],
  ['more than 900 kcal', { kcalPer100: '1500' }],
  ['category other without a date', { category: 'other', bestBefore: '' }],
  ['a name of 80 emoji', { name: '🥫'.repeat(80) }],
])('accepts %s', (_, changes) => {
  expect(listInvalidFields(changes)).toEqual([]);
});

test('requires waterLitresPerUnit for water by the piece', () => {
  expect(listInvalidFields({ category: 'water', unit: 'piece' })).toEqual(['waterLitresPerUnit']);
});

test('keeps a stored date outside the range for typed dates', () => {
  const item = createItem({ bestBefore: '2099-12-31' });

  const { output } = parseForm(formatItemValues(item, 'en-GB'), {
    ...CONTEXT,
    storedBestBefore: item.bestBefore,
  });

  expect(output.bestBefore).toBe('2099-12-31');
});

test('reopening and saving an item changes no value', () => {
  const editableItems = itemArbitrary
    .map((item) => ({
      ...item,
      name: item.name.trim() || 'Rice',
      bestBefore: item.bestBefore ?? TODAY,
    }))
    .filter((item) => item.unit !== 'piece' || item.waterLitresPerUnit !== null);
  fc.assert(
    fc.property(editableItems, fc.constantFrom('en-GB', 'en-US', 'de-DE'), (item, locale) => {
      const { output } = parseForm(formatItemValues(item, locale), { ...CONTEXT, locale });

      expect({ ...item, ...output }).toEqual(item);
    }),
    PROPERTY_OPTIONS,
  );
});
