import type { Connection } from '@/db/connection';
import { deleteRow, selectRows, upsertRows, type Table } from '@/db/table';
import { completeChecklist } from '@/domain/checklist';
import type { ChecklistEntry } from '@/domain/schemas';

const TABLE: Table<ChecklistEntry> = {
  name: 'checklist_entries',
  columns: {
    id: 'id',
    section: 'section',
    labelKey: 'label_key',
    custom: 'custom',
    done: 'done',
    hidden: 'hidden',
    auto: 'auto',
  },
};

/** A built-in entry has no row until it changes, so its defaults are filled in here. */
export async function selectChecklist(connection: Connection): Promise<ChecklistEntry[]> {
  const rows = await selectRows(connection, TABLE);
  return completeChecklist(
    rows.map((row) => ({
      ...row,
      custom: row.custom === 1,
      done: row.done === 1,
      hidden: row.hidden === 1,
    })),
  );
}

export function upsertChecklistEntries(
  connection: Connection,
  entries: readonly ChecklistEntry[],
): Promise<void> {
  return upsertRows(connection, TABLE, entries);
}

export function deleteChecklistEntry(connection: Connection, id: string): Promise<void> {
  return deleteRow(connection, TABLE, id);
}
