import type { Connection } from './connection';
import { migrateDatabase } from './migrate';
import { createTaskQueue } from './taskQueue';

export interface Database {
  /**
   * Runs `task` with exclusive use of the connection, opening it first if needed. Without the
   * queue, a statement issued during another task's transaction would join that transaction.
   */
  runTask<Result>(task: (connection: Connection) => Promise<Result>): Promise<Result>;
}

export function createDatabase(openConnection: () => Promise<Connection>): Database {
  const enqueueTask = createTaskQueue();
  let connection: Connection | undefined;
  return {
    runTask: (task) =>
      enqueueTask(async () => {
        connection ??= await prepareConnection(await openConnection());
        return task(connection);
      }),
  };
}

async function prepareConnection(connection: Connection): Promise<Connection> {
  try {
    // Every row is read at start, and larger pages need fewer reads. The size applies to a new file.
    await connection.execAsync(
      'PRAGMA page_size = 32768; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
    );
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
