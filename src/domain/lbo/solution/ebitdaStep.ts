import { type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { calculateGrowthFactor } from '@/domain/lbo/model/compounding';
import { formatMoney, formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';
import { buildYearTable } from './solutionTable';

export function buildEbitdaStep(assumptions: LboAssumptions, result: LboResult): SolutionStep {
  const { entryMargin, exitMargin, holdYears } = assumptions;

  return {
    id: 'ebitda',
    title: 'Project EBITDA',
    text: joinSentences([
      entryMargin === exitMargin
        ? `Grow revenue and take ${formatPercent(entryMargin)} of it each year.`
        : `Grow revenue and move the margin in equal steps from ${formatPercent(entryMargin)} to ${formatPercent(exitMargin)}.`,
      `EBITDA goes from ${formatMoney(result.sourcesAndUses.entryEbitda)} to **${formatMoney(result.exit.exitEbitda)} in year ${holdYears}**.`,
    ]),
    table: buildYearTable(result.years, [
      { label: 'Revenue', getValue: (year) => year.revenue },
      { label: 'Margin', getValue: (year) => year.margin, formatValue: formatPercent },
      { label: 'EBITDA', getValue: (year) => year.ebitda, isTotal: true },
    ]),
    shortcut: describeShortcut(assumptions),
  };
}

function describeShortcut(assumptions: LboAssumptions): string {
  const { entryMargin, exitMargin, revenueGrowth, holdYears } = assumptions;
  if (entryMargin !== exitMargin) {
    return `The margin alone takes EBITDA to ${formatMultiple(exitMargin / entryMargin, 2)} its starting level. Scale that by the growth in revenue to check your last year.`;
  }
  if ('amount' in revenueGrowth) {
    return `The margin is flat, so EBITDA adds ${formatPercent(entryMargin)} of ${formatMoney(revenueGrowth.amount)}, or ${formatMoney(entryMargin * revenueGrowth.amount)}, every year.`;
  }
  const growthFactor = calculateGrowthFactor(revenueGrowth.rate, holdYears);
  return `The margin is flat, so grow EBITDA itself at ${formatPercent(revenueGrowth.rate)}. Over ${formatCount(holdYears, 'year')} that compounds to ${formatMultiple(growthFactor, 2)}.`;
}
