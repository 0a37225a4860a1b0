import { type ReadContext, type WriteContext } from '@/database/Database';
import { RECORD_TYPES, type RecordType } from '@/database/recordTypes';
import { listPendingRows, markRowsPushed } from '@/database/repositories/syncRecordRepository';
import { getCheckpoint, saveCheckpoint } from '@/database/repositories/syncStateRepository';
import { groupByKey, splitIntoChunks } from '@/domain/collections/collections';
import {
  encodeRecord,
  getDocumentId,
  type RemoteDocument,
  type SyncRecord,
} from '@/domain/sync/syncRecord';

import { type SyncContext } from './SyncContext';

const BATCH_SIZE = 200;

interface Upload {
  type: RecordType;
  record: SyncRecord;
  remoteDocument: RemoteDocument;
}

/**
 * Encodes the dirty rows. It skips a row that is invalid, and a row whose server copy this build
 * could not read: pushing that one would overwrite data that was never merged.
 */
async function prepareUploads(
  context: ReadContext,
  unreadableDocumentIds: string[],
): Promise<{ uploads: Upload[]; skippedCount: number }> {
  const uploads: Upload[] = [];
  const skippedIds = new Set(unreadableDocumentIds);
  for (const type of RECORD_TYPES) {
    for (const record of await listPendingRows(context, type)) {
      const remoteDocument = encodeRecord(type, record);
      if (!remoteDocument) skippedIds.add(getDocumentId(type, record.id));
      else if (!skippedIds.has(remoteDocument.id)) uploads.push({ type, record, remoteDocument });
    }
  }
  return { uploads, skippedCount: skippedIds.size };
}

async function markBatchPushed(context: WriteContext, batch: Upload[]): Promise<void> {
  for (const [type, uploads] of groupByKey(batch, (upload) => upload.type)) {
    const records = uploads.map((upload) => upload.record);
    await markRowsPushed(context, type, records);
  }
}

/** Pushes the dirty rows, one revision for each batch. Resolves to the number of skipped records. */
export async function pushChanges({
  database,
  remote,
  reportProgress,
}: SyncContext): Promise<number> {
  const { cursor, unreadableDocumentIds } = await database.read(getCheckpoint);
  const { uploads, skippedCount } = await database.read((context) =>
    prepareUploads(context, unreadableDocumentIds),
  );

  let revision = cursor ?? 0;
  let recordCount = 0;
  for (const batch of splitIntoChunks(uploads, BATCH_SIZE)) {
    reportProgress({ phase: 'pushing', recordCount, totalCount: uploads.length });
    revision += 1;
    const documents = batch.map((upload) => upload.remoteDocument);
    await remote.commitBatch(revision, documents);
    await database.write(async (context) => {
      await markBatchPushed(context, batch);
      await saveCheckpoint(context, { cursor: revision, unreadableDocumentIds });
    });
    recordCount += batch.length;
  }
  return skippedCount;
}
