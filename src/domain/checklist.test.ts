import {
  BUILT_IN_ENTRIES,
  calculateCompletion,
  completeChecklist,
  rateResource,
} from './checklist';
import { calculateSupply } from './supply';
import { createCustomEntry, createMember, createWater, TODAY } from '../../tests/support/factories';

function calculateWaterSupply(litres, members = [createMember()]) {
  return calculateSupply([createWater({ quantity: litres, size: 1 })], members, TODAY);
}

test.each([
  [0, 'missing'],
  [1, 'partial'],
  [19, 'partial'],
  [20, 'met'],
])('%d l for one person and 10 days is %s', (litres, expected) => {
  expect(rateResource(calculateWaterSupply(litres), 'water', 10)).toBe(expected);
});

test('an automatic entry is missing without members', () => {
  expect(rateResource(calculateWaterSupply(20, []), 'water', 10)).toBe('missing');
});

test('hidden entries count in neither number', () => {
  const entries = [
    createCustomEntry({ done: true }),
    createCustomEntry(),
    createCustomEntry({ done: true, hidden: true }),
  ];

  expect(calculateCompletion(entries, calculateWaterSupply(0), 10)).toEqual({
    doneCount: 1,
    visibleCount: 2,
    percent: 50,
  });
});

test('an automatic entry is done when it is met', () => {
  expect(calculateCompletion(BUILT_IN_ENTRIES, calculateWaterSupply(20), 10).doneCount).toBe(1);
});

test('entries missing from storage take their defaults', () => {
  const customEntry = createCustomEntry();

  expect(completeChecklist([customEntry])).toEqual([...BUILT_IN_ENTRIES, customEntry]);
});
