import type { ItemFormValues } from '@/domain/itemForm';
import type { Item } from '@/domain/schemas';

/** One pass through the form. "Save, add next" and "Another batch" each start a new draft. */
export interface Draft {
  /** The id under which the item is saved, fixed up front so that saving twice adds one row. */
  itemId: string;
  /** Absent for a new item. */
  storedItem?: Item;
  values: ItemFormValues;
  focusedField?: keyof ItemFormValues;
  startsWithScanner?: boolean;
  /** Confirms the item that "Save, add next" has just saved. */
  savedMessage?: string;
}

export type NewDraft = Omit<Draft, 'itemId' | 'storedItem'>;
