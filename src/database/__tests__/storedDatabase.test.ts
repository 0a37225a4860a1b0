import { readFileSync } from 'node:fs';

import { encodeRecord } from '@/domain/sync/syncRecord';
import { openTestConnection, openTestDatabase } from '@tests/support/openTestDatabase';

import { RECORD_TYPES } from '../recordTypes';
import { listDeals } from '../repositories/dealRepository';
import { findPipelineEntry } from '../repositories/pipelineRepository';
import { listPendingRows } from '../repositories/syncRecordRepository';
import { type SqlConnection } from '../SqlConnection';

// A dump is never edited: it stands for the databases that are on phones.
const DUMP = readFileSync('tests/fixtures/database/schema-1.sql', 'utf8');
const TABLE_NAMES = [...DUMP.matchAll(/^CREATE TABLE `(\w+)`/gm)].map(([, name]) => name);

async function restoreDump() {
  const connection = await openTestConnection();
  await connection.executeQuery(DUMP, []);
  return connection;
}

/** Reads each row as an object, so that a column added later does not affect a comparison. */
async function readTable(connection: SqlConnection, tableName: string) {
  const columnNames = (
    await connection.executeQuery('select name from pragma_table_info(?)', [tableName])
  ).flat();
  const rows = await connection.executeQuery(`select * from ${tableName}`, []);
  return rows.map((row) =>
    Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
  );
}

describe('a database stored by schema version 1', () => {
  it.each(TABLE_NAMES)('keeps every value of %s through the migrations', async (tableName) => {
    const connection = await restoreDump();
    const storedRows = await readTable(connection, tableName);

    await openTestDatabase({ connection });

    expect(await readTable(connection, tableName)).toMatchObject(storedRows);
  });

  it.each(RECORD_TYPES)('holds $name records that are still valid', async (type) => {
    const database = await openTestDatabase({ connection: await restoreDump() });

    const rows = await database.read((context) => listPendingRows(context, type));

    expect(rows).not.toHaveLength(0);
    expect(rows.filter((row) => encodeRecord(type, row) === null)).toEqual([]);
  });

  it('opens its deal sheets', async () => {
    const database = await openTestDatabase({ connection: await restoreDump() });

    expect(await database.read(listDeals)).toHaveLength(2);
  });

  it('opens with its text intact after a migration attempt fails', async () => {
    const connection = await restoreDump();
    connection.failStatements(/^commit/);
    await expect(openTestDatabase({ connection })).rejects.toThrow();

    connection.failStatements(null);
    const database = await openTestDatabase({ connection });

    expect(await database.read((context) => findPipelineEntry(context, 'firm-kkr'))).toMatchObject({
      stage: 'superday',
      notes: "Zoë's advice:\nbring the deal sheet",
    });
  });
});
