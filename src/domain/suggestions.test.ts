import * as v from 'valibot';

import { itemSchema } from './schemas';
import stockFoods from './stockFoods.json';
import { findSuggestions } from './suggestions';
import { createItem } from '../../tests/support/factories';

test.each([
  ['pa', 'en', 'Pasta, dry'],
  ['Spaghetti', 'en', 'Pasta, dry'],
  ['Spaghetti', 'de', 'Nudeln, trocken'],
  ['Dose Tomaten', 'de', 'Tomaten, Dose'],
  ['muesli', 'de', 'Müsli'],
  ['wasser', 'de', 'Wasserkanister'],
])('%j in %s first suggests %j', (query, language, name) => {
  expect(findSuggestions(query, [], language)[0].product.name).toBe(name);
});

test("lists the user's own items before built-in foods", () => {
  const suggestions = findSuggestions('ri', [createItem({ name: 'Risotto' })], 'en');

  expect(suggestions.map(({ source }) => source)).toEqual(['own', 'typical', 'typical']);
});

test('lists several batches of one product once', () => {
  const items = [createItem({ name: 'Gnocchi' }), createItem({ name: 'Gnocchi' })];

  expect(findSuggestions('gno', items, 'en')).toHaveLength(1);
});

test('suggests nothing for blank text', () => {
  expect(findSuggestions(' ', [createItem()], 'en')).toEqual([]);
});

test('every built-in food makes a valid item', () => {
  const invalidFoods = stockFoods.filter(
    (food) => !v.is(itemSchema, createItem({ ...food, name: food.names.de })),
  );

  expect(invalidFoods).toEqual([]);
});
