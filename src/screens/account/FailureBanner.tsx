import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { type PressHandler } from '@/components/Touchable';
import {
  FAILURE_MESSAGES,
  type FailureReason,
  isTransientFailure,
} from '@/domain/account/CloudError';
import { OFFLINE_MESSAGE } from '@/hooks/useNetwork';

interface FailureBannerProps {
  title: string;
  failure: FailureReason;
  onRetry: PressHandler;
}

/** Explains a failed request, and offers Retry if the same request can succeed later. */
export function FailureBanner({ title, failure, onRetry }: FailureBannerProps): ReactElement {
  const isOffline = failure === 'offline';
  return (
    <Banner
      isAnnounced
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? OFFLINE_MESSAGE : title}
      message={FAILURE_MESSAGES[failure]}
      action={isTransientFailure(failure) ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
