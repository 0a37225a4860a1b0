import { type Billing } from '../Billing';
import { createNativeBilling } from '../createNativeBilling';
import { type StoreTransaction } from '../StoreBillingModule';
import {
  buildTransaction,
  createNativeModuleStub,
  ENTITLEMENT,
  NOW,
  silenceErrorLog,
  STORE_ERROR,
} from './storeBillingStub';

let nativeModule: ReturnType<typeof createNativeModuleStub>;
let billing: Billing;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  nativeModule = createNativeModuleStub();
  billing = createNativeBilling(nativeModule, 'ios');
});

afterEach(() => jest.restoreAllMocks());

describe('getEntitlement', () => {
  it('returns the expiry date of the store', async () => {
    nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction()]);

    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
  });

  it('returns null without a transaction', async () => {
    expect(await billing.getEntitlement()).toBeNull();
  });

  it.each(['pending', 'revoked', 'unverified'] as const)(
    'returns null for state %s',
    async (state) => {
      nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction({ state })]);

      expect(await billing.getEntitlement()).toBeNull();
    },
  );

  it('returns null for an unknown product', async () => {
    nativeModule.getCurrentTransactions.mockResolvedValue([
      buildTransaction({ productId: 'unknown_product' }),
    ]);

    expect(await billing.getEntitlement()).toBeNull();
  });

  it('uses the latest expiry of several transactions', async () => {
    const latestExpiry = Date.parse('2028-01-01T12:00:00Z');
    nativeModule.getCurrentTransactions.mockResolvedValue([
      buildTransaction(),
      buildTransaction({ expiresAt: latestExpiry }),
    ]);

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: latestExpiry });
  });

  it('extends the expiry to the end of the billing grace period', async () => {
    const expiresAt = Date.parse('2027-01-04T12:00:00Z');
    const gracePeriodExpiresAt = Date.parse('2027-01-20T12:00:00Z');
    nativeModule.getCurrentTransactions.mockResolvedValue([
      buildTransaction({ expiresAt, gracePeriodExpiresAt }),
    ]);

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: gracePeriodExpiresAt });
  });

  it('keeps a current transaction whose expiry date has passed', async () => {
    const expiresAt = Date.parse('2027-01-04T12:00:00Z');
    nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction({ expiresAt })]);

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt });
  });

  it('estimates a missing expiry as 7 days after the check', async () => {
    nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction({ expiresAt: null })]);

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
      nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction()]);
      nativeModule.getUnfinishedTransactions.mockResolvedValue([buildTransaction()]);
      nativeModule[methodName].mockRejectedValue(STORE_ERROR);

      expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
    },
  );
});
