import type { Item } from './schemas';

// English and German both use the CLDR root collation, so one collator serves both.
const nameCollator = new Intl.Collator('de', { numeric: true });

const UNDATED_SORT_KEY = '9999-99-99';

/** Orders by best-before date, then name. Undated items follow dated ones; used-up items are last. */
export function compareItems(first: Item, second: Item): number {
  const usedUpOrder = Number(first.quantity === 0) - Number(second.quantity === 0);
  if (usedUpOrder !== 0) return usedUpOrder;

  const firstDate = first.bestBefore ?? UNDATED_SORT_KEY;
  const secondDate = second.bestBefore ?? UNDATED_SORT_KEY;
  if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;

  // The id keeps two batches with equal name and date from swapping after an update.
  return nameCollator.compare(first.name, second.name) || (first.id < second.id ? -1 : 1);
}

export function sortItems(items: readonly Item[]): Item[] {
  return [...items].sort(compareItems);
}

/** Returns `sortedItems` with `item` added or replaced, without sorting again. */
export function upsertSortedItem(sortedItems: readonly Item[], item: Item): Item[] {
  const items = sortedItems.filter((candidate) => candidate.id !== item.id);
  const successorIndex = items.findIndex((candidate) => compareItems(item, candidate) < 0);
  items.splice(successorIndex === -1 ? items.length : successorIndex, 0, item);
  return items;
}
