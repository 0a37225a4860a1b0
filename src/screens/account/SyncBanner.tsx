import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useAccountContext } from '@/contexts/AccountContext';
import { formatCount } from '@/domain/text/formatCount';
import { useSyncStatus } from '@/hooks/useAccount';
import { OFFLINE_MESSAGE } from '@/hooks/useNetwork';

import { FailureBanner } from './FailureBanner';

/** Says why the last sync did not complete, or what it left out. */
export function SyncBanner(): ReactElement | null {
  const { scheduler } = useAccountContext();
  const { failure, skippedCount } = useSyncStatus();

  if (failure === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={OFFLINE_MESSAGE}
        message="Your changes are saved on this phone and will sync when you reconnect."
      />
    );
  }
  if (failure) {
    return <FailureBanner title="Couldn't sync" failure={failure} onRetry={scheduler.syncNow} />;
  }
  if (skippedCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={`${formatCount(skippedCount, 'item')} couldn't sync`}
      message="Everything else is up to date. Update Hurdle on each device, and shorten any very long note."
    />
  );
}
