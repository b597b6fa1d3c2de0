import type { Connection } from '@/db/connection';
import { deleteRow, selectRows, upsertRows, type Table } from '@/db/table';
import type { Member } from '@/domain/schemas';

const TABLE: Table<Member> = {
  name: 'members',
  columns: {
    id: 'id',
    name: 'name',
    type: 'type',
    dailyKcal: 'daily_kcal',
    createdAt: 'created_at',
  },
};

export function selectMembers(connection: Connection): Promise<Member[]> {
  return selectRows(connection, TABLE);
}

export function upsertMembers(connection: Connection, members: readonly Member[]): Promise<void> {
  return upsertRows(connection, TABLE, members);
}

export function deleteMember(connection: Connection, id: string): Promise<void> {
  return deleteRow(connection, TABLE, id);
}
