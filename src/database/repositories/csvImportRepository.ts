import { indexById, splitIntoChunks } from '@/domain/collections/collections';
import { type ContactValues } from '@/domain/contacts/contact';
import {
  getFirmEntryId,
  type PipelineEntry,
  type PipelineEntryValues,
} from '@/domain/pipeline/pipelineEntry';
import { POSITION_STEP } from '@/domain/pipeline/position';

import { type WriteContext } from '../Database';
import { INSERT_CHUNK_SIZE, saveRecords } from '../records';
import { listPipelineEntries } from './pipelineRepository';
import { contactTable } from '../schema/contactTables';
import { pipelineEntryTable } from '../schema/pipelineTables';

export interface ImportRequest {
  contacts: readonly ContactValues[];
  entries: readonly PipelineEntryValues[];
  /** Called after each chunk with the number of records written so far. */
  onProgress: (savedCount: number) => void;
}

/**
 * Positions `entries` after the stored ones. A directory firm that has an entry is left out, because
 * a sync can add one after the preview was built and saving would overwrite it.
 */
async function prepareEntries(
  context: WriteContext,
  entries: readonly PipelineEntryValues[],
): Promise<PipelineEntry[]> {
  const storedEntries = await listPipelineEntries(context);
  const storedEntriesById = indexById(storedEntries);
  const lastPosition = storedEntries.at(-1)?.position ?? 0;

  return entries
    .map((entry, index) => ({
      ...entry,
      id: entry.firmId === null ? context.createId() : getFirmEntryId(entry.firmId),
      position: lastPosition + (index + 1) * POSITION_STEP,
    }))
    .filter((entry) => !storedEntriesById.has(entry.id));
}

/** Adds the records and returns how many were written. It changes no stored record. */
export async function importRecords(
  context: WriteContext,
  { contacts, entries, onProgress }: ImportRequest,
): Promise<number> {
  let savedCount = 0;

  for (const chunk of splitIntoChunks(await prepareEntries(context, entries), INSERT_CHUNK_SIZE)) {
    await saveRecords(context, pipelineEntryTable, chunk);
    savedCount += chunk.length;
    onProgress(savedCount);
  }
  for (const chunk of splitIntoChunks(contacts, INSERT_CHUNK_SIZE)) {
    const records = chunk.map((contact) => ({ ...contact, id: context.createId() }));
    await saveRecords(context, contactTable, records);
    savedCount += chunk.length;
    onProgress(savedCount);
  }
  return savedCount;
}
