import { createEmptyFormValues } from './itemForm';
import { applyScan, changeCategory, changeUnit } from './itemFormChanges';

const EMPTY = createEmptyFormValues('food', null);
const SPAGHETTI = { barcode: '4001234567890', product: { name: 'Spaghetti', kcalPer100: 356 } };

describe('changeUnit', () => {
  test('piece sets size to 1 and clears kcalPer100', () => {
    expect(changeUnit({ ...EMPTY, size: '500', kcalPer100: '350' }, 'piece')).toMatchObject({
      size: '1',
      kcalPer100: '',
    });
  });

  test('leaving piece clears kcalPerPiece', () => {
    expect(changeUnit({ ...EMPTY, unit: 'piece', kcalPerPiece: '120' }, 'g').kcalPerPiece).toBe('');
  });

  test('g clears waterLitresPerUnit', () => {
    expect(
      changeUnit({ ...EMPTY, unit: 'l', waterLitresPerUnit: '1' }, 'g').waterLitresPerUnit,
    ).toBe('');
  });
});

describe('changeCategory', () => {
  test.each([
    ['', ''],
    ['1,5', '1,5'],
    ['750', '0,75'],
  ])('water selects l and turns size %j into %j', (size, expectedSize) => {
    expect(changeCategory({ ...EMPTY, size }, 'water', 'de')).toMatchObject({
      unit: 'l',
      size: expectedSize,
    });
  });

  test('other selects piece on a blank form', () => {
    expect(changeCategory(EMPTY, 'other', 'en')).toMatchObject({ unit: 'piece', size: '1' });
  });

  test('other keeps a typed size and its unit', () => {
    expect(changeCategory({ ...EMPTY, size: '200' }, 'other', 'en')).toMatchObject({
      unit: 'g',
      size: '200',
    });
  });
});

describe('applyScan', () => {
  test('keeps typed values', () => {
    const values = applyScan(
      { ...EMPTY, name: 'My pasta', kcalPer100: '340' },
      SPAGHETTI,
      null,
      'en',
    );

    expect(values).toMatchObject({
      name: 'My pasta',
      kcalPer100: '340',
      barcode: SPAGHETTI.barcode,
    });
  });

  test('replaces the values of a previous scan', () => {
    const firstValues = applyScan(EMPTY, SPAGHETTI, null, 'en');

    const values = applyScan(firstValues, { barcode: '12345678', product: null }, SPAGHETTI, 'en');

    expect(values).toMatchObject({ name: '', kcalPer100: '', barcode: '12345678' });
  });

  test('turns a blank water form into food for a product without kcal', () => {
    const scan = { barcode: '12345678', product: { name: 'Stew', kcalPer100: null } };

    expect(applyScan(createEmptyFormValues('water', null), scan, null, 'en').category).toBe('food');
  });

  test('turns a blank water form into food for a product with kcal', () => {
    const values = applyScan(createEmptyFormValues('water', null), SPAGHETTI, null, 'en');

    expect(values).toMatchObject({ category: 'food', unit: 'g', kcalPer100: '356' });
  });
});
