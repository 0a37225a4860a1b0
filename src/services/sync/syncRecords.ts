import { type Database } from '@/database/Database';
import { markAllRowsDirty } from '@/database/repositories/syncRecordRepository';
import { getCheckpoint, saveCheckpoint } from '@/database/repositories/syncStateRepository';
import { CloudError } from '@/domain/account/CloudError';

import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { type SyncContext } from './SyncContext';

const MAX_ATTEMPT_COUNT = 5;

async function readCursor(database: Database): Promise<number> {
  return (await database.read(getCheckpoint)).cursor ?? 0;
}

/** Reads the revision counter. It rejects if the account has been deleted. */
async function readRevisionCounter({ database, remote }: SyncContext): Promise<number> {
  const revision = await remote.readRevision();
  if (revision === 0 && (await remote.hasDeletionMarker())) throw new CloudError('accountDeleted');

  // The counter goes back only if the server was restored from a backup. Exchange everything again.
  if (revision < (await readCursor(database))) {
    await database.write(async (context) => {
      await markAllRowsDirty(context);
      await saveCheckpoint(context, { cursor: 0, unreadableDocumentIds: [] });
    });
  }
  return revision;
}

/** Runs the protocol of docs/sync.md once. Resolves to the number of skipped records. */
export async function syncRecords(context: SyncContext): Promise<number> {
  let revision = await readRevisionCounter(context);

  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    await pullChanges(context, revision);
    try {
      return await pushChanges(context);
    } catch (error) {
      // No error code identifies a conflict. A counter that has moved does.
      revision = await readRevisionCounter(context);
      if (revision === (await readCursor(context.database))) throw error;
    }
  }
  throw new CloudError('conflict');
}
