import initSqlJs from 'sql.js';

import type { Connection } from '@/db/connection';

interface TestDatabase extends Connection {
  /** Every statement issued so far. */
  statements: string[];
  /** A statement for which this returns true throws instead of running. */
  shouldFail: (sql: string) => boolean;
  exportBytes(): Uint8Array;
}

const sqlJs = initSqlJs();

/** Real SQLite in memory. Closing keeps the data, as a file would, so a test can restart the app. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const sqlite = new (await sqlJs).Database(bytes);

  function recordStatement(sql: string) {
    database.statements.push(sql);
    if (database.shouldFail(sql)) throw new Error(`Simulated failure of statement: ${sql}`);
  }

  const database: TestDatabase = {
    statements: [],
    shouldFail: () => false,
    exportBytes: () => sqlite.export(),
    closeAsync: async () => {},

    async execAsync(sql) {
      recordStatement(sql);
      sqlite.exec(sql);
    },

    async runAsync(sql, parameters) {
      recordStatement(sql);
      sqlite.run(sql, parameters);
    },

    async getAllAsync(sql, parameters) {
      recordStatement(sql);
      const [result] = sqlite.exec(sql, parameters);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
      );
    },

    async withTransactionAsync(task) {
      await database.execAsync('BEGIN');
      try {
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return database;
}

export function isWriteStatement(sql: string) {
  return /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
}
