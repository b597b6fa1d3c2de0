import { addCalendarDays, type IsoDate } from './calendarDate';
import type { Item } from './schemas';

export type ExpiryStatus = 'usedUp' | 'undated' | 'expired' | 'expiring' | 'fresh';

export interface WarningWindow {
  today: IsoDate;
  /** The last best-before date that counts as "expiring soon". */
  endDate: IsoDate;
}

export function createWarningWindow(today: IsoDate, warnDays: number): WarningWindow {
  return { today, endDate: addCalendarDays(today, warnDays) };
}

/** An item expires on the day after its best-before date. */
export function isExpired(item: Pick<Item, 'bestBefore'>, today: IsoDate): boolean {
  return item.bestBefore !== null && item.bestBefore < today;
}

export function getExpiryStatus(item: Item, warningWindow: WarningWindow): ExpiryStatus {
  if (item.quantity === 0) return 'usedUp';
  if (item.bestBefore === null) return 'undated';
  if (isExpired(item, warningWindow.today)) return 'expired';
  return item.bestBefore <= warningWindow.endDate ? 'expiring' : 'fresh';
}

/** Groups the in-stock items dated `today` or later by best-before date, earliest date first. */
export function groupByBestBefore(items: readonly Item[], today: IsoDate): [IsoDate, Item[]][] {
  const itemsByDate = new Map<IsoDate, Item[]>();
  for (const item of items) {
    if (item.quantity === 0 || item.bestBefore === null || isExpired(item, today)) continue;
    const group = itemsByDate.get(item.bestBefore);
    if (group) group.push(item);
    else itemsByDate.set(item.bestBefore, [item]);
  }
  return Array.from(itemsByDate).sort(([first], [second]) => (first < second ? -1 : 1));
}
