import { isTransientFailure } from '@/domain/account/CloudError';
import { type SyncStatus } from '@/domain/sync/syncStatus';

const EDIT_DELAY_MS = 3000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncScheduler {
  /** Syncs at once. A failure schedules a retry, with exponential backoff. */
  syncNow: () => Promise<SyncStatus>;
  /** Syncs shortly, unless a sync or a retry is already scheduled. */
  scheduleSyncAfterEdit: () => void;
  cancelTimer: () => void;
}

/** An `offline` failure needs no retry, because reconnecting starts the next sync. */
function needsRetry({ failure }: SyncStatus): boolean {
  return failure !== null && failure !== 'offline' && isTransientFailure(failure);
}

export function createSyncScheduler(runSync: () => Promise<SyncStatus>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleRetry(): void {
    if (timer !== undefined) return;
    timer = setTimeout(syncNow, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function syncNow(): Promise<SyncStatus> {
    cancelTimer();
    const status = await runSync();
    if (status.failure === null) retryDelayMs = FIRST_RETRY_DELAY_MS;
    if (needsRetry(status)) scheduleRetry();
    return status;
  }

  function scheduleSyncAfterEdit(): void {
    timer ??= setTimeout(syncNow, EDIT_DELAY_MS);
  }

  return { syncNow, scheduleSyncAfterEdit, cancelTimer };
}
