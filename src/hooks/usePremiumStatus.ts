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
  /** Records an answer from the store, such as the result of a purchase. */
  applyStoreAnswer: (entitlement: Entitlement | null) => Promise<void>;
}

type StoreAnswer = Entitlement | null | 'unavailable';

/** Offline, a store answers from its own cache, which must neither end nor extend Premium. */
async function fetchStoreAnswer(billing: Billing, network: Network): Promise<StoreAnswer> {
  if (!(await network.isOnline())) return 'unavailable';
  return billing.getEntitlement().catch(() => 'unavailable' as const);
}

/** The store's answer stands while it has one. Otherwise the cache holds for the grace period. */
export function usePremiumStatus(): PremiumStatus {
  const { billing, network } = useServices();
  const { database, publishChange } = useDatabase();
  const settings = useDeviceSettings();
  const now = useCurrentTime();
  const [storeAnswer, setStoreAnswer] = useState<StoreAnswer>('unavailable');
  const latestRequestIdRef = useRef(0);

  const applyStoreAnswer = useCallback(
    async (entitlement: Entitlement | null): Promise<void> => {
      latestRequestIdRef.current += 1;
      setStoreAnswer(entitlement);
      try {
        await database.write((context) => cacheEntitlement(context, entitlement));
        await publishChange({ resources: ['deviceSettings'], origin: 'local' });
      } catch (error) {
        // The answer still applies until the app closes, and the next check caches it again.
        console.error('Failed to cache the entitlement', error);
      }
    },
    [database, publishChange],
  );

  const checkEntitlement = useCallback(() => {
    latestRequestIdRef.current += 1;
    const requestId = latestRequestIdRef.current;
    void fetchStoreAnswer(billing, network).then((answer) => {
      // A later check, or a purchase that completed during this one, has the newer answer.
      if (requestId !== latestRequestIdRef.current) return;
      if (answer === 'unavailable') setStoreAnswer(answer);
      else void applyStoreAnswer(answer);
    });
  }, [applyStoreAnswer, billing, network]);

  useEffect(() => {
    checkEntitlement();
    return billing.subscribe(checkEntitlement);
  }, [billing, checkEntitlement]);
  useLifecycleEvent('foreground', checkEntitlement);
  useReconnect(checkEntitlement);

  const entitlement =
    storeAnswer === 'unavailable' ? settings && getCachedEntitlement(settings, now) : storeAnswer;
  const isPremium = Boolean(entitlement);
  const activeUntil =
    entitlement && !entitlement.isExpiryEstimated && entitlement.expiresAt > now
      ? entitlement.expiresAt
      : null;

  return useMemo(
    () => ({ isPremium, activeUntil, applyStoreAnswer }),
    [isPremium, activeUntil, applyStoreAnswer],
  );
}
