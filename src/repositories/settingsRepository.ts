import type { Connection } from '@/db/connection';
import { selectRows, upsertRows, type Table } from '@/db/table';
import type { Settings } from '@/domain/schemas';

const TABLE: Table<Settings & { id: number }> = {
  name: 'settings',
  columns: {
    id: 'id',
    targetDays: 'target_days',
    warnDays: 'warn_days',
    notifyEnabled: 'notify_enabled',
    notifyTime: 'notify_time',
    language: 'language',
    lastNotifiedDate: 'last_notified_date',
    onboarded: 'onboarded',
  },
};

/** Returns undefined until settings have been saved once. */
export async function selectSettings(connection: Connection): Promise<Settings | undefined> {
  const [row] = await selectRows(connection, TABLE);
  if (!row) return undefined;
  const { id, ...settings } = row;
  return { ...settings, notifyEnabled: row.notifyEnabled === 1, onboarded: row.onboarded === 1 };
}

export function upsertSettings(connection: Connection, settings: Settings): Promise<void> {
  return upsertRows(connection, TABLE, [{ id: 1, ...settings }]);
}
