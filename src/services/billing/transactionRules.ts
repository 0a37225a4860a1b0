import { millisecondsInDay } from 'date-fns/constants';

import { type Entitlement } from '@/domain/premium/entitlement';

import { isPremiumProduct } from './productIds';
import { type StoreTransaction } from './StoreBillingModule';

const ESTIMATED_VALIDITY_MS = 7 * millisecondsInDay;

/** Returns the purchased Premium transaction that expires last. */
export function findActiveTransaction(
  transactions: readonly StoreTransaction[],
): StoreTransaction | undefined {
  return transactions
    .filter(({ productId, state }) => state === 'purchased' && isPremiumProduct(productId))
    .sort((first, second) => getReportedExpiry(second) - getReportedExpiry(first))[0];
}

export function hasPendingTransaction(transactions: readonly StoreTransaction[]): boolean {
  return transactions.some(
    ({ productId, state }) => state === 'pending' && isPremiumProduct(productId),
  );
}

/** Estimates the expiry from `now` when `transaction` has no expiry date. */
export function toEntitlement(transaction: StoreTransaction, now: number): Entitlement {
  if (transaction.expiresAt === null) {
    return { expiresAt: now + ESTIMATED_VALIDITY_MS, isExpiryEstimated: true };
  }
  return { expiresAt: getReportedExpiry(transaction), isExpiryEstimated: false };
}

function getReportedExpiry({ expiresAt, gracePeriodExpiresAt }: StoreTransaction): number {
  return Math.max(expiresAt ?? 0, gracePeriodExpiresAt ?? 0);
}
