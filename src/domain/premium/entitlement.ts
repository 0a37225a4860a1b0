import { millisecondsInDay } from 'date-fns/constants';

import { type DeviceSettings } from '@/domain/settings/deviceSettings';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export interface Entitlement {
  /** Epoch milliseconds. It can be in the past while the store retries a failed renewal. */
  expiresAt: number;
  /** True when the store reports no expiry date, so `expiresAt` must not be displayed. */
  isExpiryEstimated: boolean;
}

/** Returns the cached entitlement while `now` is before its expiry plus the offline grace period. */
export function getCachedEntitlement(settings: DeviceSettings, now: number): Entitlement | null {
  const { premium, premiumExpiresAt: expiresAt, isPremiumExpiryEstimated } = settings;
  if (!premium || expiresAt === null || now >= expiresAt + GRACE_PERIOD_MS) return null;
  return { expiresAt, isExpiryEstimated: isPremiumExpiryEstimated };
}
