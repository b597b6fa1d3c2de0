import * as fc from 'fast-check';

import { calculateSupply } from './supply';
import { itemArbitrary, memberArbitrary, PROPERTY_OPTIONS } from '../../tests/support/arbitraries';
import { TODAY } from '../../tests/support/factories';

const itemsArbitrary = fc.array(itemArbitrary, { maxLength: 30 });
const membersArbitrary = fc.array(memberArbitrary, { minLength: 1, maxLength: 6 });

test('adding stock never lowers the days', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemArbitrary, membersArbitrary, (items, addedItem, members) => {
      const before = calculateSupply(items, members, TODAY);
      const after = calculateSupply([...items, addedItem], members, TODAY);

      expect(after.daysOfSupply).toBeGreaterThanOrEqual(before.daysOfSupply);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the order of the items never matters', () => {
  const permutations = itemsArbitrary.chain((items) =>
    fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
  );
  fc.assert(
    fc.property(permutations, membersArbitrary, ([items, shuffledItems], members) => {
      expect(calculateSupply(shuffledItems, members, TODAY)).toEqual(
        calculateSupply(items, members, TODAY),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
