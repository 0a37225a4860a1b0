import { useEffect, useEffectEvent } from 'react';

import { useAccountContext } from '@/contexts/AccountContext';
import { isSessionFailure } from '@/domain/account/CloudError';
import { type SyncStatus } from '@/domain/sync/syncStatus';

import { useAccountRemoval } from './useAccountRemoval';

/** Shows a dialog, over any screen, when a sync finds the account deleted or its token rejected. */
export function SessionEndNotice(): null {
  const { manager } = useAccountContext();
  const { reportSessionEnd } = useAccountRemoval();

  const handleStatus = useEffectEvent(({ failure }: SyncStatus) => {
    if (failure && isSessionFailure(failure)) void reportSessionEnd(failure);
  });
  useEffect(() => manager.subscribeToSyncStatus((status) => handleStatus(status)), [manager]);
  return null;
}
