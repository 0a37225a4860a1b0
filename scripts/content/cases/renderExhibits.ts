import { describeDriver } from '@/domain/lbo/drivers';
import { type LboAssumptions, type Tranche } from '@/domain/lbo/lboAssumptions';
import { formatMoney, formatMultiple, formatPercent } from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';

import { type CaseFrontMatter } from './caseFrontMatter';
import { type Placeholders } from './fillPlaceholders';
import { buildAmountRows, formatAmountCell, renderTable } from './markdownTable';
import { renderBalanceSheets } from './renderBalanceSheets';

/** Returns the scenario's generated tables. Together they show every numeric input at closing. */
export function renderExhibits(frontMatter: CaseFrontMatter, entryEbitda: number): Placeholders {
  const { assumptions, openingBalanceSheet } = frontMatter;

  return {
    history: renderHistory(frontMatter, entryEbitda),
    transaction: renderTransaction(assumptions),
    financing: renderFinancing(frontMatter),
    operations: renderOperations(assumptions),
    ...(openingBalanceSheet && {
      openingBalanceSheet: renderBalanceSheets(['Yr 0'], [openingBalanceSheet]),
    }),
  };
}

/** Returns the historical amounts that an authored table repeats, formatted as table cells. */
export function formatHistoryCells(
  { assumptions, history }: CaseFrontMatter,
  entryEbitda: number,
): Placeholders {
  const priorYear = history.priorYears.at(-1);

  return {
    entryRevenue: formatAmountCell(assumptions.entryRevenue),
    entryEbitda: formatAmountCell(entryEbitda),
    ...(priorYear && { priorRevenue: formatAmountCell(priorYear.revenue) }),
  };
}

function renderHistory({ assumptions, history }: CaseFrontMatter, entryEbitda: number): string {
  const { priorYears, entryCapex } = history;
  const years = [
    ...priorYears,
    { revenue: assumptions.entryRevenue, ebitda: entryEbitda, capex: entryCapex },
  ];
  const priorYearLabels = priorYears.map((_, index) => `Yr −${priorYears.length - index}`);
  const growthCells = years.map(({ revenue }, index) => {
    const previousYear = years[index - 1];
    return previousYear ? formatPercent(revenue / previousYear.revenue - 1, 1) : 'n/a';
  });
  const amountRows = buildAmountRows(
    [
      { label: 'Revenue', getAmount: (year) => year.revenue },
      { label: 'EBITDA', getAmount: (year) => year.ebitda },
      { label: 'Capex', getAmount: (year) => year.capex },
    ],
    years,
  );

  return renderTable(
    ['$M', ...priorYearLabels, 'Yr 0'],
    [
      ...amountRows,
      ['Rev. growth', ...growthCells],
      ['Margin', ...years.map(({ revenue, ebitda }) => formatPercent(ebitda / revenue, 1))],
    ],
  );
}

function renderTransaction(assumptions: LboAssumptions): string {
  const { entryMultiple, fees, rolloverEquity, holdYears, exitMultiple } = assumptions;

  return renderTable(
    ['Term', 'Value'],
    [
      ['Entry multiple', `${formatMultiple(entryMultiple)} EBITDA`],
      ['Fees', formatMoney(fees)],
      ...(rolloverEquity > 0 ? [['Rollover equity', formatMoney(rolloverEquity)]] : []),
      ['Hold period', formatCount(holdYears, 'year')],
      ['Exit multiple', `${formatMultiple(exitMultiple)} EBITDA`],
    ],
  );
}

function renderFinancing({ assumptions, trancheNames }: CaseFrontMatter): string {
  const rows = trancheNames.flatMap((name, index) => {
    // The recap tranche has a name but is not part of the financing at closing.
    const tranche = assumptions.tranches[index];
    return tranche ? [[name, formatMoney(tranche.amount), describeInterest(tranche)]] : [];
  });
  return renderTable(['Debt', 'Amount', 'Interest'], rows);
}

function describeInterest({ cashInterestRate, pikInterestRate }: Tranche): string {
  const cashInterest = `${formatPercent(cashInterestRate)} cash`;
  const pikInterest = `${formatPercent(pikInterestRate)} PIK`;
  if (pikInterestRate === 0) return cashInterest;
  return cashInterestRate === 0 ? pikInterest : `${cashInterest} + ${pikInterest}`;
}

function renderOperations(assumptions: LboAssumptions): string {
  return renderTable(
    ['Driver', 'Assumption'],
    [
      ['Revenue growth', describeDriver(assumptions.revenueGrowth)],
      ['Yr 0 EBITDA margin', formatPercent(assumptions.entryMargin)],
      [`Yr ${assumptions.holdYears} EBITDA margin`, formatPercent(assumptions.exitMargin)],
      ['D&A', describeDriver(assumptions.depreciation)],
      ['Capex', describeDriver(assumptions.capex)],
      ['NWC increase', describeDriver(assumptions.workingCapitalIncrease)],
      ['Tax rate', formatPercent(assumptions.taxRate)],
    ],
  );
}
