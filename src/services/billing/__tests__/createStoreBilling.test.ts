import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling } from '../createStoreBilling';
import { buildTransaction, createNativeModuleStub, EXPIRES_AT } from './storeBillingStub';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

it('reads the entitlement from the native module named StoreBilling', async () => {
  const nativeModule = createNativeModuleStub();
  nativeModule.getCurrentTransactions.mockResolvedValue([buildTransaction()]);
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((name) => (name === 'StoreBilling' ? nativeModule : null));

  expect(await createStoreBilling().getEntitlement()).toMatchObject({ expiresAt: EXPIRES_AT });
});

describe('without the native module', () => {
  beforeEach(() => {
    jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
  });

  it.each(['getPlans', 'restorePurchases', 'getEntitlement'] as const)(
    'rejects %s',
    async (methodName) => {
      await expect(createStoreBilling()[methodName]()).rejects.toThrow(
        'StoreBilling is unavailable',
      );
    },
  );

  it('rejects purchase', async () => {
    await expect(createStoreBilling().purchasePlan('annual')).rejects.toThrow(
      'StoreBilling is unavailable',
    );
  });

  it('subscribes and unsubscribes without an error', () => {
    const unsubscribe = createStoreBilling().subscribe(jest.fn());

    expect(unsubscribe).not.toThrow();
  });

  it('has a management URL', () => {
    expect(createStoreBilling().managementUrl).toBe('https://apps.apple.com/account/subscriptions');
  });
});
