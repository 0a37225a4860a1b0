import { and, eq, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';

import { indexById } from '@/domain/collections/collections';
import { type LocalRecord, type SyncRecord } from '@/domain/sync/syncRecord';

import { type ReadContext, type WriteContext } from '../Database';
import { getExcludedValues, type RecordTable } from '../records';
import { RECORD_TYPES, type RecordType } from '../recordTypes';

function isPending({ table, pushCondition }: RecordType): SQL | undefined {
  return and(eq(table.isDirty, true), pushCondition);
}

/** Lists whole rows, with their metadata and including tombstones. */
async function listRows(
  { orm }: ReadContext,
  table: RecordTable,
  where: SQL | undefined,
): Promise<LocalRecord[]> {
  const rows: unknown[] = await orm.select().from(table).where(where);
  // Drizzle cannot infer the row type of a generic table.
  return rows as LocalRecord[];
}

export function listPendingRows(context: ReadContext, type: RecordType): Promise<LocalRecord[]> {
  return listRows(context, type.table, isPending(type));
}

/** Counts the changes that the account has not received, in one statement. */
export async function countPendingRows({ orm }: ReadContext): Promise<number> {
  const counts = RECORD_TYPES.map((type) => orm.$count(type.table, isPending(type)));
  const [row] = await orm.values<[number]>(sql`select ${sql.join(counts, sql` + `)}`);
  return row?.[0] ?? 0;
}

export async function getRowsById(
  context: ReadContext,
  { table }: RecordType,
  ids: string[],
): Promise<Map<string, LocalRecord>> {
  return indexById(await listRows(context, table, inArray(table.id, ids)));
}

/** Stores `rows` exactly as given. Unlike `saveRecords`, this is not a local edit. */
export async function replaceRows(
  { orm }: WriteContext,
  { table }: RecordType,
  rows: LocalRecord[],
): Promise<void> {
  const set = getExcludedValues(Object.keys(getTableColumns(table)));
  await orm.insert(table).values(rows).onConflictDoUpdate({ target: table.id, set });
}

/** Clears the dirty flag of `pushedRecords`. A row edited since has a later `updatedAt` and keeps it. */
export async function markRowsPushed(
  { orm }: WriteContext,
  { table }: RecordType,
  pushedRecords: SyncRecord[],
): Promise<void> {
  if (pushedRecords.length === 0) return;
  const conditions = pushedRecords.map(({ id, updatedAt }) =>
    and(eq(table.id, id), eq(table.updatedAt, updatedAt)),
  );
  await orm
    .update(table)
    .set({ isDirty: false })
    .where(or(...conditions));
}

export async function markAllRowsDirty({ orm }: WriteContext): Promise<void> {
  for (const { table } of RECORD_TYPES) await orm.update(table).set({ isDirty: true });
}

export async function purgeTombstones({ orm }: WriteContext): Promise<void> {
  for (const { table } of RECORD_TYPES) await orm.delete(table).where(eq(table.deleted, true));
}
