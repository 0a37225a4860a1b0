import { eq, sql } from 'drizzle-orm';

import { type Deal, type DealValues } from '@/domain/deals/deal';

import { type ReadContext, type WriteContext } from '../Database';
import { dealTable as table } from '../schema/dealTables';

export async function listDeals({ orm }: ReadContext): Promise<Deal[]> {
  return orm
    .select()
    .from(table)
    .orderBy(sql`${table.codeName} collate nocase`);
}

export async function findDeal({ orm }: ReadContext, id: string): Promise<Deal | null> {
  const [deal] = await orm.select().from(table).where(eq(table.id, id));
  return deal ?? null;
}

/** Saves a deal and returns its id, which is created when `id` is omitted. */
export async function saveDeal(
  { orm, createId }: WriteContext,
  { id = createId(), ...values }: DealValues & { id?: string },
): Promise<string> {
  await orm
    .insert(table)
    .values({ ...values, id })
    .onConflictDoUpdate({ target: table.id, set: values });
  return id;
}

export async function saveLboOverrides(
  { orm }: WriteContext,
  { id, lboOverrides }: Pick<Deal, 'id' | 'lboOverrides'>,
): Promise<void> {
  await orm.update(table).set({ lboOverrides }).where(eq(table.id, id));
}

/** Removes the row itself: a deal never syncs, so it needs no tombstone. */
export async function deleteDeal({ orm }: WriteContext, id: string): Promise<void> {
  await orm.delete(table).where(eq(table.id, id));
}
