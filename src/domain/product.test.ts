import { parseProductResponse } from './product';

function createResponse(product) {
  return { status: 1, product };
}

test.each([
  ['356', { 'energy-kcal_100g': 356 }, 356],
  ['0', { 'energy-kcal_100g': 0 }, 0],
  ['900', { 'energy-kcal_100g': 900 }, 900],
  ['above 900', { 'energy-kcal_100g': 901 }, null],
  ['below 0', { 'energy-kcal_100g': -1 }, null],
  ['only as kJ', { 'energy-kj_100g': 1500 }, null],
  ['only as prepared', { 'energy-kcal_prepared_100g': 120 }, null],
  ['without nutriments', undefined, null],
])('reads energy %s', (_, nutriments, kcalPer100) => {
  expect(parseProductResponse(createResponse({ product_name: 'Soup', nutriments }))).toEqual({
    name: 'Soup',
    kcalPer100,
  });
});

test.each([
  ['status 0', { status: 0 }],
  ['a missing name', createResponse({ nutriments: {} })],
  ['a blank name', createResponse({ product_name: ' ' })],
  ['null', null],
])('returns null for %s', (_, body) => {
  expect(parseProductResponse(body)).toBeNull();
});

test('cuts the name to 80 characters without splitting one', () => {
  expect(parseProductResponse(createResponse({ product_name: `a${'🥫'.repeat(90)}` })).name).toBe(
    `a${'🥫'.repeat(79)}`,
  );
});
