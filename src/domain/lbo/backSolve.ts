import { calculateGrowthFactor } from '@/domain/lbo/model/compounding';
import { calculateNpv } from '@/domain/lbo/model/returns';

import { calculateLbo } from './calculateLbo';
import { type LboAssumptions } from './lboAssumptions';

interface Valuation {
  equity: number;
  enterpriseValue: number;
  multiple: number;
}

/**
 * Returns the entry valuation that earns exactly `targetIrr`. Debt and fees are fixed amounts,
 * so the price and the equity both move by the deal's NPV at that rate.
 */
export function solveEntryValuation(assumptions: LboAssumptions, targetIrr: number): Valuation {
  const { sourcesAndUses, equityCashFlows } = calculateLbo(assumptions);
  const npv = calculateNpv(equityCashFlows, targetIrr);
  const enterpriseValue = sourcesAndUses.enterpriseValue + npv;

  return {
    equity: sourcesAndUses.entryEquity + npv,
    enterpriseValue,
    multiple: enterpriseValue / sourcesAndUses.entryEbitda,
  };
}

/** Returns the exit valuation that earns exactly `targetIrr`. */
export function solveExitValuation(assumptions: LboAssumptions, targetIrr: number): Valuation {
  const { sourcesAndUses, years, exit } = calculateLbo(assumptions);
  const cashFlowsBeforeExit = [-sourcesAndUses.entryEquity, ...years.map((year) => year.dividend)];
  const unrecoveredEquity = -calculateNpv(cashFlowsBeforeExit, targetIrr);
  const equity = unrecoveredEquity * calculateGrowthFactor(targetIrr, assumptions.holdYears);
  const enterpriseValue = equity + exit.netDebt;

  return { equity, enterpriseValue, multiple: enterpriseValue / exit.exitEbitda };
}
