import { isPremiumProduct } from './productIds';
import { type StoreBillingModule, type StoreTransaction } from './StoreBillingModule';

/**
 * Finishes the settled Premium transactions; Play otherwise refunds them after three days.
 * Never rejects: the candidate has paid, and the next entitlement check retries.
 */
export async function finishTransactions(
  nativeModule: StoreBillingModule,
  transactions: readonly StoreTransaction[],
): Promise<void> {
  for (const { id, productId } of transactions.filter(canFinishTransaction)) {
    try {
      await nativeModule.finishTransaction(id);
    } catch (error) {
      console.error(`finishTransaction failed for productId ${productId}`, error);
    }
  }
}

/** Covers renewals, approved pending purchases and earlier failures to finish. Never rejects. */
export async function finishOutstandingTransactions(
  nativeModule: StoreBillingModule,
): Promise<void> {
  try {
    await finishTransactions(nativeModule, await nativeModule.getUnfinishedTransactions());
  } catch (error) {
    console.error('getUnfinishedTransactions failed', error);
  }
}

function canFinishTransaction({ productId, state }: StoreTransaction): boolean {
  return isPremiumProduct(productId) && (state === 'purchased' || state === 'revoked');
}
