import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';

import { calculateSourcesAndUses } from './sourcesAndUses';

/** Returns the debt at closing as a multiple of entry EBITDA. */
export function calculateLeverage(assumptions: LboAssumptions): number {
  const { debt, entryEbitda } = calculateSourcesAndUses(assumptions);
  return debt / entryEbitda;
}

/** Returns a copy of `assumptions` with its tranches scaled pro rata to total `leverage`. */
export function applyLeverage(assumptions: LboAssumptions, leverage: number): LboAssumptions {
  const scale = leverage / calculateLeverage(assumptions);
  const tranches = assumptions.tranches.map((tranche) => ({
    ...tranche,
    amount: tranche.amount * scale,
  }));
  return { ...assumptions, tranches };
}

/** Returns the leverage of `assumptions` together with `otherLeverages`, in ascending order. */
export function listLeverageCases(
  assumptions: LboAssumptions,
  otherLeverages: readonly number[],
): number[] {
  return [calculateLeverage(assumptions), ...otherLeverages].sort((left, right) => left - right);
}
