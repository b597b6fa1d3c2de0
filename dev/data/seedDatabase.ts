import type { Connection } from '@/db/connection';
import { migrateDatabase } from '@/db/migrate';
import type { HouseholdData } from '@/domain/schemas';
import { replaceHouseholdData } from '@/repositories/backupRepository';

export async function seedDatabase(connection: Connection, data: HouseholdData): Promise<void> {
  await migrateDatabase(connection);
  await replaceHouseholdData(connection, data);
}
