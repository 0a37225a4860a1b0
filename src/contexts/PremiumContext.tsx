import { type PropsWithChildren, type ReactElement, useCallback } from 'react';

import { canAccessContent, type GatedContent } from '@/domain/premium/canAccessContent';
import { type PremiumStatus, usePremiumStatus } from '@/hooks/usePremiumStatus';

import { createRequiredContext } from './createRequiredContext';

const [PremiumContext, usePremium] = createRequiredContext<PremiumStatus>('PremiumContext');
export { usePremium };

export function PremiumProvider({ children }: PropsWithChildren): ReactElement {
  return <PremiumContext value={usePremiumStatus()}>{children}</PremiumContext>;
}

/** Returns the access check for the current candidate. */
export function useCanAccess(): (item: GatedContent) => boolean {
  const { isPremium } = usePremium();
  return useCallback((item) => canAccessContent(item, isPremium), [isPremium]);
}
