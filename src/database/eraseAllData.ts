import { sql } from 'drizzle-orm';

import { type WriteContext } from './Database';

/** Removes every row of every table except the migration journal. It leaves no tombstones. */
export async function eraseAllData({ orm }: WriteContext): Promise<void> {
  const tableNames = await orm.values<[string]>(
    sql`select name from sqlite_master where type = 'table' and name != '__drizzle_migrations' and name not glob 'sqlite_*'`,
  );
  for (const [tableName] of tableNames) {
    await orm.run(sql`delete from ${sql.identifier(tableName)}`);
  }
}
