import { eq } from 'drizzle-orm';

import { buildPipelineEntry } from '@tests/support/builders';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import { type Database } from '../Database';
import { deleteRecords, listRecords, saveRecords } from '../records';
import { pipelineEntryTable as table } from '../schema/pipelineTables';

function saveEntry(database: Database, notes = '') {
  return database.write((context) => saveRecords(context, table, [buildPipelineEntry({ notes })]));
}

function deleteEntry(database: Database) {
  return database.write((context) => deleteRecords(context, table, eq(table.id, 'firm-kkr'), {}));
}

function readRow(database: Database) {
  return database.read(({ orm }) => orm.select().from(table).get());
}

it('saves a new record as a local edit at the current time', async () => {
  const database = await openTestDatabase({ getTime: () => 1000 });

  await saveEntry(database);

  expect(await readRow(database)).toMatchObject({ updatedAt: 1000, isDirty: true, deleted: false });
});

it('advances updatedAt although the clock has gone back', async () => {
  const database = await openTestDatabase({
    getTime: jest.fn().mockReturnValueOnce(1000).mockReturnValue(5),
  });

  await saveEntry(database);
  await saveEntry(database, 'Edited');

  expect(await readRow(database)).toMatchObject({ updatedAt: 1001, notes: 'Edited' });
});

it('hides a deleted record', async () => {
  const database = await openTestDatabase();
  await saveEntry(database);

  await deleteEntry(database);

  expect(await database.read((context) => listRecords(context, table))).toEqual([]);
});

it('keeps a dirty tombstone of a deleted record', async () => {
  const database = await openTestDatabase();
  await saveEntry(database);

  await deleteEntry(database);

  expect(await readRow(database)).toMatchObject({ deleted: true, isDirty: true });
});

it('keeps the creationId through deletion and re-adding', async () => {
  const database = await openTestDatabase();
  await saveEntry(database);
  const firstRow = await readRow(database);

  await deleteEntry(database);
  await saveEntry(database);

  expect(await readRow(database)).toMatchObject({
    creationId: firstRow?.creationId,
    deleted: false,
  });
});

it('stores SQL syntax in a note as text', async () => {
  const database = await openTestDatabase();

  await saveEntry(database, "'); drop table pipeline_entries; --");

  expect(await readRow(database)).toMatchObject({ notes: "'); drop table pipeline_entries; --" });
});
