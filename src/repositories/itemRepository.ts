import type { Connection } from '@/db/connection';
import { buildSelectList, deleteRow, selectRows, upsertRows, type Table } from '@/db/table';
import { sortItems } from '@/domain/itemOrder';
import { LIMITS, type Item } from '@/domain/schemas';

const TABLE: Table<Item> = {
  name: 'items',
  columns: {
    id: 'id',
    name: 'name',
    category: 'category',
    quantity: 'quantity',
    size: 'size',
    unit: 'unit',
    kcalPer100: 'kcal_per_100',
    kcalPerPiece: 'kcal_per_piece',
    waterLitresPerUnit: 'water_litres_per_unit',
    weightGrams: 'weight_grams',
    bestBefore: 'best_before',
    boxId: 'box_id',
    barcode: 'barcode',
    note: 'note',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
};

/** Returns all items in display order. They are sorted here, because SQLite lacks the name collation. */
export async function selectItems(connection: Connection): Promise<Item[]> {
  return sortItems(await selectRows(connection, TABLE));
}

export function upsertItems(connection: Connection, items: readonly Item[]): Promise<void> {
  return upsertRows(connection, TABLE, items);
}

/** Returns the updated item, or undefined if it is gone or `delta` would leave the allowed range. */
export async function addToQuantity(
  connection: Connection,
  id: string,
  delta: number,
  updatedAt: string,
): Promise<Item | undefined> {
  const [item] = await connection.getAllAsync<Item>(
    `UPDATE items SET quantity = quantity + ?, updated_at = ?
     WHERE id = ? AND quantity + ? BETWEEN ? AND ?
     RETURNING ${buildSelectList(TABLE)}`,
    [delta, updatedAt, id, delta, LIMITS.quantity.min, LIMITS.quantity.max],
  );
  return item;
}

export function deleteItem(connection: Connection, id: string): Promise<void> {
  return deleteRow(connection, TABLE, id);
}
