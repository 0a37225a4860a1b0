import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/domain/collections/collections';
import { rebaseEdit, type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type ReadContext, type WriteContext } from './Database';
import { type mergeableRecordColumns, type recordColumns } from './schema/recordColumns';

export type RecordTable = SQLiteTable & Record<keyof typeof recordColumns, SQLiteColumn>;
type MetadataKey = Exclude<keyof typeof mergeableRecordColumns, 'id'>;

/** A record as the rest of the app sees it: its id and fields, without sync metadata. */
type RecordFields<Table extends RecordTable> = Omit<Table['$inferSelect'], MetadataKey>;
type RecordChanges<Table extends RecordTable> = Partial<RecordFields<Table>>;

/** Keeps one statement far below SQLite's limit of 32,766 parameters. */
export const INSERT_CHUNK_SIZE = 500;

/** Matches the rows of `table` that are not tombstones and that meet `condition`. */
export function isLive(table: RecordTable, condition?: SQL): SQL | undefined {
  return and(eq(table.deleted, false), condition);
}

/** Returns the selection of a record's id and fields. */
export function getFieldColumns<Table extends RecordTable>(
  table: Table,
): Omit<Table['_']['columns'], MetadataKey> {
  const { updatedAt, deleted, isDirty, creationId, ...fieldColumns } = getTableColumns(table);
  return fieldColumns;
}

/** Returns the `SET` clause of an upsert that takes each of `keys` from the inserted row. */
export function getExcludedValues(keys: string[]): Record<string, SQL> {
  return Object.fromEntries(keys.map((key) => [key, sql`excluded.${sql.identifier(key)}`]));
}

/** `updatedAt` always advances, so an edit wins over its predecessor even on a slow clock. */
function getEditMetadata(table: RecordTable, now: number): { updatedAt: SQL; isDirty: true } {
  return { updatedAt: sql`max(${now}, ${table.updatedAt} + 1)`, isDirty: true };
}

export async function listRecords<Table extends RecordTable>(
  { orm }: ReadContext,
  table: Table,
  { where, orderBy = [] }: { where?: SQL; orderBy?: (SQL | SQLiteColumn)[] } = {},
): Promise<RecordFields<Table>[]> {
  const recordTable: RecordTable = table;
  const rows = await orm
    .select(getFieldColumns(recordTable))
    .from(recordTable)
    .where(isLive(table, where))
    .orderBy(...orderBy);
  // Drizzle cannot infer the row type of a generic table.
  return rows as RecordFields<Table>[];
}

export async function findRecord<Table extends RecordTable>(
  context: ReadContext,
  table: Table,
  id: string,
): Promise<RecordFields<Table> | null> {
  const [record] = await listRecords(context, table, { where: eq(table.id, id) });
  return record ?? null;
}

/** Returns the stored record with `edit` applied. A record deleted meanwhile is restored. */
export async function getEditedRecord<Table extends RecordTable>(
  context: ReadContext,
  table: Table,
  edit: RecordEdit<RecordFields<Table> & { id: string }>,
): Promise<RecordFields<Table>> {
  const current = await findRecord(context, table, edit.original.id);
  return rebaseEdit<RecordFields<Table>>(edit, current ?? edit.original);
}

/** Inserts `records` as local edits. An existing row or tombstone with the same id is replaced. */
export async function saveRecords<Table extends RecordTable>(
  { orm, now, createId }: WriteContext,
  table: Table,
  records: readonly RecordFields<Table>[],
): Promise<void> {
  const recordTable: RecordTable = table;
  const rows = records.map((record) => ({
    ...record,
    ...('creationId' in table && { creationId: createId() }),
    updatedAt: now,
    deleted: false,
    isDirty: true,
  }));
  const replacement = {
    ...getExcludedValues(Object.keys(getFieldColumns(table))),
    ...getEditMetadata(table, now),
    deleted: false,
  };
  for (const chunk of splitIntoChunks(rows, INSERT_CHUNK_SIZE)) {
    await orm
      .insert(recordTable)
      .values(chunk)
      .onConflictDoUpdate({ target: table.id, set: replacement });
  }
}

/** Applies `changes`, as a local edit, to the live rows that match `where`. */
export async function updateRecords<Table extends RecordTable>(
  { orm, now }: WriteContext,
  table: Table,
  where: SQL | undefined,
  changes: RecordChanges<Table>,
): Promise<void> {
  const recordTable: RecordTable = table;
  await orm
    .update(recordTable)
    .set({ ...changes, ...getEditMetadata(table, now) })
    .where(isLive(table, where));
}

/** Turns the rows that match `where` into tombstones. `clearedFields` removes their personal text. */
export async function deleteRecords<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  where: SQL | undefined,
  clearedFields: RecordChanges<Table>,
): Promise<void> {
  await updateRecords(context, table, where, { ...clearedFields, deleted: true });
}
