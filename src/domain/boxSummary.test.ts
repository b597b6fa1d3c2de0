import { summarizeBox } from './boxSummary';
import { createWarningWindow } from './expiry';
import { createItem, TODAY } from '../../tests/support/factories';

function summarizeItems(items) {
  return summarizeBox(items, [], createWarningWindow(TODAY, 30));
}

test('expired items still weigh', () => {
  const items = [createItem({ quantity: 3, weightGrams: 500, bestBefore: '2026-01-01' })];

  expect(summarizeItems(items).weightGrams).toBe(1500);
});

test('an item without a weight makes the weight incomplete', () => {
  expect(summarizeItems([createItem()]).isWeightIncomplete).toBe(true);
});

test('a used-up item without a weight leaves the weight complete', () => {
  expect(summarizeItems([createItem({ quantity: 0 })]).isWeightIncomplete).toBe(false);
});
