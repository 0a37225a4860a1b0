export interface StoreProduct {
  id: string;
  displayPrice: string;
  price: number;
}

export interface StoreTransaction {
  /** The StoreKit transaction ID or the Play purchase token. */
  id: string;
  productId: string;
  /** `purchased` means verified and not revoked in StoreKit, and `PURCHASED` in Play Billing. */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  /** Epoch milliseconds. Always null on Android, where Play reports no expiry date. */
  expiresAt: number | null;
  /** Epoch milliseconds. Set on iOS while a failed renewal is in its billing grace period. */
  gracePeriodExpiresAt: number | null;
}

export interface StorePurchaseResult {
  /** Play reports a pending purchase as `completed`, with a `pending` transaction. */
  status: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  /** Empty unless `status` is `completed`. */
  transactions: StoreTransaction[];
}

/** The native module in modules/store-billing. Its promises reject when the store fails. */
export interface StoreBillingModule {
  /** Omits the products that the store does not offer. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string): Promise<StorePurchaseResult>;
  /** Omits expired, refunded and suspended subscriptions. */
  getCurrentTransactions(): Promise<StoreTransaction[]>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Finishes a StoreKit transaction or acknowledges a Play purchase. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Prompts for App Store credentials. Absent on Android, where a query is sufficient. */
  syncTransactions?(): Promise<void>;
  addListener(eventName: 'onTransactionsChange', listener: () => void): { remove(): void };
}
