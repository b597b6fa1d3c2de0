import { calculateSupply } from './supply';
import { createItem, createMember, createWater, TODAY } from '../../tests/support/factories';

const TWO_ADULTS = [createMember(), createMember()];

test('unit l multiplies kcalPer100 by 10', () => {
  const items = [
    createItem({ quantity: 2, size: 1, unit: 'l', kcalPer100: 828 }),
    createWater({ quantity: 20 }),
  ];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 16560,
    totalLitres: 40,
    foodDays: 4,
    waterDays: 10,
    daysOfSupply: 4,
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
    foodDays: 2,
    waterDays: 10,
    daysOfSupply: 2,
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
    foodDays: 0,
    waterDays: 10,
    daysOfSupply: 0,
    limitingResource: 'food',
  });
});

test('a drink without waterLitresPerUnit adds no water', () => {
  const items = [createItem({ quantity: 12, size: 1, unit: 'l', kcalPer100: 46 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 5520,
    totalLitres: 0,
    foodDays: 1,
    waterDays: 0,
    daysOfSupply: 0,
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
    foodDays: 1,
    waterDays: 3,
    daysOfSupply: 1,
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
    foodDays: 10,
    waterDays: 1,
    daysOfSupply: 1,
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
    foodDays: 10,
    waterDays: 5,
    daysOfSupply: 5,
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
    foodDays: 10,
    waterDays: 5,
    daysOfSupply: 5,
    limitingResource: 'water',
  });
});

test('water in g is read as ml', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 8, size: 500, unit: 'g' })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 4,
    foodDays: 10,
    waterDays: 1,
    daysOfSupply: 1,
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
    foodDays: 3,
    waterDays: 10,
    daysOfSupply: 3,
    limitingResource: 'food',
  });
});

test('quantity 0 adds nothing', () => {
  const items = [createItem({ quantity: 10 }), createWater({ quantity: 0 })];

  expect(calculateSupply(items, TWO_ADULTS, TODAY)).toEqual({
    totalKcal: 40000,
    totalLitres: 0,
    foodDays: 10,
    waterDays: 0,
    daysOfSupply: 0,
    limitingResource: 'water',
  });
});
