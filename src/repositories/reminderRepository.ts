import type { Connection } from '@/db/connection';
import { selectRows, upsertRows, type Table } from '@/db/table';
import type { IsoDate } from '@/domain/calendarDate';

/** A reminder that was handed to the operating system. Device-only: not part of a backup. */
export interface ScheduledReminder {
  date: IsoDate;
  /** ISO timestamp. */
  fireAt: string;
}

const TABLE: Table<ScheduledReminder> = {
  name: 'scheduled_reminders',
  columns: { date: 'date', fireAt: 'fire_at' },
};

export function selectScheduledReminders(connection: Connection): Promise<ScheduledReminder[]> {
  return selectRows(connection, TABLE, 'date');
}

export function replaceScheduledReminders(
  connection: Connection,
  reminders: readonly ScheduledReminder[],
): Promise<void> {
  return connection.withTransactionAsync(async () => {
    await connection.execAsync('DELETE FROM scheduled_reminders');
    await upsertRows(connection, TABLE, reminders);
  });
}
