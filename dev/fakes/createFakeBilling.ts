import { addDays } from 'date-fns/addDays';

import { type Entitlement } from '@/domain/premium/entitlement';
import { type Plan } from '@/domain/premium/plan';
import { type Billing } from '@/services/billing/Billing';

import { type FakeState } from './fakeState';

const PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '$19.99', price: 19.99 },
  { id: 'annual', displayPrice: '$99.99', price: 99.99 },
];

/** An active fake subscription always expires this many days after it is checked. */
const REMAINING_DAYS = 30;

function createEntitlement(): Entitlement {
  return { expiresAt: addDays(Date.now(), REMAINING_DAYS).getTime(), isExpiryEstimated: false };
}

/** Rejects in the `failure` state and never settles in the `loading` state. */
async function simulateRequest(state: string): Promise<void> {
  if (state === 'failure') throw new Error('The fake store is in its failure state');
  if (state === 'loading') await new Promise(() => undefined);
}

export function createFakeBilling(fakeState: FakeState): Billing {
  async function getEntitlement(): Promise<Entitlement | null> {
    const { entitlement } = fakeState.getValues();
    await simulateRequest(entitlement);
    return entitlement === 'active' ? createEntitlement() : null;
  }

  return {
    async getPlans() {
      const { plans } = fakeState.getValues();
      await simulateRequest(plans);
      return plans === 'empty' ? [] : PLANS;
    },
    async purchasePlan() {
      const { purchase } = fakeState.getValues();
      await simulateRequest(purchase);
      if (purchase === 'cancelled' || purchase === 'pending') return { status: purchase };
      fakeState.setValues({ entitlement: 'active' });
      return { status: 'purchased', entitlement: createEntitlement() };
    },
    restorePurchases() {
      if (fakeState.getValues().entitlement === 'restorable')
        fakeState.setValues({ entitlement: 'active' });
      return getEntitlement();
    },
    getEntitlement,
    subscribe: (listener) =>
      fakeState.subscribe(({ entitlement }) => {
        if (entitlement) listener();
      }),
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  };
}
