import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/db/connection';
import { findById, removeById, upsertById } from '@/domain/records';
import type { ChecklistEntry, ChecklistSection } from '@/domain/schemas';
import { deleteChecklistEntry, upsertChecklistEntries } from '@/repositories/checklistRepository';

import type { StoreContext } from './storeContext';

export type ChecklistChanges = Partial<Pick<ChecklistEntry, 'labelKey' | 'done' | 'hidden'>>;

export interface ChecklistState {
  entries: ChecklistEntry[];
  addEntry(id: string, section: ChecklistSection, label: string): Promise<void>;
  updateEntry(id: string, changes: ChecklistChanges): Promise<void>;
  deleteEntry(id: string): Promise<void>;
}

export function createChecklistStore({ database }: StoreContext): StoreApi<ChecklistState> {
  return createStore((set, get) => {
    async function writeEntry(connection: Connection, entry: ChecklistEntry): Promise<void> {
      await upsertChecklistEntries(connection, [entry]);
      set({ entries: upsertById(get().entries, entry) });
    }

    return {
      entries: [],

      addEntry: (id, section, label) =>
        database.runTask((connection) =>
          writeEntry(connection, {
            id,
            section,
            labelKey: label,
            custom: true,
            done: false,
            hidden: false,
            auto: 'none',
          }),
        ),

      updateEntry: (id, changes) =>
        database.runTask(async (connection) => {
          const entry = findById(get().entries, id);
          if (entry) await writeEntry(connection, { ...entry, ...changes });
        }),

      deleteEntry: (id) =>
        database.runTask(async (connection) => {
          await deleteChecklistEntry(connection, id);
          set({ entries: removeById(get().entries, id) });
        }),
    };
  });
}
