import { eq, isNotNull, or, sql } from 'drizzle-orm';

import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';

import { type ReadContext } from '../Database';
import { isLive, listRecords } from '../records';
import { ENTRY_ORDER } from './pipelineRepository';
import { contactTable as contacts } from '../schema/contactTables';
import { pipelineEntryTable as entries } from '../schema/pipelineTables';

export async function listEntrySummaries({ orm }: ReadContext): Promise<EntrySummary[]> {
  const { id, firmId, firmName, stage, followUpAt } = entries;
  const isEntryContact = or(eq(contacts.pipelineEntryId, id), eq(contacts.firmId, firmId));
  const contactCount = orm.$count(contacts, isLive(contacts, isEntryContact));

  return orm
    .select({ id, firmId, firmName, stage, followUpAt, contactCount })
    .from(entries)
    .where(isLive(entries))
    .orderBy(...ENTRY_ORDER);
}

/** Returns the ids of the directory firms that have an entry. */
export async function getTrackedFirmIds({ orm }: ReadContext): Promise<Set<string>> {
  const rows = await orm
    .select({ firmId: sql<string>`${entries.firmId}` })
    .from(entries)
    .where(isLive(entries, isNotNull(entries.firmId)));
  return new Set(rows.map((row) => row.firmId));
}

export function listHeadhunterEntries(
  context: ReadContext,
  headhunterId: string,
): Promise<PipelineEntry[]> {
  return listRecords(context, entries, {
    where: eq(entries.headhunterId, headhunterId),
    orderBy: [entries.firmName],
  });
}
