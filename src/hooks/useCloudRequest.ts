import { useState } from 'react';

import { type FailureReason, getFailureReason } from '@/domain/account/CloudError';

interface CloudRequest {
  isPending: boolean;
  /** Why the last request failed, or null. */
  failure: FailureReason | null;
  /** Runs `request` and records its state. It never rejects. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
  clearFailure: () => void;
}

export function useCloudRequest(): CloudRequest {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<FailureReason | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    setFailure(null);
    setIsPending(true);
    await request().catch((error) => setFailure(getFailureReason(error)));
    setIsPending(false);
  }

  return { isPending, failure, runRequest, clearFailure: () => setFailure(null) };
}
