import type { Connection } from '@/db/connection';
import { buildSelectList, deleteRow, upsertRows, type Table } from '@/db/table';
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

const REAL_FIELDS = ['size', 'kcalPer100', 'kcalPerPiece', 'waterLitresPerUnit', 'weightGrams'];

/** The arguments of json_object() for one item. It rounds a REAL to 15 digits; quote() is exact. */
const JSON_OBJECT_ARGUMENTS = Object.entries(TABLE.columns)
  .map(([field, column]) => {
    const value = REAL_FIELDS.includes(field) ? `json(lower(quote(${column})))` : column;
    return `'${field}', ${value}`;
  })
  .join(', ');

/** Returns all items in display order. One JSON value loads faster than 16 values per row. */
export async function selectItems(connection: Connection): Promise<Item[]> {
  const [row] = await connection.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${JSON_OBJECT_ARGUMENTS})) AS json FROM items`,
    [],
  );
  return sortItems(JSON.parse(row?.json ?? '[]'));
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
