import { type PlanId } from '@/domain/premium/plan';

/** The subscription product IDs, identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'hurdle_premium_monthly',
  annual: 'hurdle_premium_annual',
};

export function isPremiumProduct(productId: string): boolean {
  return Object.values(PRODUCT_IDS).includes(productId);
}
