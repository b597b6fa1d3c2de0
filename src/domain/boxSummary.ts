import type { WarningWindow } from './expiry';
import { groupItemsByFlag } from './itemFilter';
import type { Item, Member } from './schemas';
import { calculateSupply, type Supply } from './supply';

export interface BoxSummary {
  itemCount: number;
  expiredCount: number;
  expiringCount: number;
  supply: Supply;
  /** The sum of the known weights, expired items included. */
  weightGrams: number;
  isWeightIncomplete: boolean;
}

export function summarizeBox(
  items: readonly Item[],
  members: readonly Member[],
  warningWindow: WarningWindow,
): BoxSummary {
  const { expired, expiring } = groupItemsByFlag(items, warningWindow);
  return {
    itemCount: items.length,
    expiredCount: expired.length,
    expiringCount: expiring.length,
    supply: calculateSupply(items, members, warningWindow.today),
    weightGrams: items.reduce((sum, item) => sum + item.quantity * (item.weightGrams ?? 0), 0),
    isWeightIncomplete: items.some((item) => item.quantity > 0 && item.weightGrams === null),
  };
}

/** The key null holds the unassigned items. */
export function groupItemsByBox(items: readonly Item[]): Map<string | null, Item[]> {
  const itemsByBoxId = new Map<string | null, Item[]>();
  for (const item of items) {
    const group = itemsByBoxId.get(item.boxId);
    if (group) group.push(item);
    else itemsByBoxId.set(item.boxId, [item]);
  }
  return itemsByBoxId;
}
