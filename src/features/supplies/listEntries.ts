import type { IsoDate } from '@/domain/calendarDate';
import { CATEGORIES, type Category, type Item } from '@/domain/schemas';
import { calculateSupply, getResourceTotal } from '@/domain/supply';

export interface HeaderEntry {
  /** Distinguishes a header from an `Item`, which has `category` instead. */
  headerCategory: Category;
  /** kcal for food, litres for water, and the row count for other items. */
  total: number;
}

/** Items are list entries themselves, so that an unchanged item's row does not render again. */
export type ListEntry = HeaderEntry | Item;

export function isItemEntry(entry: ListEntry | undefined): entry is Item {
  return entry !== undefined && 'id' in entry;
}

/** Flattens `items` into one header and its rows per non-empty category. */
export function buildListEntries(items: readonly Item[], today: IsoDate): ListEntry[] {
  let entries: ListEntry[] = [];
  for (const category of CATEGORIES) {
    const categoryItems = items.filter((item) => item.category === category);
    if (categoryItems.length === 0) continue;
    const total =
      category === 'other'
        ? categoryItems.length
        : getResourceTotal(calculateSupply(categoryItems, [], today), category);
    entries = entries.concat({ headerCategory: category, total }, categoryItems);
  }
  return entries;
}
