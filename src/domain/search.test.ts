import { searchItems } from './search';
import { createBox, createItem } from '../../tests/support/factories';

test.each([
  ['creme', 'Crème'],
  ['ÄPFEL', 'Äpfel'],
  ['muesli', 'Müsli'],
  ['musli', 'Müsli'],
  ['müsli', 'Muesli'],
  ['sosse', 'Soße'],
  ['oil tuna', 'Tuna in oil'],
  ['(50%', 'Chocolate (50%)'],
])('%j finds %j', (query, name) => {
  const item = createItem({ name });

  expect(searchItems([item, createItem()], [], query)).toEqual([item]);
});

test.each(['birthday', '400123', 'crate', 'cellar'])(
  '%j matches note, barcode, box or location',
  (query) => {
    const box = createBox();
    const item = createItem({ note: 'Birthday', barcode: '4001234567890', boxId: box.id });

    expect(searchItems([item, createItem()], [box], query)).toEqual([item]);
  },
);
