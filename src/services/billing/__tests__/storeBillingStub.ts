import { type StoreBillingModule, type StoreTransaction } from '../StoreBillingModule';

export const NOW = Date.parse('2027-01-10T12:00:00Z');
export const EXPIRES_AT = Date.parse('2027-02-01T12:00:00Z');
export const ENTITLEMENT = { expiresAt: EXPIRES_AT, isExpiryEstimated: false };
export const STORE_ERROR = new Error('Store request failed');

export function buildTransaction(overrides: Partial<StoreTransaction> = {}): StoreTransaction {
  return {
    id: 'transaction-1',
    productId: 'hurdle_premium_monthly',
    state: 'purchased',
    expiresAt: EXPIRES_AT,
    gracePeriodExpiresAt: null,
    ...overrides,
  };
}

/** Returns a native module whose store has no products and no transactions. */
export function createNativeModuleStub(): jest.Mocked<Required<StoreBillingModule>> {
  return {
    getProducts: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'cancelled', transactions: [] }),
    getCurrentTransactions: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
}

export function silenceErrorLog(): void {
  jest.spyOn(console, 'error').mockImplementation(() => {});
}
