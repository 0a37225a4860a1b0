import { sumBy } from '@/domain/collections/collections';
import { type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { isPikTranche } from '@/domain/lbo/tranches';
import { formatMoney, formatPercent } from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';
import { buildYearTable } from './solutionTable';

export function buildFreeCashFlowStep(
  assumptions: LboAssumptions,
  result: LboResult,
): SolutionStep {
  const { taxRate, tranches, cashPolicy, dividendRecap, holdYears } = assumptions;

  return {
    id: 'freeCashFlow',
    title: 'Project free cash flow',
    text: joinSentences([
      `Take D&A and interest off EBITDA and tax the rest at ${formatPercent(taxRate)}.`,
      'Add D&A back, then subtract capex and any increase in working capital (NWC).',
      tranches.some(isPikTranche) &&
        'PIK interest lowers tax but uses no cash, so add it back too.',
      cashPolicy === 'sweep' && 'Each year’s repayment lowers the next year’s cash interest.',
      dividendRecap && `The recap loan costs interest only after year ${dividendRecap.year}.`,
      `Free cash flow (FCF) totals **${formatMoney(result.cumulativeFreeCashFlow)}** over ${formatCount(holdYears, 'year')}.`,
    ]),
    table: buildYearTable(result.years, [
      { label: 'EBITDA', getValue: (year) => year.ebitda },
      { label: '− D&A', getValue: (year) => year.depreciation },
      { label: '− Interest', getValue: (year) => year.cashInterest },
      { label: '− PIK', getValue: (year) => year.pikInterest },
      { label: 'Pre-tax', getValue: (year) => year.preTaxIncome, isTotal: true },
      { label: '− Tax', getValue: (year) => year.tax },
      { label: 'Net income', getValue: (year) => year.netIncome, isTotal: true },
      { label: '+ D&A', getValue: (year) => year.depreciation },
      { label: '+ PIK', getValue: (year) => year.pikInterest },
      { label: '− Capex', getValue: (year) => year.capex },
      { label: '− NWC', getValue: (year) => year.workingCapitalIncrease },
      { label: 'FCF', getValue: (year) => year.freeCashFlow, isTotal: true },
    ]),
    shortcut: describeShortcut(assumptions, result),
  };
}

function describeShortcut(assumptions: LboAssumptions, result: LboResult): string {
  const { dividendRecap, taxRate, holdYears } = assumptions;
  if (dividendRecap) {
    const afterTaxInterest = dividendRecap.amount * dividendRecap.cashInterestRate * (1 - taxRate);
    return `Project cash flow as if there were no recap, then take ${formatMoney(afterTaxInterest)} of after-tax interest off each year after year ${dividendRecap.year}.`;
  }

  const endpoints = result.years.filter(({ year }) => year === 1 || year === holdYears);
  const average = sumBy(endpoints, (year) => year.freeCashFlow) / endpoints.length;
  const estimate = formatMoney(average * holdYears);
  const total = formatMoney(result.cumulativeFreeCashFlow);
  return joinSentences([
    `Average the first and last years and multiply by ${holdYears}.`,
    estimate === total
      ? `That gives the same ${total} without the years in between.`
      : `That gives ${estimate}, a quick check on the full ${total}.`,
  ]);
}
