import { type PlatformOSType } from 'react-native';

import { type Entitlement } from '@/domain/premium/entitlement';
import { type Plan, type PlanId } from '@/domain/premium/plan';

import { type Billing, type PurchaseOutcome } from './Billing';
import { finishOutstandingTransactions, finishTransactions } from './finishTransactions';
import { getManagementUrl } from './getManagementUrl';
import { PRODUCT_IDS } from './productIds';
import { type StoreBillingModule, type StoreTransaction } from './StoreBillingModule';
import { findActiveTransaction, hasPendingTransaction, toEntitlement } from './transactionRules';

const PLAN_IDS: readonly PlanId[] = ['monthly', 'annual'];

export function createNativeBilling(
  nativeModule: StoreBillingModule,
  platform: PlatformOSType,
): Billing {
  let activeProductId: string | undefined;

  /** Also records the subscribed product, which `managementUrl` links to. */
  function resolveEntitlement(transactions: StoreTransaction[]): Entitlement | null {
    const transaction = findActiveTransaction(transactions);
    activeProductId = transaction?.productId;
    return transaction ? toEntitlement(transaction, Date.now()) : null;
  }

  function resolveOutcome(transactions: StoreTransaction[]): PurchaseOutcome | null {
    const entitlement = resolveEntitlement(transactions);
    if (entitlement) return { status: 'purchased', entitlement };
    return hasPendingTransaction(transactions) ? { status: 'pending' } : null;
  }

  async function refreshTransactions(): Promise<StoreTransaction[]> {
    const transactions = await nativeModule.getCurrentTransactions();
    await finishOutstandingTransactions(nativeModule);
    return transactions;
  }

  async function getPlans(): Promise<Plan[]> {
    const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
    return PLAN_IDS.flatMap((planId) => {
      const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
      if (!product) return [];
      return [{ id: planId, displayPrice: product.displayPrice, price: product.price }];
    });
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    // Play treats the two products as independent subscriptions and would charge for both.
    const existingOutcome = resolveOutcome(await refreshTransactions());
    if (existingOutcome) return existingOutcome;

    const { status, transactions } = await nativeModule.purchaseProduct(PRODUCT_IDS[planId]);
    if (status === 'pending' || status === 'cancelled') return { status };

    await finishTransactions(nativeModule, transactions);
    const outcome = resolveOutcome(
      status === 'alreadyOwned' ? await refreshTransactions() : transactions,
    );
    if (!outcome) {
      throw new Error(`Purchase of planId ${planId} has status ${status} but no valid transaction`);
    }
    return outcome;
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    return resolveEntitlement(await refreshTransactions());
  }

  async function restorePurchases(): Promise<Entitlement | null> {
    await nativeModule.syncTransactions?.();
    return getEntitlement();
  }

  function subscribe(onEntitlementChange: () => void): () => void {
    const subscription = nativeModule.addListener('onTransactionsChange', () =>
      onEntitlementChange(),
    );
    return () => subscription.remove();
  }

  return {
    getPlans,
    purchasePlan,
    restorePurchases,
    getEntitlement,
    subscribe,
    get managementUrl(): string {
      return getManagementUrl(platform, activeProductId);
    },
  };
}
