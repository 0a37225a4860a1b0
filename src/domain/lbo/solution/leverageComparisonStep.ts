import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { applyLeverage, listLeverageCases } from '@/domain/lbo/model/leverage';
import { formatIrr, formatMoic, formatMoney, formatMultiple } from '@/domain/numbers/formatNumber';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';
import { buildRows, type SolutionTable } from './solutionTable';

export function buildLeverageComparisonStep(
  assumptions: LboAssumptions,
  otherLeverages: readonly number[],
): SolutionStep {
  const leverages = listLeverageCases(assumptions, otherLeverages);
  const minLeverage = Math.min(...leverages);
  const maxLeverage = Math.max(...leverages);
  const minCase = calculateLbo(applyLeverage(assumptions, minLeverage));
  const maxCase = calculateLbo(applyLeverage(assumptions, maxLeverage));
  const exitCostPerTurn =
    (minCase.exit.exitEquity - maxCase.exit.exitEquity) / (maxLeverage - minLeverage);

  return {
    id: 'leverageComparison',
    title: 'Compare the debt cases',
    text: joinSentences([
      `The company sells for ${formatMoney(maxCase.exit.enterpriseValue)} in every case.`,
      `Going from ${formatMultiple(minLeverage)} to ${formatMultiple(maxLeverage)} of debt cuts the equity from ${formatMoney(minCase.sourcesAndUses.entryEquity)} to ${formatMoney(maxCase.sourcesAndUses.entryEquity)}.`,
      `That moves the **IRR from ${formatIrr(minCase.irr)} to ${formatIrr(maxCase.irr)}**.`,
    ]),
    table: buildComparisonTable(assumptions, leverages),
    shortcut: `Work one case and adjust it. Each extra turn of debt saves ${formatMoney(maxCase.sourcesAndUses.entryEbitda)} of equity today and costs ${formatMoney(exitCostPerTurn)} at exit: the principal plus its after-tax interest.`,
  };
}

function buildComparisonTable(
  assumptions: LboAssumptions,
  leverages: readonly number[],
): SolutionTable {
  const results = leverages.map((leverage) => calculateLbo(applyLeverage(assumptions, leverage)));
  return {
    header: { label: 'Case ($M)', cells: leverages.map((leverage) => formatMultiple(leverage)) },
    rows: buildRows(results, [
      { label: 'Debt', getValue: (result) => result.sourcesAndUses.debt },
      { label: 'Equity in', getValue: (result) => result.sourcesAndUses.entryEquity },
      { label: 'Total FCF', getValue: (result) => result.cumulativeFreeCashFlow },
      { label: 'Exit equity', getValue: (result) => result.exit.exitEquity },
      { label: 'MOIC', getValue: (result) => result.moic, formatValue: formatMoic, isTotal: true },
      { label: 'IRR', getValue: (result) => result.irr, formatValue: formatIrr, isTotal: true },
    ]),
  };
}
