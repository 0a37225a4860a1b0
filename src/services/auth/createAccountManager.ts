import { type LocalDataChoice } from '@/domain/account/account';
import { getFailureReason } from '@/domain/account/CloudError';
import { createEmitter, type Subscribe } from '@/domain/async/createEmitter';
import { createSerialQueue } from '@/domain/async/createSerialQueue';
import { IDLE_STATUS, type SyncStatus } from '@/domain/sync/syncStatus';

import { type AccountEnvironment, connectCloud } from './AccountEnvironment';
import { deleteAllData, signIn, type SignInRequest, signOut } from './sessionOperations';
import { syncAccount } from '../sync/syncAccount';

export interface AccountManager {
  signIn: (request: SignInRequest) => Promise<boolean>;
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: (choice: LocalDataChoice) => Promise<void>;
  deleteAllData: () => Promise<void>;
  /** Resolves to the result of a sync that starts after this call. It never rejects. */
  runSync: () => Promise<SyncStatus>;
  getSyncStatus: () => SyncStatus;
  subscribeToSyncStatus: Subscribe<SyncStatus>;
}

/**
 * Runs syncs, sign-ins, sign-outs and deletions through one queue. The account therefore cannot
 * change during a sync, and a sync cannot write into a database that has just been erased.
 */
export function createAccountManager(environment: AccountEnvironment): AccountManager {
  const enqueueTask = createSerialQueue();
  const statusChanges = createEmitter<SyncStatus>();
  let status = IDLE_STATUS;
  let queuedSync: Promise<SyncStatus> | null = null;

  function setStatus(nextStatus: SyncStatus): void {
    status = nextStatus;
    statusChanges.emit(status);
  }

  async function runQueuedSync(): Promise<SyncStatus> {
    queuedSync = null;
    try {
      // The previous result stays during a retry, so that its message does not flicker.
      const skippedCount = await syncAccount(environment, (progress) =>
        setStatus({ ...status, progress }),
      );
      setStatus({ ...IDLE_STATUS, skippedCount });
    } catch (error) {
      setStatus({ ...IDLE_STATUS, failure: getFailureReason(error) });
    }
    return status;
  }

  return {
    signIn: (request) =>
      enqueueTask(() => {
        setStatus(IDLE_STATUS);
        return signIn(environment, request);
      }),
    signOut: (choice) => enqueueTask(() => signOut(environment, choice)),
    deleteAllData: () => enqueueTask(() => deleteAllData(environment)),
    async sendPasswordReset(email) {
      const { auth } = await connectCloud(environment);
      await auth.sendPasswordReset(email);
    },
    // Requests that arrive before the queued sync starts share it.
    runSync: () => (queuedSync ??= enqueueTask(runQueuedSync)),
    getSyncStatus: () => status,
    subscribeToSyncStatus: statusChanges.subscribe,
  };
}
