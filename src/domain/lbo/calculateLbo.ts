import { sumBy } from '@/domain/collections/collections';
import { buildDebtSchedule, type LboYear } from '@/domain/lbo/model/debtSchedule';
import { calculateExit, type Exit } from '@/domain/lbo/model/exit';
import { projectOperations } from '@/domain/lbo/model/operatingProjection';
import { calculateReturns, type Returns } from '@/domain/lbo/model/returns';
import { calculateSourcesAndUses, type SourcesAndUses } from '@/domain/lbo/model/sourcesAndUses';
import { calculateValueBridge, type ValueBridge } from '@/domain/lbo/model/valueBridge';

import { type LboAssumptions } from './lboAssumptions';

export interface LboResult extends Returns {
  sourcesAndUses: SourcesAndUses;
  /** Years 1 to `holdYears`. */
  years: LboYear[];
  cumulativeFreeCashFlow: number;
  exit: Exit;
  valueBridge: ValueBridge;
}

/**
 * Models a buyout under the conventions in docs/lbo-model.md. Nothing is rounded.
 * Throws a RangeError when the debt leaves no equity to invest.
 */
export function calculateLbo(assumptions: LboAssumptions): LboResult {
  const sourcesAndUses = calculateSourcesAndUses(assumptions);
  const operatingYears = projectOperations(assumptions);
  const years = buildDebtSchedule(assumptions, operatingYears);
  const cumulativeFreeCashFlow = sumBy(years, (year) => year.freeCashFlow);
  const exit = calculateExit(years, assumptions.exitMultiple);
  const returns = calculateReturns(sourcesAndUses.entryEquity, years, exit.exitEquity);
  const valueBridge = calculateValueBridge(assumptions, sourcesAndUses, exit);

  return { sourcesAndUses, years, cumulativeFreeCashFlow, exit, valueBridge, ...returns };
}
