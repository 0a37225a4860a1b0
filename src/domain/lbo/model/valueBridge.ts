import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';

import { type Exit } from './exit';
import { type SourcesAndUses } from './sourcesAndUses';

/** Signed parts that sum to the gain: exit equity plus dividends, less entry equity. */
export interface ValueBridge {
  /** The change in EBITDA, valued at the entry multiple. */
  ebitdaGrowth: number;
  /** The change in the multiple, applied to exit EBITDA. */
  multipleChange: number;
  netDebtReduction: number;
  dividends: number;
  /** Zero or negative. */
  fees: number;
}

export function calculateValueBridge(
  { entryMultiple, exitMultiple, dividendRecap }: LboAssumptions,
  sourcesAndUses: SourcesAndUses,
  exit: Exit,
): ValueBridge {
  return {
    ebitdaGrowth: (exit.exitEbitda - sourcesAndUses.entryEbitda) * entryMultiple,
    multipleChange: (exitMultiple - entryMultiple) * exit.exitEbitda,
    netDebtReduction: sourcesAndUses.debt - exit.netDebt,
    dividends: dividendRecap?.amount ?? 0,
    fees: sourcesAndUses.enterpriseValue - sourcesAndUses.totalUses,
  };
}
