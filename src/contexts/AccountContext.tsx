import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { useAccountEnvironment } from '@/hooks/useAccountEnvironment';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import { type AccountManager, createAccountManager } from '@/services/auth/createAccountManager';
import { isContentCheckDue, updateContent } from '@/services/content/updateContent';
import { createSyncScheduler, type SyncScheduler } from '@/services/sync/createSyncScheduler';

import { DOWNLOADED_CONTENT_QUERY_KEY } from './ContentContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface AccountContextValue {
  manager: AccountManager;
  scheduler: SyncScheduler;
  /** Resolves to true if newer content was downloaded and is now in use. */
  checkContent: () => Promise<boolean>;
}

const [AccountContext, useAccountContext] =
  createRequiredContext<AccountContextValue>('AccountContext');
export { useAccountContext };

export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const environment = useAccountEnvironment();
  const { bundledContent } = useServices();
  const queryClient = useQueryClient();

  // State, not a memo: a second manager would have its own queue.
  const [value] = useState((): AccountContextValue => {
    const manager = createAccountManager(environment);

    async function checkContent(): Promise<boolean> {
      const isUpdated = await updateContent(environment, bundledContent.manifest().version);
      if (isUpdated)
        await queryClient.invalidateQueries({ queryKey: DOWNLOADED_CONTENT_QUERY_KEY });
      return isUpdated;
    }

    async function checkContentIfDue(): Promise<void> {
      if (await isContentCheckDue(environment.database, Date.now())) await checkContent();
    }

    const scheduler = createSyncScheduler(async () => {
      const status = await manager.runSync();
      // After a failed check the current content stays, and About can check again.
      if (status.failure === null) checkContentIfDue().catch(() => undefined);
      return status;
    });

    return { manager, scheduler, checkContent };
  });

  useSyncTriggers(value.scheduler);
  return <AccountContext value={value}>{children}</AccountContext>;
}
