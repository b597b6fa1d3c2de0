import { upsertItems } from '@/repositories/itemRepository';

import { createDatabase } from './database';
import { migrateDatabase, NewerSchemaError } from './migrate';
import { createItem } from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';

const FIRST_MIGRATION = 'CREATE TABLE first (id)';

async function readSchema(connection) {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version', []);
  const tables = await connection.getAllAsync('SELECT name FROM sqlite_schema', []);
  return { version, tableNames: tables.map(({ name }) => name) };
}

test('applies only the migrations after the stored version', async () => {
  const connection = await createTestDatabase();
  await migrateDatabase(connection, [FIRST_MIGRATION]);

  await migrateDatabase(connection, [FIRST_MIGRATION, 'CREATE TABLE second (id)']);

  expect(await readSchema(connection)).toEqual({ version: 2, tableNames: ['first', 'second'] });
});

test('rolls a failed migration back together with its version', async () => {
  const connection = await createTestDatabase();

  const migration = migrateDatabase(connection, [
    FIRST_MIGRATION,
    'CREATE TABLE second (id); INVALID',
  ]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await readSchema(connection)).toEqual({ version: 1, tableNames: ['first'] });
});

test('refuses a newer schema and leaves it unchanged', async () => {
  const connection = await createTestDatabase();
  await connection.execAsync(`${FIRST_MIGRATION}; PRAGMA user_version = 99`);

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerSchemaError);
  expect(await readSchema(connection)).toEqual({ version: 99, tableNames: ['first'] });
});

test("a write does not join another task's failing transaction", async () => {
  const connection = await createTestDatabase();
  const database = createDatabase(async () => connection);

  await Promise.allSettled([
    database.runTask(() => connection.withTransactionAsync(() => connection.execAsync('INVALID'))),
    database.runTask(() => upsertItems(connection, [createItem()])),
  ]);

  expect(await connection.getAllAsync('SELECT name FROM items', [])).toEqual([{ name: 'Rice' }]);
});

test.each([
  { name: '' },
  { quantity: -1 },
  { quantity: 1.5 },
  { size: 0 },
  { unit: 'oz' },
  { bestBefore: 'soon' },
  { boxId: 'unknown' },
])('a constraint rejects an item with %j', async (fields) => {
  const database = createDatabase(() => createTestDatabase());

  const write = database.runTask((connection) => upsertItems(connection, [createItem(fields)]));

  await expect(write).rejects.toThrow(/constraint failed|cannot store/);
});
