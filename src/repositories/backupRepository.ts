import type { Connection } from '@/db/connection';
import type { HouseholdData, Settings } from '@/domain/schemas';

import { selectBoxes, upsertBoxes } from './boxRepository';
import { selectChecklist, upsertChecklistEntries } from './checklistRepository';
import { selectItems, upsertItems } from './itemRepository';
import { selectMembers, upsertMembers } from './memberRepository';
import { selectSettings, upsertSettings } from './settingsRepository';

export async function selectHouseholdData(
  connection: Connection,
  defaultSettings: Settings,
): Promise<HouseholdData> {
  return {
    members: await selectMembers(connection),
    boxes: await selectBoxes(connection),
    items: await selectItems(connection),
    checklist: await selectChecklist(connection),
    settings: (await selectSettings(connection)) ?? defaultSettings,
  };
}

/** Replaces every table except `scheduled_reminders` in one transaction. */
export function replaceHouseholdData(connection: Connection, data: HouseholdData): Promise<void> {
  return connection.withTransactionAsync(async () => {
    await connection.execAsync(
      'DELETE FROM items; DELETE FROM boxes; DELETE FROM members; DELETE FROM checklist_entries;',
    );
    await upsertMembers(connection, data.members);
    await upsertBoxes(connection, data.boxes);
    await upsertItems(connection, data.items);
    await upsertChecklistEntries(connection, data.checklist);
    await upsertSettings(connection, data.settings);
  });
}

/** Rewrites the database file, so that no fragment of a deleted row remains in it. */
export function vacuumDatabase(connection: Connection): Promise<void> {
  return connection.execAsync('VACUUM');
}
