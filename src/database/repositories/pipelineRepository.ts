import { and, eq, isNull, ne, sql } from 'drizzle-orm';

import {
  mergeEntryValues,
  getFirmEntryId,
  type PipelineEntry,
  type PipelineEntryValues,
} from '@/domain/pipeline/pipelineEntry';
import { type EntryMove } from '@/domain/pipeline/pipelineRows';
import { getPositionAtIndex, POSITION_STEP } from '@/domain/pipeline/position';
import { type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type ReadContext, type WriteContext } from '../Database';
import {
  deleteRecords,
  findRecord,
  getEditedRecord,
  isLive,
  listRecords,
  saveRecords,
  updateRecords,
} from '../records';
import { deleteEventsWhere } from './eventRepository';
import { contactTable, outreachTable } from '../schema/contactTables';
import { interviewEventTable, pipelineEntryTable as table } from '../schema/pipelineTables';

/** Two devices can assign the same position, so the id breaks ties. */
export const ENTRY_ORDER = [table.position, table.id];

export function listPipelineEntries(context: ReadContext): Promise<PipelineEntry[]> {
  return listRecords(context, table, { orderBy: ENTRY_ORDER });
}

export function findPipelineEntry(context: ReadContext, id: string): Promise<PipelineEntry | null> {
  return findRecord(context, table, id);
}

/** Returns a free position for `move`. Other entries are renumbered only if no gap remains. */
async function allocatePosition(context: WriteContext, move: EntryMove): Promise<number> {
  const siblings = await context.orm
    .select({ id: table.id, position: table.position })
    .from(table)
    .where(isLive(table, and(eq(table.stage, move.stage), ne(table.id, move.entryId))))
    .orderBy(...ENTRY_ORDER);
  const positions = siblings.map((sibling) => sibling.position);
  const position = getPositionAtIndex(positions, Math.min(move.index, siblings.length));
  if (position !== null) return position;

  for (const [index, { id }] of siblings.entries()) {
    await updateRecords(context, table, eq(table.id, id), { position: index * POSITION_STEP });
  }
  return allocatePosition(context, move);
}

/** Returns the id of the custom entry named `firmName`, or a new id if there is none. */
async function getCustomEntryId(context: WriteContext, firmName: string): Promise<string> {
  const where = and(isNull(table.firmId), sql`${table.firmName} = ${firmName} collate nocase`);
  const [entry] = await listRecords(context, table, { where });
  return entry?.id ?? context.createId();
}

/** Links to a custom entry the contacts at `company` that were added before it. */
function linkContactsByCompany(
  context: WriteContext,
  company: string,
  pipelineEntryId: string,
): Promise<void> {
  const where = and(
    isNull(contactTable.pipelineEntryId),
    sql`${contactTable.company} = ${company} collate nocase`,
  );
  return updateRecords(context, contactTable, where, { pipelineEntryId });
}

/**
 * Adds an entry at the top of its stage and returns its id. For a firm that already has
 * an entry, it adds `values` to that entry instead.
 */
export async function addPipelineEntry(
  context: WriteContext,
  values: PipelineEntryValues,
): Promise<string> {
  const id =
    values.firmId === null
      ? await getCustomEntryId(context, values.firmName)
      : getFirmEntryId(values.firmId);
  const storedEntry = await findPipelineEntry(context, id);
  await savePipelineEntry(
    context,
    storedEntry ? mergeEntryValues(storedEntry, values) : { ...values, id },
  );
  if (values.firmId === null) await linkContactsByCompany(context, values.firmName, id);
  return id;
}

/** Saves an entry's fields. A change of stage moves the entry to the top of the new stage. */
export async function savePipelineEntry(
  context: WriteContext,
  entry: PipelineEntryValues & { id: string },
): Promise<void> {
  const storedEntry = await findPipelineEntry(context, entry.id);
  const position =
    storedEntry?.stage === entry.stage
      ? storedEntry.position
      : await allocatePosition(context, { entryId: entry.id, stage: entry.stage, index: 0 });
  await saveRecords(context, table, [{ ...entry, position }]);

  if (storedEntry && storedEntry.firmName !== entry.firmName) {
    const isLinked = eq(contactTable.pipelineEntryId, entry.id);
    await updateRecords(context, contactTable, isLinked, { company: entry.firmName });
  }
}

export async function updatePipelineEntry(
  context: WriteContext,
  edit: RecordEdit<PipelineEntry>,
): Promise<void> {
  await savePipelineEntry(context, await getEditedRecord(context, table, edit));
}

export async function movePipelineEntry(context: WriteContext, move: EntryMove): Promise<void> {
  const position = await allocatePosition(context, move);
  await updateRecords(context, table, eq(table.id, move.entryId), { stage: move.stage, position });
}

/** Deletes an entry with its events, and unlinks its contacts and outreach. */
export async function deletePipelineEntry(context: WriteContext, id: string): Promise<void> {
  const unlinked = { pipelineEntryId: null };
  await updateRecords(context, contactTable, eq(contactTable.pipelineEntryId, id), unlinked);
  await updateRecords(context, outreachTable, eq(outreachTable.pipelineEntryId, id), unlinked);
  await deleteEventsWhere(context, eq(interviewEventTable.pipelineEntryId, id));
  await deleteRecords(context, table, eq(table.id, id), {
    firmName: '',
    stage: 'target',
    headhunterId: null,
    notes: '',
    followUpAt: null,
  });
}
