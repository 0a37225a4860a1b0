import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { type Billing } from './Billing';
import { createNativeBilling } from './createNativeBilling';
import { getManagementUrl } from './getManagementUrl';
import { type StoreBillingModule } from './StoreBillingModule';

const MODULE_NAME = 'StoreBilling';

/** Returns the device's store. In a build without the native module, every request rejects. */
export function createStoreBilling(): Billing {
  const nativeModule = requireOptionalNativeModule<StoreBillingModule>(MODULE_NAME);
  if (nativeModule) return createNativeBilling(nativeModule, Platform.OS);

  return {
    getPlans: rejectRequest,
    purchasePlan: rejectRequest,
    restorePurchases: rejectRequest,
    getEntitlement: rejectRequest,
    subscribe: () => () => {},
    managementUrl: getManagementUrl(Platform.OS),
  };
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error(`Native module ${MODULE_NAME} is unavailable in this build`));
}
