import { type PropsWithChildren, type ReactNode } from 'react';

import { useCanAccess } from '@/contexts/PremiumContext';
import { type GatedContent } from '@/domain/premium/canAccessContent';

import { Paywall } from './Paywall';

/**
 * Wraps the screen of a content item and shows the Paywall instead while the item is locked. Every
 * route to the screen is therefore checked, and a purchase continues to the item.
 */
export function AccessGate({
  item,
  children,
}: PropsWithChildren<{ item: GatedContent }>): ReactNode {
  const canAccess = useCanAccess();
  return canAccess(item) ? children : <Paywall />;
}
