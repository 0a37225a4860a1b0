import { type Database } from '@/database/Database';
import { type SyncProgress } from '@/domain/sync/syncStatus';

import { type RemoteAccount } from './RemoteAccount';

/** What one run of the sync protocol needs. */
export interface SyncContext {
  database: Database;
  remote: RemoteAccount;
  reportProgress: (progress: SyncProgress) => void;
}
