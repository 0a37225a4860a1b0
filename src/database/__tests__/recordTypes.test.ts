import { getTableName, sql } from 'drizzle-orm';

import { openTestDatabase } from '@tests/support/openTestDatabase';

import { RECORD_TYPES } from '../recordTypes';

it('syncs every table except those that stay on the device', async () => {
  const database = await openTestDatabase();
  const syncedNames = RECORD_TYPES.map(({ table }) => getTableName(table));

  const rows = await database.read(({ orm }) =>
    orm.values<[string]>(sql`select name from sqlite_master where type = 'table' order by name`),
  );

  expect(rows.flat().filter((name) => !syncedNames.includes(name))).toEqual([
    '__drizzle_migrations',
    'deals',
    'device_settings',
    'downloaded_content',
    'sync_state',
  ]);
});
