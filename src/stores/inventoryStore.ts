import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/db/connection';
import { upsertSortedItem } from '@/domain/itemOrder';
import { findById, removeById, upsertById } from '@/domain/records';
import type { Box, BoxFields, Item, ItemFields } from '@/domain/schemas';
import { deleteBox, upsertBoxes } from '@/repositories/boxRepository';
import { addToQuantity, deleteItem, upsertItems } from '@/repositories/itemRepository';

import { createTimestamp, type StoreContext } from './storeContext';

export interface InventoryState {
  /** In display order. An unchanged item keeps its object identity. */
  items: Item[];
  boxes: Box[];
  saveItem(id: string, fields: ItemFields): Promise<void>;
  /** Resolves to the updated item, or to undefined if the quantity is already at its limit. */
  changeQuantity(id: string, delta: number): Promise<Item | undefined>;
  /** Resolves to the item as it was stored, for `restoreItem`. */
  deleteItem(id: string): Promise<Item | undefined>;
  restoreItem(item: Item): Promise<void>;
  saveBox(id: string, fields: BoxFields): Promise<void>;
  deleteBox(id: string): Promise<void>;
}

export function createInventoryStore(context: StoreContext): StoreApi<InventoryState> {
  const { database } = context;
  return createStore((set, get) => {
    /** An item whose box has been deleted in the meantime becomes unassigned. */
    async function writeItem(connection: Connection, item: Item): Promise<void> {
      const storedItem = { ...item, boxId: findById(get().boxes, item.boxId)?.id ?? null };
      await upsertItems(connection, [storedItem]);
      set({ items: upsertSortedItem(get().items, storedItem) });
    }

    return {
      items: [],
      boxes: [],

      saveItem: (id, fields) =>
        database.runTask((connection) => {
          const updatedAt = createTimestamp(context);
          const createdAt = findById(get().items, id)?.createdAt ?? updatedAt;
          return writeItem(connection, { ...fields, id, createdAt, updatedAt });
        }),

      changeQuantity: (id, delta) =>
        database.runTask(async (connection) => {
          const item = await addToQuantity(connection, id, delta, createTimestamp(context));
          if (item) set({ items: upsertSortedItem(get().items, item) });
          return item;
        }),

      deleteItem: (id) =>
        database.runTask(async (connection) => {
          const item = findById(get().items, id);
          await deleteItem(connection, id);
          set({ items: removeById(get().items, id) });
          return item;
        }),

      restoreItem: (item) => database.runTask((connection) => writeItem(connection, item)),

      saveBox: (id, fields) =>
        database.runTask(async (connection) => {
          const createdAt = findById(get().boxes, id)?.createdAt ?? createTimestamp(context);
          const box = { id, ...fields, createdAt };
          await upsertBoxes(connection, [box]);
          set({ boxes: upsertById(get().boxes, box) });
        }),

      deleteBox: (id) =>
        database.runTask(async (connection) => {
          await deleteBox(connection, id);
          set({
            boxes: removeById(get().boxes, id),
            items: get().items.map((item) => (item.boxId === id ? { ...item, boxId: null } : item)),
          });
        }),
    };
  });
}
