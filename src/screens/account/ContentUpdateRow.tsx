import { type ReactElement } from 'react';

import { ListItem } from '@/components/ListItem';
import { useAccountContext } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { FAILURE_MESSAGES, type FailureReason } from '@/domain/account/CloudError';
import { useSession } from '@/hooks/useAccount';
import { useCloudRequest } from '@/hooks/useCloudRequest';
import { OFFLINE_MESSAGE } from '@/hooks/useNetwork';
import { useRootNavigation } from '@/navigation/routes';

import { RowSpinner } from './RowSpinner';

const ROW_PROPS = { icon: 'cloud-download-outline', title: 'Check for new content' } as const;

function getSubtitle(isPending: boolean, failure: FailureReason | null): string {
  if (isPending) return 'Checking…';
  if (failure === 'offline') return OFFLINE_MESSAGE;
  return failure ? FAILURE_MESSAGES[failure] : 'Hurdle also checks once a day';
}

export function ContentUpdateRow(): ReactElement | null {
  const navigation = useRootNavigation();
  const { checkContent } = useAccountContext();
  const session = useSession();
  const showToast = useToast();
  const { isPending, failure, runRequest } = useCloudRequest();
  if (session === undefined) return null;

  async function runContentCheck(): Promise<void> {
    const isUpdated = await checkContent();
    showToast(isUpdated ? 'New content is ready.' : 'Your content is up to date.', 'success');
  }

  if (!session) {
    return (
      <ListItem
        {...ROW_PROPS}
        subtitle="Sign in to get it between app updates"
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <ListItem
      {...ROW_PROPS}
      subtitle={getSubtitle(isPending, failure)}
      badge={failure ? { label: 'Retry', tone: 'danger' } : undefined}
      trailing={isPending && <RowSpinner />}
      trailingIcon={null}
      onPress={() => runRequest(runContentCheck)}
    />
  );
}
