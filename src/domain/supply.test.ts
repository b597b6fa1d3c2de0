import { calculateSupply } from './supply';
import { createItem, createMember, createWater, TODAY } from '../../tests/support/factories';

const TWO_ADULTS = [createMember(), createMember()];

test('food and water meet the target together', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 40,
    foodDays: 10,
    waterDays: 10,
    daysOfSupply: 10,
    limitingResource: null,
  });
});

test('water limits', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 10 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 20,
    foodDays: 10,
    waterDays: 5,
    daysOfSupply: 5,
    limitingResource: 'water',
  });
});

test('a child raises both needs', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(
    calculateSupply(
      items,
      [...TWO_ADULTS, createMember({ type: 'child', dailyKcal: 1500 })],
      TODAY,
    ),
  ).toEqual({
    totalKcal: 40000,
    totalLitres: 40,
    foodDays: 7,
    waterDays: 6,
    daysOfSupply: 6,
    limitingResource: 'water',
  });
});

test('no members gives no figure', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(calculateSupply(items, [], TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 40,
    foodDays: null,
    waterDays: null,
    daysOfSupply: null,
    limitingResource: null,
  });
});

test('no items gives zero days', () => {
  const items = [];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 0,
    totalLitres: 0,
    foodDays: 0,
    waterDays: 0,
    daysOfSupply: 0,
    limitingResource: null,
  });
});

test('an item counts on its best-before date', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 20, bestBefore: '2027-01-11' }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 40,
    foodDays: 10,
    waterDays: 10,
    daysOfSupply: 10,
    limitingResource: null,
  });
});

test('an item is excluded the day after', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 20, bestBefore: '2027-01-10' }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 0,
    foodDays: 10,
    waterDays: 0,
    daysOfSupply: 0,
    limitingResource: 'water',
  });
});

test('forty rows of 0.7 l make exactly 28 l', () => {
  const items = Array.from({ length: 40 }, () => createWater({ size: 0.7 })).concat(
    createItem({ quantity: 10 }),
  );

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 28,
    foodDays: 10,
    waterDays: 7,
    daysOfSupply: 7,
    limitingResource: 'water',
  });
});

test('360 bottles of 0.7 l make exactly 252 l', () => {
  const items = [createItem({ quantity: 100 }), createWater({ quantity: 360, size: 0.7 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 400000,
    totalLitres: 252,
    foodDays: 100,
    waterDays: 63,
    daysOfSupply: 63,
    limitingResource: 'water',
  });
});

test('the limiting resource comes from the unfloored days', () => {
  const items = [createItem({ size: 1100 }), createWater({ size: 4.8 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toMatchObject({
    foodDays: 1,
    waterDays: 1,
    limitingResource: 'food',
  });
});
