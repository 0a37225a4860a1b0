import { markAllRowsDirty } from '@/database/repositories/syncRecordRepository';
import { findSession, updateSyncState } from '@/database/repositories/syncStateRepository';
import { getFailureReason, isSessionFailure } from '@/domain/account/CloudError';
import { type SyncProgress } from '@/domain/sync/syncStatus';

import { syncRecords } from './syncRecords';
import { type AccountEnvironment, connectCloud } from '../auth/AccountEnvironment';
import { signOut } from '../auth/sessionOperations';

/**
 * Syncs with the signed-in account, if any, and resolves to the number of skipped records. If the
 * account no longer accepts this device, it signs out, keeps the data and rejects.
 */
export async function syncAccount(
  environment: AccountEnvironment,
  onProgress: (progress: SyncProgress) => void,
): Promise<number> {
  const { database, publishChange } = environment;
  const session = await database.read(findSession);
  if (!session) return 0;

  let hasPulledRecords = false;
  function reportProgress(progress: SyncProgress): void {
    if (progress.phase === 'pulling') hasPulledRecords = true;
    onProgress(progress);
  }

  try {
    const remote = (await connectCloud(environment)).openAccount(session.accountId);
    reportProgress({ phase: 'checking' });
    const skippedCount = await syncRecords({ database, remote, reportProgress });
    await database.write((context) => updateSyncState(context, { lastSyncAt: context.now }));
    return skippedCount;
  } catch (error) {
    if (isSessionFailure(getFailureReason(error))) {
      // The account may be gone, so no row can count as backed up in a later warning.
      await database.write(markAllRowsDirty);
      await signOut(environment, 'keep');
    }
    throw error;
  } finally {
    // A sync that fails may already have stored some pages.
    await publishChange(hasPulledRecords ? 'allData' : 'syncState');
  }
}
