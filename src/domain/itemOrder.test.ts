import * as fc from 'fast-check';

import { sortItems, upsertSortedItem } from './itemOrder';
import { itemArbitrary, PROPERTY_OPTIONS } from '../../tests/support/arbitraries';
import { createItem } from '../../tests/support/factories';

function listSortedNames(items) {
  return sortItems(items).map((item) => item.name);
}

test('sorts by date, with undated and then used-up items last', () => {
  const items = [
    createItem({ name: 'Used up', quantity: 0, bestBefore: '2027-01-01' }),
    createItem({ name: 'Undated', bestBefore: null }),
    createItem({ name: 'Later', bestBefore: '2028-01-01' }),
    createItem({ name: 'Sooner', bestBefore: '2027-06-01' }),
  ];

  expect(listSortedNames(items)).toEqual(['Sooner', 'Later', 'Undated', 'Used up']);
});

test('sorts equal dates by collated name', () => {
  const items = ['Zucker', 'Birnen', 'Äpfel', 'ananas'].map((name) => createItem({ name }));

  expect(listSortedNames(items)).toEqual(['ananas', 'Äpfel', 'Birnen', 'Zucker']);
});

test('inserting items one by one gives the sorted order', () => {
  fc.assert(
    fc.property(fc.array(itemArbitrary), (items) => {
      expect(items.reduce(upsertSortedItem, [])).toEqual(sortItems(items));
    }),
    PROPERTY_OPTIONS,
  );
});
