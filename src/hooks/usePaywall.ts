import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePremium } from '@/contexts/PremiumContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { type Entitlement } from '@/domain/premium/entitlement';
import { type Plan, type PlanId } from '@/domain/premium/plan';

import { OFFLINE_MESSAGE, useIsOnline } from './useNetwork';

export type PlansStatus = 'loading' | 'offline' | 'unavailable' | 'ready';
export type PaywallNotice = 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';
type StoreOperation = 'purchase' | 'restore';

interface Paywall {
  plansStatus: PlansStatus;
  /** Empty unless `plansStatus` is `ready`. */
  plans: Plan[];
  activeOperation: StoreOperation | null;
  notice: PaywallNotice | null;
  reloadPlans: () => void;
  purchasePlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

function usePlans(): Pick<Paywall, 'plansStatus' | 'plans' | 'reloadPlans'> {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const {
    data: plans = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    // A stale query reloads as soon as it is enabled again, which is on reconnect.
    enabled: isOnline,
    staleTime: 0,
    gcTime: 0,
  });
  const reloadPlans = (): void => void refetch();

  if (!isOnline) return { plansStatus: 'offline', plans: [], reloadPlans };
  if (plans.length > 0) return { plansStatus: 'ready', plans, reloadPlans };
  return { plansStatus: isFetching ? 'loading' : 'unavailable', plans, reloadPlans };
}

export function usePaywall(): Paywall {
  const { billing, network } = useServices();
  const { applyStoreResponse } = usePremium();
  const showToast = useToast();
  const [activeOperation, setActiveOperation] = useState<StoreOperation | null>(null);
  const [notice, setNotice] = useState<PaywallNotice | null>(null);

  async function runOperation(
    operation: StoreOperation,
    callStore: () => Promise<void>,
  ): Promise<void> {
    if (!(await network.isOnline())) {
      showToast(OFFLINE_MESSAGE);
      return;
    }
    setNotice(null);
    setActiveOperation(operation);
    await callStore().catch(() => setNotice(`${operation}Failed`));
    setActiveOperation(null);
  }

  function unlockPremium(entitlement: Entitlement, message: string): Promise<void> {
    showToast(message, 'success');
    return applyStoreResponse(entitlement);
  }

  return {
    ...usePlans(),
    activeOperation,
    notice,
    purchasePlan: (planId) =>
      runOperation('purchase', async () => {
        const outcome = await billing.purchasePlan(planId);
        if (outcome.status === 'pending') setNotice('pending');
        if (outcome.status === 'purchased')
          await unlockPremium(outcome.entitlement, 'Premium is active. Everything is unlocked.');
      }),
    restorePurchases: () =>
      runOperation('restore', async () => {
        const entitlement = await billing.restorePurchases();
        if (entitlement) await unlockPremium(entitlement, 'Premium restored.');
        else setNotice('nothingToRestore');
      }),
  };
}
