import { calculateSupply } from './supply';
import { createItem, createMember, createWater, TODAY } from '../../tests/support/factories';

const TWO_ADULTS = [createMember(), createMember()];

function createSupply(
  totalKcal,
  totalLitres,
  [foodDays, waterDays, daysOfSupply],
  limitingResource,
) {
  return { totalKcal, totalLitres, foodDays, waterDays, daysOfSupply, limitingResource };
}

test('food and water meet the target together', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 40, [10, 10, 10], null),
  );
});

test('water limits', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 10 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 20, [10, 5, 5], 'water'),
  );
});

test('a child raises both needs', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(
    calculateSupply(
      items,
      [...TWO_ADULTS, createMember({ type: 'child', dailyKcal: 1500 })],
      TODAY,
    ),
  ).toEqual(createSupply(40000, 40, [7, 6, 6], 'water'));
});

test('no members gives no figure', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(calculateSupply(items, [], TODAY)).toEqual(
    createSupply(40000, 40, [null, null, null], null),
  );
});

test('no items gives zero days', () => {
  const items = [];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(createSupply(0, 0, [0, 0, 0], null));
});

test('an item counts on its best-before date', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 20, bestBefore: '2027-01-11' }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 40, [10, 10, 10], null),
  );
});

test('an item is excluded the day after', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 20, bestBefore: '2027-01-10' }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 0, [10, 0, 0], 'water'),
  );
});

test('forty rows of 0.7 l make exactly 28 l', () => {
  const items = Array.from({ length: 40 }, () => createWater({ size: 0.7 })).concat(
    createItem({ quantity: 10 }),
  );

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 28, [10, 7, 7], 'water'),
  );
});

test('360 bottles of 0.7 l make exactly 252 l', () => {
  const items = [createItem({ quantity: 100 }), createWater({ quantity: 360, size: 0.7 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(400000, 252, [100, 63, 63], 'water'),
  );
});

test('unit l multiplies kcalPer100 by 10', () => {
  const items = [
    createItem({ quantity: 2, size: 1, unit: 'l', kcalPer100: 828 }),
    createWater({ quantity: 20 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(16560, 40, [4, 10, 4], 'food'),
  );
});

test('unit piece ignores size', () => {
  const items = [
    createItem({ quantity: 4, size: 9, unit: 'piece', kcalPer100: null, kcalPerPiece: 2400 }),
    createWater({ quantity: 20 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(9600, 40, [2, 10, 2], 'food'),
  );
});

test('unit g ignores kcalPerPiece', () => {
  const items = [
    createItem({ quantity: 4, size: 500, kcalPer100: null, kcalPerPiece: 2400 }),
    createWater({ quantity: 20 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(0, 40, [0, 10, 0], 'food'),
  );
});

test('a drink without waterLitresPerUnit adds no water', () => {
  const items = [createItem({ quantity: 12, size: 1, unit: 'l', kcalPer100: 46 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(5520, 0, [1, 0, 0], 'water'),
  );
});

test('a drink with waterLitresPerUnit adds kcal and water', () => {
  const items = [
    createItem({ quantity: 12, size: 1, unit: 'l', kcalPer100: 46, waterLitresPerUnit: 1 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(5520, 12, [1, 3, 1], 'food'),
  );
});

test('water in ml', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 24, size: 330, unit: 'ml' }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 7.92, [10, 1, 1], 'water'),
  );
});

test('water by the piece uses waterLitresPerUnit', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 2, size: 1, unit: 'piece', waterLitresPerUnit: 10 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 20, [10, 5, 5], 'water'),
  );
});

test('water in l is not counted twice', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 10, waterLitresPerUnit: 2 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 20, [10, 5, 5], 'water'),
  );
});

test('water in g is read as ml', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 8, size: 500, unit: 'g' })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 4, [10, 1, 1], 'water'),
  );
});

test('kcal count in every category', () => {
  const items = [
    createWater({ quantity: 20, kcalPer100: 20 }),
    createItem({ category: 'other', quantity: 5, size: 200, bestBefore: null }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(12000, 40, [3, 10, 3], 'food'),
  );
});

test('quantity 0 adds nothing', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 0 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual(
    createSupply(40000, 0, [10, 0, 0], 'water'),
  );
});

test('the limiting resource comes from the unfloored days', () => {
  const items = [createItem({ size: 1100 }), createWater({ size: 4.8 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toMatchObject({
    foodDays: 1,
    waterDays: 1,
    limitingResource: 'food',
  });
});
