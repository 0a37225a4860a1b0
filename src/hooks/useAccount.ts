import { useSyncExternalStore } from 'react';

import { useAccountContext } from '@/contexts/AccountContext';
import { RESOURCES, useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { listDeals } from '@/database/repositories/dealRepository';
import { countPendingRows } from '@/database/repositories/syncRecordRepository';
import { findSession, type SyncState } from '@/database/repositories/syncStateRepository';
import { type LocalOnlyData } from '@/domain/account/removalWarnings';
import { type SyncStatus } from '@/domain/sync/syncStatus';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns false in a build with no Firebase configuration. */
export function useIsSyncAvailable(): boolean {
  return useServices().loadCloud !== null;
}

/** Returns the signed-in account, or null while signed out. */
export function useSession(): SyncState | null | undefined {
  return useDatabaseQuery(['session'], ['deviceSettings'], findSession);
}

export function usePendingCount(): number | undefined {
  return useDatabaseQuery(['pendingCount'], RESOURCES, countPendingRows);
}

export function useSyncStatus(): SyncStatus {
  const { manager } = useAccountContext();
  return useSyncExternalStore(manager.subscribeToSyncStatus, manager.getSyncStatus);
}

/** Returns a function that reads what a removal would destroy at the time of the call. */
export function useReadLocalOnlyData(): () => Promise<LocalOnlyData> {
  const { database } = useDatabase();
  return () =>
    database.read(async (context) => ({
      pendingCount: await countPendingRows(context),
      dealNames: (await listDeals(context)).map((deal) => deal.codeName),
    }));
}
