import { useState } from 'react';

import { useAccountContext } from '@/contexts/AccountContext';
import { useDialog } from '@/contexts/DialogContext';
import { usePremium } from '@/contexts/PremiumContext';
import { useToast } from '@/contexts/ToastContext';
import { type LocalDataChoice } from '@/domain/account/account';
import {
  FAILURE_MESSAGES,
  type FailureReason,
  getFailureReason,
  isSessionFailure,
} from '@/domain/account/CloudError';
import { describeFullDeletion, describeRemoval } from '@/domain/account/removalWarnings';
import { useReadLocalOnlyData } from '@/hooks/useAccount';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { OFFLINE_MESSAGE } from '@/hooks/useNetwork';

type Operation = 'signOut' | 'deletion';

const FAILURE_TITLES: Record<Operation, string> = {
  signOut: "Couldn't sign out",
  deletion: "Couldn't delete your data",
};

interface AccountRemoval {
  activeOperation: Operation | null;
  confirmSignOut: () => Promise<void>;
  /** Tells the candidate that the server ended the session, and offers to remove the data. */
  reportSessionEnd: (reason: FailureReason) => Promise<void>;
  /** `email` is that of the signed-in account, or null while signed out. */
  confirmDeletion: (email: string | null) => Promise<void>;
}

/** The dialogs that precede a sign-out or a deletion. Each names what would be lost. */
export function useAccountRemoval(): AccountRemoval {
  const { manager, scheduler } = useAccountContext();
  const { showDialog, confirmAction } = useDialog();
  const { isPremium } = usePremium();
  const { openSubscriptionPage } = useExternalLinks();
  const readLocalOnlyData = useReadLocalOnlyData();
  const showToast = useToast();
  const [activeOperation, setActiveOperation] = useState<Operation | null>(null);

  async function runOperation(operation: Operation, task: () => Promise<void>): Promise<void> {
    setActiveOperation(operation);
    const failure = await task().then(() => null, getFailureReason);
    setActiveOperation(null);
    if (failure === null) return;

    if (isSessionFailure(failure)) {
      showToast(`${FAILURE_TITLES[operation]}. Sign in again first.`, 'danger');
      // A sync fails for the same reason, and ends the session.
      await scheduler.syncNow();
      return;
    }
    const isRetry = await confirmAction({
      title: failure === 'offline' ? OFFLINE_MESSAGE : FAILURE_TITLES[operation],
      message: `${FAILURE_MESSAGES[failure]} Your data is still on this phone.`,
      confirmLabel: 'Retry',
    });
    if (isRetry) await runOperation(operation, task);
  }

  function signOut(choice: LocalDataChoice): Promise<void> {
    return runOperation('signOut', async () => {
      await manager.signOut(choice);
      showToast(choice === 'keep' ? "You're signed out." : 'Data removed from this phone.');
    });
  }

  async function confirmSignOut(): Promise<void> {
    const choice = await showDialog<LocalDataChoice>({
      title: 'Sign out?',
      message: describeRemoval(
        'Your account keeps what has synced. You can keep your data on this phone too, or remove it.',
        'If you remove it',
        await readLocalOnlyData(),
      ),
      actions: [
        { value: 'keep', label: 'Sign out and keep data' },
        { value: 'remove', label: 'Sign out and remove data', variant: 'destructive' },
      ],
    });
    if (choice) await signOut(choice);
  }

  async function reportSessionEnd(reason: FailureReason): Promise<void> {
    const buttonOptions = { cancelLabel: 'Keep data', isDestructive: true };
    const isRequested = await confirmAction({
      ...buttonOptions,
      title: "You've been signed out",
      message: `${FAILURE_MESSAGES[reason]} Your data is still on this phone.`,
      confirmLabel: 'Remove data',
    });
    if (!isRequested) return;
    // The first dialog opens unprompted, so a tap meant for the screen beneath can land on it.
    const isConfirmed = await confirmAction({
      ...buttonOptions,
      title: 'Remove your data?',
      message: describeRemoval(
        'This phone may hold the only copy.',
        'If you remove it',
        await readLocalOnlyData(),
      ),
      confirmLabel: 'Remove permanently',
    });
    if (isConfirmed) await signOut('remove');
  }

  async function confirmDeletion(email: string | null): Promise<void> {
    const storeAction = {
      value: 'manage',
      label: 'Manage subscription',
      variant: 'secondary',
    } as const;
    const choice = await showDialog<'delete' | 'manage'>({
      title: 'Delete all your data?',
      message: describeFullDeletion(email, (await readLocalOnlyData()).dealNames),
      actions: [
        { value: 'delete', label: 'Delete everything', variant: 'destructive' },
        ...(isPremium ? [storeAction] : []),
      ],
    });
    if (choice === 'manage') await openSubscriptionPage();
    if (choice !== 'delete') return;
    await runOperation('deletion', async () => {
      await manager.deleteAllData();
      showToast('Your data has been deleted.');
    });
  }

  return { activeOperation, confirmSignOut, reportSessionEnd, confirmDeletion };
}
