import type { Connection } from './connection';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';

/** Migration `n` is at index `n - 1`. Released migrations are never edited; append a new one. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

export async function migrateDatabase(
  connection: Connection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length)
    throw new NewerSchemaError(storedVersion, migrations.length);

  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(sql);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
