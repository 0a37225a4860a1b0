import { type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useIsSyncAvailable } from '@/hooks/useAccount';

import { SignInForm } from './SignInForm';
import { ScreenHeader } from '../common/ScreenHeader';

export function SignInScreen(): ReactElement {
  if (useIsSyncAvailable()) return <SignInForm />;
  return (
    <ScrollScreen header={<ScreenHeader isTask />}>
      <EmptyState
        icon="cloud-offline-outline"
        title="Sync is unavailable"
        message="This version of Hurdle has no accounts. Everything is saved on this phone."
      />
    </ScrollScreen>
  );
}
