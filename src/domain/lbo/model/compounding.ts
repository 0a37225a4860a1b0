/** Returns what 1 grows to at `rate` over `yearCount` years. */
export function calculateGrowthFactor(rate: number, yearCount: number): number {
  return (1 + rate) ** yearCount;
}
