import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useCurrentTime } from '@/contexts/ClockContext';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { cacheEntitlement } from '@/database/repositories/settingsRepository';
import { type Entitlement, getCachedEntitlement } from '@/domain/premium/entitlement';
import { type Billing } from '@/services/billing/Billing';
import { type Network } from '@/services/network/Network';

import { useLifecycleEvent } from './useLifecycleEvent';
import { useReconnect } from './useNetwork';
import { useDeviceSettings } from './useSettings';

export interface PremiumStatus {
  isPremium: boolean;
  /** The expiry to display. It is null when it has passed or the store reports none. */
  activeUntil: number | null;
  /** Records a response from the store, such as the result of a purchase. */
  applyStoreResponse: (entitlement: Entitlement | null) => Promise<void>;
}

type StoreResponse = Entitlement | null | 'unavailable';

/** Offline, a store responds from its own cache, which must neither end nor extend Premium. */
async function fetchStoreResponse(billing: Billing, network: Network): Promise<StoreResponse> {
  if (!(await network.isOnline())) return 'unavailable';
  return billing.getEntitlement().catch(() => 'unavailable' as const);
}

/** Uses the store's response if there is one, and otherwise the cache within its grace period. */
export function usePremiumStatus(): PremiumStatus {
  const { billing, network } = useServices();
  const { database, publishChange } = useDatabase();
  const settings = useDeviceSettings();
  const now = useCurrentTime();
  const [storeResponse, setStoreResponse] = useState<StoreResponse>('unavailable');
  const latestRequestIdRef = useRef(0);

  const applyStoreResponse = useCallback(
    async (entitlement: Entitlement | null): Promise<void> => {
      latestRequestIdRef.current += 1;
      setStoreResponse(entitlement);
      try {
        await database.write((context) => cacheEntitlement(context, entitlement));
        await publishChange({ resources: ['deviceSettings'], origin: 'local' });
      } catch (error) {
        // The response still applies until the app closes, and the next check caches it again.
        console.error('Failed to cache the entitlement', error);
      }
    },
    [database, publishChange],
  );

  const checkEntitlement = useCallback(() => {
    latestRequestIdRef.current += 1;
    const requestId = latestRequestIdRef.current;
    void fetchStoreResponse(billing, network).then((response) => {
      // A later check, or a purchase that completed during this one, has the newer response.
      if (requestId !== latestRequestIdRef.current) return;
      if (response === 'unavailable') setStoreResponse(response);
      else void applyStoreResponse(response);
    });
  }, [applyStoreResponse, billing, network]);

  useEffect(() => {
    checkEntitlement();
    return billing.subscribe(checkEntitlement);
  }, [billing, checkEntitlement]);
  useLifecycleEvent('foreground', checkEntitlement);
  useReconnect(checkEntitlement);

  const entitlement =
    storeResponse === 'unavailable'
      ? settings && getCachedEntitlement(settings, now)
      : storeResponse;
  const isPremium = Boolean(entitlement);
  const activeUntil =
    entitlement && !entitlement.isExpiryEstimated && entitlement.expiresAt > now
      ? entitlement.expiresAt
      : null;

  return useMemo(
    () => ({ isPremium, activeUntil, applyStoreResponse }),
    [isPremium, activeUntil, applyStoreResponse],
  );
}
