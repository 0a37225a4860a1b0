import { type Billing } from '../Billing';
import { createNativeBilling } from '../createNativeBilling';
import { type StorePurchaseResult, type StoreTransaction } from '../StoreBillingModule';
import {
  buildTransaction,
  createNativeModuleStub,
  ENTITLEMENT,
  NOW,
  silenceErrorLog,
  STORE_ERROR,
} from './storeBillingStub';

const PURCHASED_OUTCOME = { status: 'purchased', entitlement: ENTITLEMENT };

let nativeModule: ReturnType<typeof createNativeModuleStub>;
let billing: Billing;

function stubPurchaseResult(
  status: StorePurchaseResult['status'],
  transactions: StoreTransaction[] = [],
): void {
  nativeModule.purchaseProduct.mockResolvedValue({ status, transactions });
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  nativeModule = createNativeModuleStub();
  billing = createNativeBilling(nativeModule, 'ios');
});

afterEach(() => jest.restoreAllMocks());

describe('purchasePlan', () => {
  it('requests the product of the plan', async () => {
    await billing.purchasePlan('annual');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('hurdle_premium_annual');
  });

  it('grants the entitlement of a purchased transaction', async () => {
    stubPurchaseResult('completed', [buildTransaction()]);

    expect(await billing.purchasePlan('monthly')).toEqual(PURCHASED_OUTCOME);
  });

  it('finishes a purchased transaction', async () => {
    stubPurchaseResult('completed', [buildTransaction({ id: 'transaction-7' })]);

    await billing.purchasePlan('monthly');

    expect(nativeModule.finishTransaction.mock.calls).toEqual([['transaction-7']]);
  });

  it('grants the entitlement when finishing fails', async () => {
    silenceErrorLog();
    stubPurchaseResult('completed', [buildTransaction()]);
    nativeModule.finishTransaction.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchasePlan('monthly')).toEqual(PURCHASED_OUTCOME);
  });

  it.each(['pending', 'cancelled'] as const)('reports a %s purchase', async (status) => {
    stubPurchaseResult(status);

    expect(await billing.purchasePlan('monthly')).toEqual({ status });
  });

  it('reports a completed flow with a pending transaction as pending', async () => {
    stubPurchaseResult('completed', [buildTransaction({ state: 'pending' })]);

    expect(await billing.purchasePlan('monthly')).toEqual({ status: 'pending' });
  });

  it('rejects an unverified transaction', async () => {
    stubPurchaseResult('completed', [buildTransaction({ state: 'unverified' })]);

    await expect(billing.purchasePlan('monthly')).rejects.toThrow('no valid transaction');
  });

  it('rejects when the store fails', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(STORE_ERROR);

    await expect(billing.purchasePlan('monthly')).rejects.toBe(STORE_ERROR);
  });

  it('queries again when the product is already owned', async () => {
    stubPurchaseResult('alreadyOwned');
    nativeModule.getCurrentTransactions
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([buildTransaction()]);

    expect(await billing.purchasePlan('monthly')).toEqual(PURCHASED_OUTCOME);
  });

  it('rejects when an already owned product has no current transaction', async () => {
    stubPurchaseResult('alreadyOwned');

    await expect(billing.purchasePlan('monthly')).rejects.toThrow('status alreadyOwned');
  });

  it('returns the existing entitlement of a subscriber', async () => {
    nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction()]);

    expect(await billing.purchasePlan('annual')).toEqual(PURCHASED_OUTCOME);
  });

  it.each(['purchased', 'pending'] as const)(
    'starts no second purchase while the other plan is %s',
    async (state) => {
      nativeModule.getCurrentTransactions.mockResolvedValue([
        buildTransaction({ productId: 'hurdle_premium_monthly', state }),
      ]);

      await billing.purchasePlan('annual');

      expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
    },
  );
});
