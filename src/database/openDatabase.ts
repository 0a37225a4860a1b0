import { type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createSerialQueue } from '@/domain/async/createSerialQueue';

import { type Database } from './Database';
import migrations from './migrations/migrations';
import { type SqlConnection } from './SqlConnection';

interface DatabaseOptions {
  connection: SqlConnection;
  getTime: () => number;
  createId: () => string;
}

/** Applies pending migrations in one transaction. A failure rejects and leaves the data intact. */
export async function openDatabase({
  connection,
  getTime,
  createId,
}: DatabaseOptions): Promise<Database> {
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeQuery(sql, parameters);
    // For `get`, the proxy driver expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  // The migrator is typed for the synchronous driver but uses only the API that both share.
  await migrate(orm as unknown as ExpoSQLiteDatabase, migrations);

  // All operations share one connection, so a statement must not run inside another's transaction.
  const enqueueOperation = createSerialQueue();
  return {
    read: (operation) => enqueueOperation(() => operation({ orm })),
    write: (operation) =>
      enqueueOperation(() =>
        orm.transaction((transaction) => operation({ orm: transaction, now: getTime(), createId })),
      ),
  };
}
