import { findItemByBarcode, isProductBarcode } from './barcode';
import { createItem } from '../../tests/support/factories';

test('accepts 8, 12, 13 and 14 digits', () => {
  const lengths = Array.from({ length: 20 }, (_, length) => length);

  expect(lengths.filter((length) => isProductBarcode('1'.repeat(length)))).toEqual([8, 12, 13, 14]);
});

test('rejects a code with other characters', () => {
  expect(isProductBarcode('../12345')).toBe(false);
});

test('ignores leading zeros when comparing', () => {
  const item = createItem({ barcode: '0012345678905' });

  expect(findItemByBarcode([createItem(), item], '012345678905')).toBe(item);
});
