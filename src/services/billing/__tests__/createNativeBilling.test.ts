import { type Billing } from '../Billing';
import { createNativeBilling } from '../createNativeBilling';
import {
  buildTransaction,
  createNativeModuleStub,
  ENTITLEMENT,
  NOW,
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

describe('restorePurchases', () => {
  it('returns the entitlement that the sync delivers', async () => {
    nativeModule.syncTransactions.mockImplementation(async () => {
      nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction()]);
    });

    expect(await billing.restorePurchases()).toEqual(ENTITLEMENT);
  });

  it('returns the entitlement on Android, which has no sync', async () => {
    nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction()]);
    const { syncTransactions, ...androidModule } = nativeModule;

    expect(await createNativeBilling(androidModule, 'android').restorePurchases()).toEqual(
      ENTITLEMENT,
    );
  });

  it('returns null when there is nothing to restore', async () => {
    expect(await billing.restorePurchases()).toBeNull();
  });

  it('rejects when the sync fails', async () => {
    nativeModule.syncTransactions.mockRejectedValue(STORE_ERROR);

    await expect(billing.restorePurchases()).rejects.toBe(STORE_ERROR);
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
    nativeModule.getCurrentTransactions.mockResolvedValue([
      buildTransaction({ productId: 'hurdle_premium_annual' }),
    ]);
    const androidBilling = createNativeBilling(nativeModule, 'android');

    await androidBilling.getEntitlement();

    expect(androidBilling.managementUrl).toBe(
      'https://play.google.com/store/account/subscriptions?sku=hurdle_premium_annual&package=com.hurdleprep.app',
    );
  });
});
