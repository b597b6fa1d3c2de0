import { createWarningWindow, getExpiryStatus } from './expiry';
import { createItem, TODAY } from '../../tests/support/factories';

const WARNING_WINDOW = createWarningWindow(TODAY, 30);

test.each([
  ['2027-01-10', 'expired'],
  ['2027-01-11', 'expiring'],
  ['2027-02-10', 'expiring'],
  ['2027-02-11', 'fresh'],
  [null, 'undated'],
])('bestBefore %p is %s on 2027-01-11 with 30 warnDays', (bestBefore, expected) => {
  expect(getExpiryStatus(createItem({ bestBefore }), WARNING_WINDOW)).toBe(expected);
});

test('an item with quantity 0 is never expired', () => {
  const item = createItem({ quantity: 0, bestBefore: '2027-01-01' });

  expect(getExpiryStatus(item, WARNING_WINDOW)).toBe('usedUp');
});
