import { type WriteContext } from '@/database/Database';
import { RECORD_TYPES } from '@/database/recordTypes';
import { getRowsById, replaceRows } from '@/database/repositories/syncRecordRepository';
import { getCheckpoint, saveCheckpoint } from '@/database/repositories/syncStateRepository';
import { mergeRecords } from '@/domain/sync/mergeRecords';
import {
  COLLECTIONS,
  decodeRecords,
  getDocumentId,
  type RemoteDocument,
} from '@/domain/sync/syncRecord';

import { type SyncContext } from './SyncContext';

/** Merges the valid `documents` into the database and returns their ids. */
async function mergeDocuments(
  context: WriteContext,
  documents: RemoteDocument[],
  isFirstSync: boolean,
): Promise<string[]> {
  const mergedIds: string[] = [];
  for (const type of RECORD_TYPES) {
    const records = decodeRecords(type, documents);
    if (records.length === 0) continue;

    const recordIds = records.map(({ id }) => id);
    const isLocalIgnored = isFirstSync && type.isReplacedOnFirstSync;
    const localRows = isLocalIgnored ? null : await getRowsById(context, type, recordIds);
    const rows = records.map((record) =>
      mergeRecords(localRows?.get(record.id), record, context.now),
    );
    await replaceRows(context, type, rows);
    mergedIds.push(...recordIds.map((id) => getDocumentId(type, id)));
  }
  return mergedIds;
}

/**
 * Brings the device up to `revision`. The cursor moves only after the last page, and merging a
 * record twice changes nothing, so an interrupted pull can simply run again.
 */
export async function pullChanges(
  { database, remote, reportProgress }: SyncContext,
  revision: number,
): Promise<void> {
  const { cursor, unreadableDocumentIds } = await database.read(getCheckpoint);
  if (cursor === revision) return;
  const unreadableIds = new Set(unreadableDocumentIds);
  let recordCount = 0;

  async function mergePage(documents: RemoteDocument[]): Promise<void> {
    const mergedIds = await database.write((context) =>
      mergeDocuments(context, documents, cursor === null),
    );
    documents.forEach(({ id }) => unreadableIds.add(id));
    mergedIds.forEach((id) => unreadableIds.delete(id));
    recordCount += mergedIds.length;
    reportProgress({ phase: 'pulling', recordCount });
  }

  if (revision > 0) {
    for (const name of COLLECTIONS) await remote.readChanges(name, cursor ?? 0, mergePage);
  }
  await database.write((context) =>
    saveCheckpoint(context, { cursor: revision, unreadableDocumentIds: [...unreadableIds] }),
  );
}
