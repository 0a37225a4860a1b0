import { useEffect } from 'react';

import { type Resource, useDatabase } from '@/contexts/DatabaseContext';
import { type SyncScheduler } from '@/services/sync/createSyncScheduler';

import { useLifecycleEvent } from './useLifecycleEvent';
import { useReconnect } from './useNetwork';

const UNSYNCED_RESOURCES: readonly Resource[] = ['deals', 'deviceSettings'];

/** Syncs at launch, on foreground, on reconnect and after edits. Signed out, a sync does nothing. */
export function useSyncTriggers({
  syncNow,
  scheduleSyncAfterEdit,
  cancelTimer,
}: SyncScheduler): void {
  const { subscribeToChanges } = useDatabase();

  useLifecycleEvent('foreground', syncNow);
  useReconnect(syncNow);
  useEffect(() => {
    void syncNow();
    return cancelTimer;
  }, [cancelTimer, syncNow]);
  useEffect(
    () =>
      subscribeToChanges(({ origin, resources }) => {
        const isSynced = resources.some((resource) => !UNSYNCED_RESOURCES.includes(resource));
        if (origin === 'local' && isSynced) scheduleSyncAfterEdit();
      }),
    [scheduleSyncAfterEdit, subscribeToChanges],
  );
}
