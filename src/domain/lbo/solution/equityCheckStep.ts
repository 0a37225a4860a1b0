import { type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { calculateLeverage } from '@/domain/lbo/model/leverage';
import { getTrancheName } from '@/domain/lbo/tranches';
import { formatMoney, formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';
import { buildAmountTable } from './solutionTable';

export function buildEquityCheckStep(assumptions: LboAssumptions, result: LboResult): SolutionStep {
  const { entryMultiple, tranches, fees, rolloverEquity } = assumptions;
  const { entryEbitda, enterpriseValue, totalUses, debt, entryEquity, sponsorEquity } =
    result.sourcesAndUses;
  const leverage = calculateLeverage(assumptions);

  return {
    id: 'equityCheck',
    title: 'Size the equity check',
    text: joinSentences([
      `${formatMoney(entryEbitda)} of EBITDA × ${formatMultiple(entryMultiple)} = ${formatMoney(enterpriseValue)}.`,
      fees > 0 && `Fees of ${formatMoney(fees)} take that to ${formatMoney(totalUses)}.`,
      `Less ${formatMoney(debt)} of debt leaves **${formatMoney(entryEquity)} of equity**.`,
      rolloverEquity > 0 &&
        `The rollover covers ${formatMoney(rolloverEquity)}, so **your check is ${formatMoney(sponsorEquity)}** for ${formatPercent(sponsorEquity / entryEquity)} of the company.`,
    ]),
    table: buildAmountTable('Sources and uses', [
      { label: 'Purchase price', amount: enterpriseValue },
      { label: 'Fees', amount: fees },
      { label: 'Total uses', amount: totalUses, isTotal: true },
      ...tranches.map(({ amount }, index) => ({ label: getTrancheName(tranches, index), amount })),
      { label: 'Rollover equity', amount: rolloverEquity },
      { label: 'Your equity', amount: sponsorEquity },
      { label: 'Total sources', amount: debt + entryEquity, isTotal: true },
    ]),
    shortcut: joinSentences([
      `Work in turns of EBITDA: ${formatMultiple(entryMultiple)} less ${formatMultiple(leverage)} of debt is ${formatMultiple(entryMultiple - leverage)} of equity.`,
      fees > 0 && 'Then add the fees.',
    ]),
  };
}
