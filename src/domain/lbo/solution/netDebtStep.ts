import { sumBy } from '@/domain/collections/collections';
import { type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { calculateGrowthFactor } from '@/domain/lbo/model/compounding';
import { type LboYear } from '@/domain/lbo/model/debtSchedule';
import { countTranches, getTrancheName, isPikTranche } from '@/domain/lbo/tranches';
import { formatMoney, formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';
import { buildYearTable, type RowDefinition } from './solutionTable';

export function buildNetDebtStep(assumptions: LboAssumptions, result: LboResult): SolutionStep {
  const { cashPolicy, dividendRecap } = assumptions;
  const { sourcesAndUses, years, exit } = result;
  const totalRepayment = sumBy(years, (year) => year.debtRepayment);
  const totalPikInterest = sumBy(years, (year) => year.pikInterest);

  return {
    id: 'netDebt',
    title: 'Track debt and cash',
    text: joinSentences([
      `You start with ${formatMoney(sourcesAndUses.debt)} of debt.`,
      cashPolicy === 'sweep'
        ? `The sweep repays ${formatMoney(totalRepayment)}.`
        : `None is repaid, and cash builds to ${formatMoney(exit.cash)}.`,
      totalPikInterest > 0 && `PIK interest adds ${formatMoney(totalPikInterest)}.`,
      dividendRecap &&
        `The recap adds ${formatMoney(dividendRecap.amount)} of debt and no cash, because it is all paid out.`,
      `That leaves **${formatMoney(exit.netDebt)} of net debt** at exit.`,
      'Balances are at each year end.',
    ]),
    table: buildYearTable(years, [
      ...defineTrancheRows(assumptions),
      { label: '− Cash', getValue: (year) => year.endingCash },
      { label: 'Net debt', getValue: (year) => year.endingDebt - year.endingCash, isTotal: true },
    ]),
    shortcut: describeShortcut(assumptions),
  };
}

function defineTrancheRows(assumptions: LboAssumptions): RowDefinition<LboYear>[] {
  return Array.from({ length: countTranches(assumptions) }, (_, index) => ({
    label: getTrancheName(assumptions.tranches, index),
    getValue: (year) => year.tranches[index]?.endingBalance ?? 0,
  }));
}

function describeShortcut({ tranches, holdYears }: LboAssumptions): string {
  const pikTranche = tranches.find(isPikTranche);
  if (!pikTranche) {
    return 'Net debt at exit is all you borrowed less total free cash flow, whether that cash repaid debt or sat in the bank.';
  }
  const { pikInterestRate } = pikTranche;
  const growthFactor = calculateGrowthFactor(pikInterestRate, holdYears);
  return `Left unpaid for ${formatCount(holdYears, 'year')}, a note at ${formatPercent(pikInterestRate)} grows to ${formatMultiple(growthFactor, 2)} its size. Add the other debt you borrowed and subtract total free cash flow.`;
}
