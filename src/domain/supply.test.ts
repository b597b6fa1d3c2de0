import { calculateSupply } from './supply';
import { createItem, createMember, createWater, TODAY } from '../../tests/support/factories';

const TWO_ADULTS = [createMember(), createMember()];

test('food and water meet the target together', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 40,
    daysOfSupply: 10,
    foodDays: 10,
    waterDays: 10,
    limitingResource: null,
  });
});

test('water limits', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 10 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 20,
    daysOfSupply: 5,
    foodDays: 10,
    waterDays: 5,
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
    daysOfSupply: 6,
    foodDays: 7,
    waterDays: 6,
    limitingResource: 'water',
  });
});

test('no members gives no figure', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 20 })];

  expect(calculateSupply(items, [], TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 40,
    daysOfSupply: null,
    foodDays: null,
    waterDays: null,
    limitingResource: null,
  });
});

test('no items gives zero days', () => {
  const items = [];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 0,
    totalLitres: 0,
    daysOfSupply: 0,
    foodDays: 0,
    waterDays: 0,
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
    daysOfSupply: 10,
    foodDays: 10,
    waterDays: 10,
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
    daysOfSupply: 0,
    foodDays: 10,
    waterDays: 0,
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
    daysOfSupply: 7,
    foodDays: 10,
    waterDays: 7,
    limitingResource: 'water',
  });
});

test('360 bottles of 0.7 l make exactly 252 l', () => {
  const items = [createItem({ quantity: 100 }), createWater({ quantity: 360, size: 0.7 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 400000,
    totalLitres: 252,
    daysOfSupply: 63,
    foodDays: 100,
    waterDays: 63,
    limitingResource: 'water',
  });
});

test('unit l multiplies kcalPer100 by 10', () => {
  const items = [
    createItem({ quantity: 2, size: 1, unit: 'l', kcalPer100: 828 }),
    createWater({ quantity: 20 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 16560,
    totalLitres: 40,
    daysOfSupply: 4,
    foodDays: 4,
    waterDays: 10,
    limitingResource: 'food',
  });
});

test('unit piece ignores size', () => {
  const items = [
    createItem({ quantity: 4, size: 9, unit: 'piece', kcalPer100: null, kcalPerPiece: 2400 }),
    createWater({ quantity: 20 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 9600,
    totalLitres: 40,
    daysOfSupply: 2,
    foodDays: 2,
    waterDays: 10,
    limitingResource: 'food',
  });
});

test('unit g ignores kcalPerPiece', () => {
  const items = [
    createItem({ quantity: 4, size: 500, kcalPer100: null, kcalPerPiece: 2400 }),
    createWater({ quantity: 20 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 0,
    totalLitres: 40,
    daysOfSupply: 0,
    foodDays: 0,
    waterDays: 10,
    limitingResource: 'food',
  });
});

test('a drink without waterLitresPerUnit adds no water', () => {
  const items = [createItem({ quantity: 12, size: 1, unit: 'l', kcalPer100: 46 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 5520,
    totalLitres: 0,
    daysOfSupply: 0,
    foodDays: 1,
    waterDays: 0,
    limitingResource: 'water',
  });
});

test('a drink with waterLitresPerUnit adds kcal and water', () => {
  const items = [
    createItem({ quantity: 12, size: 1, unit: 'l', kcalPer100: 46, waterLitresPerUnit: 1 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 5520,
    totalLitres: 12,
    daysOfSupply: 1,
    foodDays: 1,
    waterDays: 3,
    limitingResource: 'food',
  });
});

test('water in ml', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 24, size: 330, unit: 'ml' }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 7.92,
    daysOfSupply: 1,
    foodDays: 10,
    waterDays: 1,
    limitingResource: 'water',
  });
});

test('water by the piece uses waterLitresPerUnit', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 2, size: 1, unit: 'piece', waterLitresPerUnit: 10 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 20,
    daysOfSupply: 5,
    foodDays: 10,
    waterDays: 5,
    limitingResource: 'water',
  });
});

test('water in l is not counted twice', () => {
  const items = [
    createItem({ quantity: 10 }),
    createWater({ quantity: 10, waterLitresPerUnit: 2 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 20,
    daysOfSupply: 5,
    foodDays: 10,
    waterDays: 5,
    limitingResource: 'water',
  });
});

test('water in g is read as ml', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 8, size: 500, unit: 'g' })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 4,
    daysOfSupply: 1,
    foodDays: 10,
    waterDays: 1,
    limitingResource: 'water',
  });
});

test('kcal count in every category', () => {
  const items = [
    createWater({ quantity: 20, kcalPer100: 20 }),
    createItem({ category: 'other', quantity: 5, size: 200, bestBefore: null }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 12000,
    totalLitres: 40,
    daysOfSupply: 3,
    foodDays: 3,
    waterDays: 10,
    limitingResource: 'food',
  });
});

test('quantity 0 adds nothing', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 0 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 0,
    daysOfSupply: 0,
    foodDays: 10,
    waterDays: 0,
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
