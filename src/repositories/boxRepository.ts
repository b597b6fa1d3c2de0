import type { Connection } from '@/db/connection';
import { deleteRow, selectRows, upsertRows, type Table } from '@/db/table';
import type { Box } from '@/domain/schemas';

const TABLE: Table<Box> = {
  name: 'boxes',
  columns: { id: 'id', name: 'name', location: 'location', note: 'note', createdAt: 'created_at' },
};

export function selectBoxes(connection: Connection): Promise<Box[]> {
  return selectRows(connection, TABLE);
}

export function upsertBoxes(connection: Connection, boxes: readonly Box[]): Promise<void> {
  return upsertRows(connection, TABLE, boxes);
}

/** The foreign key sets `box_id` of the box's items to NULL. */
export function deleteBox(connection: Connection, id: string): Promise<void> {
  return deleteRow(connection, TABLE, id);
}
