import { type Billing } from '../Billing';
import { createNativeBilling } from '../createNativeBilling';
import { type StorePurchaseResult, type StoreTransaction } from '../StoreBillingModule';
import { buildTransaction, createNativeModuleStub, EXPIRES_AT, NOW } from './storeBillingStub';

const ENTITLEMENT = { expiresAt: EXPIRES_AT, isExpiryEstimated: false };
const PURCHASED_OUTCOME = { status: 'purchased', entitlement: ENTITLEMENT };
const STORE_ERROR = new Error('Store request failed');

let nativeModule: ReturnType<typeof createNativeModuleStub>;
let billing: Billing;

function stubPurchaseResult(
  status: StorePurchaseResult['status'],
  transactions: StoreTransaction[] = [],
): void {
  nativeModule.purchaseProduct.mockResolvedValue({ status, transactions });
}

function stubCurrentTransactions(...transactions: StoreTransaction[]): void {
  nativeModule.getCurrentTransactions.mockResolvedValue(transactions);
}

function silenceErrorLog(): void {
  jest.spyOn(console, 'error').mockImplementation(() => {});
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  nativeModule = createNativeModuleStub();
  billing = createNativeBilling(nativeModule, 'ios');
});

afterEach(() => jest.restoreAllMocks());

describe('getPlans', () => {
  it('requests both products', async () => {
    await billing.getPlans();

    expect(nativeModule.getProducts).toHaveBeenCalledWith([
      'hurdle_premium_monthly',
      'hurdle_premium_annual',
    ]);
  });

  it('returns the localized prices, monthly first', async () => {
    nativeModule.getProducts.mockResolvedValue([
      { id: 'hurdle_premium_annual', displayPrice: '79,99 €', price: 79.99 },
      { id: 'hurdle_premium_monthly', displayPrice: '12,99 €', price: 12.99 },
    ]);

    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: '12,99 €', price: 12.99 },
      { id: 'annual', displayPrice: '79,99 €', price: 79.99 },
    ]);
  });

  it('returns no plans when the store has no products', async () => {
    expect(await billing.getPlans()).toEqual([]);
  });
});

describe('purchase', () => {
  it('requests the product of the plan', async () => {
    await billing.purchase('annual');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('hurdle_premium_annual');
  });

  it('grants the entitlement of a purchased transaction', async () => {
    stubPurchaseResult('completed', [buildTransaction()]);

    expect(await billing.purchase('monthly')).toEqual(PURCHASED_OUTCOME);
  });

  it('finishes a purchased transaction', async () => {
    stubPurchaseResult('completed', [buildTransaction({ id: 'transaction-7' })]);

    await billing.purchase('monthly');

    expect(nativeModule.finishTransaction.mock.calls).toEqual([['transaction-7']]);
  });

  it('grants the entitlement when finishing fails', async () => {
    silenceErrorLog();
    stubPurchaseResult('completed', [buildTransaction()]);
    nativeModule.finishTransaction.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchase('monthly')).toEqual(PURCHASED_OUTCOME);
  });

  it.each(['pending', 'cancelled'] as const)('reports a %s purchase', async (status) => {
    stubPurchaseResult(status);

    expect(await billing.purchase('monthly')).toEqual({ status });
  });

  it('reports a completed flow with a pending transaction as pending', async () => {
    stubPurchaseResult('completed', [buildTransaction({ state: 'pending' })]);

    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
  });

  it('rejects an unverified transaction', async () => {
    stubPurchaseResult('completed', [buildTransaction({ state: 'unverified' })]);

    await expect(billing.purchase('monthly')).rejects.toThrow('no valid transaction');
  });

  it('rejects when the store fails', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(STORE_ERROR);

    await expect(billing.purchase('monthly')).rejects.toBe(STORE_ERROR);
  });

  it('queries again when the product is already owned', async () => {
    stubPurchaseResult('alreadyOwned');
    nativeModule.getCurrentTransactions
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([buildTransaction()]);

    expect(await billing.purchase('monthly')).toEqual(PURCHASED_OUTCOME);
  });

  it('rejects when an already owned product has no current transaction', async () => {
    stubPurchaseResult('alreadyOwned');

    await expect(billing.purchase('monthly')).rejects.toThrow('status alreadyOwned');
  });

  it('returns the existing entitlement of a subscriber', async () => {
    stubCurrentTransactions(buildTransaction());

    expect(await billing.purchase('annual')).toEqual(PURCHASED_OUTCOME);
  });

  it.each(['purchased', 'pending'] as const)(
    'starts no second purchase while the other plan is %s',
    async (state) => {
      stubCurrentTransactions(buildTransaction({ productId: 'hurdle_premium_monthly', state }));

      await billing.purchase('annual');

      expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
    },
  );
});

describe('getEntitlement', () => {
  it('returns the expiry date of the store', async () => {
    stubCurrentTransactions(buildTransaction());

    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
  });

  it('returns null without a transaction', async () => {
    expect(await billing.getEntitlement()).toBeNull();
  });

  it.each(['pending', 'revoked', 'unverified'] as const)(
    'returns null for state %s',
    async (state) => {
      stubCurrentTransactions(buildTransaction({ state }));

      expect(await billing.getEntitlement()).toBeNull();
    },
  );

  it('returns null for an unknown product', async () => {
    stubCurrentTransactions(buildTransaction({ productId: 'unknown_product' }));

    expect(await billing.getEntitlement()).toBeNull();
  });

  it('uses the latest expiry of several transactions', async () => {
    const latestExpiry = Date.parse('2028-01-01T12:00:00Z');
    stubCurrentTransactions(buildTransaction(), buildTransaction({ expiresAt: latestExpiry }));

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: latestExpiry });
  });

  it('extends the expiry to the end of the billing grace period', async () => {
    const expiresAt = Date.parse('2027-01-04T12:00:00Z');
    const gracePeriodExpiresAt = Date.parse('2027-01-20T12:00:00Z');
    stubCurrentTransactions(buildTransaction({ expiresAt, gracePeriodExpiresAt }));

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: gracePeriodExpiresAt });
  });

  it('keeps a current transaction whose expiry date has passed', async () => {
    const expiresAt = Date.parse('2027-01-04T12:00:00Z');
    stubCurrentTransactions(buildTransaction({ expiresAt }));

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt });
  });

  it('estimates a missing expiry as 7 days after the check', async () => {
    stubCurrentTransactions(buildTransaction({ expiresAt: null }));

    expect(await billing.getEntitlement()).toEqual({
      expiresAt: Date.parse('2027-01-17T12:00:00Z'),
      isExpiryEstimated: true,
    });
  });

  it('rejects when the store fails', async () => {
    nativeModule.getCurrentTransactions.mockRejectedValue(STORE_ERROR);

    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  it('does not prompt for store credentials', async () => {
    await billing.getEntitlement();

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('unfinished transactions at an entitlement check', () => {
  it.each(['purchased', 'revoked'] as const)('finishes one with state %s', async (state) => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([buildTransaction({ state })]);

    await billing.getEntitlement();

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('transaction-1');
  });

  it.each<Partial<StoreTransaction>>([
    { state: 'pending' },
    { state: 'unverified' },
    { productId: 'unknown_product' },
  ])('does not finish one with %j', async (overrides) => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([buildTransaction(overrides)]);

    await billing.getEntitlement();

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('finishes the next one after a failure', async () => {
    silenceErrorLog();
    nativeModule.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction({ id: 'transaction-1' }),
      buildTransaction({ id: 'transaction-2' }),
    ]);
    nativeModule.finishTransaction.mockRejectedValueOnce(STORE_ERROR);

    await billing.getEntitlement();

    expect(nativeModule.finishTransaction).toHaveBeenLastCalledWith('transaction-2');
  });

  it('retries a failure at the next check', async () => {
    silenceErrorLog();
    nativeModule.getUnfinishedTransactions.mockResolvedValue([buildTransaction()]);
    nativeModule.finishTransaction.mockRejectedValueOnce(STORE_ERROR);

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(nativeModule.finishTransaction).toHaveBeenCalledTimes(2);
  });

  it.each(['getUnfinishedTransactions', 'finishTransaction'] as const)(
    'keeps the entitlement when %s fails',
    async (methodName) => {
      silenceErrorLog();
      stubCurrentTransactions(buildTransaction());
      nativeModule.getUnfinishedTransactions.mockResolvedValue([buildTransaction()]);
      nativeModule[methodName].mockRejectedValue(STORE_ERROR);

      expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
    },
  );
});

describe('restore', () => {
  it('returns the entitlement that the sync delivers', async () => {
    nativeModule.syncTransactions.mockImplementation(async () =>
      stubCurrentTransactions(buildTransaction()),
    );

    expect(await billing.restore()).toEqual(ENTITLEMENT);
  });

  it('returns the entitlement on Android, which has no sync', async () => {
    stubCurrentTransactions(buildTransaction());
    const { syncTransactions, ...androidModule } = nativeModule;

    expect(await createNativeBilling(androidModule, 'android').restore()).toEqual(ENTITLEMENT);
  });

  it('returns null when there is nothing to restore', async () => {
    expect(await billing.restore()).toBeNull();
  });

  it('rejects when the sync fails', async () => {
    nativeModule.syncTransactions.mockRejectedValue(STORE_ERROR);

    await expect(billing.restore()).rejects.toBe(STORE_ERROR);
  });
});

describe('subscribe', () => {
  it('reports a native change event', () => {
    const onEntitlementChange = jest.fn();
    billing.subscribe(onEntitlementChange);
    const [, emitChange] = nativeModule.addListener.mock.calls[0]!;

    emitChange();

    expect(onEntitlementChange).toHaveBeenCalledTimes(1);
  });

  it('removes the native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    nativeModule.addListener.mockReturnValue(subscription);
    const unsubscribe = billing.subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('managementUrl', () => {
  it('is the App Store subscription list on iOS', () => {
    expect(billing.managementUrl).toBe('https://apps.apple.com/account/subscriptions');
  });

  it('is the Play subscription list on Android before a check', () => {
    expect(createNativeBilling(nativeModule, 'android').managementUrl).toBe(
      'https://play.google.com/store/account/subscriptions',
    );
  });

  it('is the page of the subscribed product on Android after a check', async () => {
    stubCurrentTransactions(buildTransaction({ productId: 'hurdle_premium_annual' }));
    const androidBilling = createNativeBilling(nativeModule, 'android');

    await androidBilling.getEntitlement();

    expect(androidBilling.managementUrl).toBe(
      'https://play.google.com/store/account/subscriptions?sku=hurdle_premium_annual&package=com.hurdleprep.app',
    );
  });
});
