export type PlanId = 'monthly' | 'annual';

export interface Plan {
  id: PlanId;
  /** The price for one period, localized by the store. */
  displayPrice: string;
  /** The same price in units of the store's currency. */
  price: number;
}

/** Formats the billed amount with its period: `$99.99 a year`. */
export function formatPlanPrice({ id, displayPrice }: Plan): string {
  return `${displayPrice} a ${id === 'annual' ? 'year' : 'month'}`;
}

/** Returns the whole percentage that the annual plan saves on twelve months, or null if none. */
export function getAnnualSavingPercent(plans: readonly Plan[]): number | null {
  const monthlyPlan = plans.find((plan) => plan.id === 'monthly');
  const annualPlan = plans.find((plan) => plan.id === 'annual');
  if (!monthlyPlan || !annualPlan) return null;
  // Rounding down never overstates the saving. toFixed removes floating-point error first.
  const percent = Math.floor(
    Number(((1 - annualPlan.price / (monthlyPlan.price * 12)) * 100).toFixed(6)),
  );
  return percent > 0 ? percent : null;
}
