import { type Entitlement } from '@/domain/premium/entitlement';
import { type Plan, type PlanId } from '@/domain/premium/plan';

export type PurchaseOutcome =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The store's subscriptions. Every method rejects when the store fails or is unavailable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchasePlan(planId: PlanId): Promise<PurchaseOutcome>;
  /** May prompt for store credentials, so only a tap calls it. */
  restorePurchases(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
  /** Reports a change made outside a `purchasePlan` call. Returns the unsubscribe function. */
  subscribe(onEntitlementChange: () => void): () => void;
  /** The store's page for changing or cancelling the subscription. */
  readonly managementUrl: string;
}
