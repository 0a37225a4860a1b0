import { solveEntryValuation, solveExitValuation } from '@/domain/lbo/backSolve';
import { type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { calculateGrowthFactor } from '@/domain/lbo/model/compounding';
import {
  formatChange,
  formatMoic,
  formatMoney,
  formatMultiple,
  formatPercent,
} from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';

export function buildSolvePriceStep(
  assumptions: LboAssumptions,
  { sourcesAndUses, exit }: LboResult,
  targetIrr: number,
): SolutionStep {
  const { equity, enterpriseValue, multiple } = solveEntryValuation(assumptions, targetIrr);
  const { debt, fees, entryEquity } = sourcesAndUses;

  return {
    id: 'backSolve',
    title: 'Back-solve the price',
    text: joinSentences([
      describeTargetMoic(assumptions, targetIrr),
      `Exit equity stays ${formatMoney(exit.exitEquity)} at any price, so you can invest at most ${formatMoney(equity)}.`,
      fees > 0 && `Fees take ${formatMoney(fees)} of that.`,
      `Add ${formatMoney(debt)} of debt for a **highest price of ${formatMoney(enterpriseValue)}**, or ${formatMultiple(multiple)} EBITDA.`,
    ]),
    shortcut: `The debt is fixed, so the price moves dollar for dollar with your check: ${formatChange(equity - entryEquity, formatMoney)} against the asking price.`,
  };
}

export function buildSolveExitMultipleStep(
  assumptions: LboAssumptions,
  { sourcesAndUses, exit }: LboResult,
  targetIrr: number,
): SolutionStep {
  const { equity, enterpriseValue, multiple } = solveExitValuation(assumptions, targetIrr);

  return {
    id: 'backSolve',
    title: 'Back-solve the exit',
    text: joinSentences([
      describeTargetMoic(assumptions, targetIrr),
      `On ${formatMoney(sourcesAndUses.entryEquity)} invested, you need ${formatMoney(equity)} of exit equity.`,
      `Add ${formatMoney(exit.netDebt)} of net debt for a sale at ${formatMoney(enterpriseValue)}.`,
      `On ${formatMoney(exit.exitEbitda)} of EBITDA that is a **required exit multiple of ${formatMultiple(multiple)}**.`,
    ]),
    shortcut: `Work from the gap: ${formatMoney(equity - exit.exitEquity)} of missing equity ÷ ${formatMoney(exit.exitEbitda)} of EBITDA is ${formatMultiple(multiple - assumptions.exitMultiple)} on top of the base multiple.`,
  };
}

function describeTargetMoic({ holdYears }: LboAssumptions, targetIrr: number): string {
  const targetMoic = calculateGrowthFactor(targetIrr, holdYears);
  return `An IRR of ${formatPercent(targetIrr)} over ${formatCount(holdYears, 'year')} is ${formatMoic(targetMoic)}.`;
}
