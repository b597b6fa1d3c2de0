import { getExpiryStatus, type WarningWindow } from './expiry';
import type { Box, Item } from './schemas';
import { searchItems } from './search';
import { isMissingKcal } from './supply';

export type ItemFlag = 'expiring' | 'expired' | 'missingKcal';

export interface ItemFilter {
  query: string;
  flag: ItemFlag | null;
  /** A box id, null for unassigned items, or undefined for any box. */
  boxId: string | null | undefined;
}

export const EMPTY_ITEM_FILTER: ItemFilter = { query: '', flag: null, boxId: undefined };

export function groupItemsByFlag(
  items: readonly Item[],
  warningWindow: WarningWindow,
): Record<ItemFlag, Item[]> {
  const groups: Record<ItemFlag, Item[]> = { expiring: [], expired: [], missingKcal: [] };
  for (const item of items) {
    const status = getExpiryStatus(item, warningWindow);
    if (status === 'expiring' || status === 'expired') groups[status].push(item);
    // Entering kcal for an expired item would change no total.
    if (status !== 'expired' && isMissingKcal(item)) groups.missingKcal.push(item);
  }
  return groups;
}

export function filterItems(
  items: readonly Item[],
  boxes: readonly Box[],
  { query, flag, boxId }: ItemFilter,
  warningWindow: WarningWindow,
): readonly Item[] {
  const flaggedItems = flag === null ? items : groupItemsByFlag(items, warningWindow)[flag];
  const boxItems =
    boxId === undefined ? flaggedItems : flaggedItems.filter((item) => item.boxId === boxId);
  return searchItems(boxItems, boxes, query);
}
