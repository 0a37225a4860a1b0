import { type Database } from '@/database/Database';
import { CloudError } from '@/domain/account/CloudError';

import { type Services } from '../Services';
import { type Cloud } from '../sync/Cloud';

/** What the account, sync and content operations depend on. */
export interface AccountEnvironment extends Pick<Services, 'fileSystem' | 'loadCloud' | 'network'> {
  database: Database;
  /** Refreshes whatever reads the sync state, or all data. */
  publishChange: (scope: 'syncState' | 'allData') => Promise<void>;
}

/** Returns the cloud for a request. It rejects while the device is offline. */
export async function connectCloud({ loadCloud, network }: AccountEnvironment): Promise<Cloud> {
  if (!(await network.isOnline())) throw new CloudError('offline');
  if (!loadCloud) throw new CloudError('unreachable');
  return loadCloud();
}
