import { type StatementYear } from '@/domain/cases/projectStatements';
import { type Exit } from '@/domain/lbo/model/exit';
import { type SourcesAndUses } from '@/domain/lbo/model/sourcesAndUses';
import { formatMultiple } from '@/domain/numbers/formatNumber';

import { buildAmountRows, type LineItem, renderTable, type TableRow } from './markdownTable';
import { renderBalanceSheets } from './renderBalanceSheets';
import { type CaseSolution } from './solveCase';

const SOURCES_AND_USES: LineItem<SourcesAndUses>[] = [
  { label: 'New debt', getAmount: (deal) => deal.debt },
  { label: 'Rollover equity', getAmount: (deal) => deal.rolloverEquity, kind: 'optional' },
  { label: 'Sponsor equity', getAmount: (deal) => deal.sponsorEquity },
  { label: 'Total sources', getAmount: (deal) => deal.debt + deal.entryEquity, kind: 'total' },
  { label: 'Purchase price', getAmount: (deal) => deal.enterpriseValue },
  { label: 'Fees', getAmount: (deal) => deal.fees },
  { label: 'Total uses', getAmount: (deal) => deal.totalUses, kind: 'total' },
];

const INCOME_STATEMENT: LineItem<StatementYear>[] = [
  { label: 'Revenue', getAmount: (year) => year.revenue },
  { label: 'Costs', getAmount: (year) => year.ebitda - year.revenue },
  { label: 'EBITDA', getAmount: (year) => year.ebitda, kind: 'total' },
  { label: 'D&A', getAmount: (year) => -year.depreciation },
  { label: 'Cash interest', getAmount: (year) => -year.cashInterest },
  { label: 'PIK interest', getAmount: (year) => -year.pikInterest, kind: 'optional' },
  { label: 'Pre-tax income', getAmount: (year) => year.preTaxIncome, kind: 'total' },
  { label: 'Tax', getAmount: (year) => -year.tax },
  { label: 'Net income', getAmount: (year) => year.netIncome, kind: 'total' },
];

const CASH_FLOW_STATEMENT: LineItem<StatementYear>[] = [
  { label: 'Net income', getAmount: (year) => year.netIncome },
  { label: 'D&A', getAmount: (year) => year.depreciation },
  { label: 'PIK interest', getAmount: (year) => year.pikInterest, kind: 'optional' },
  { label: 'NWC', getAmount: (year) => -year.workingCapitalIncrease },
  { label: 'Cash from ops', getAmount: (year) => year.operatingCashFlow, kind: 'total' },
  { label: 'Capex', getAmount: (year) => -year.capex },
  { label: 'Free cash flow', getAmount: (year) => year.freeCashFlow, kind: 'total' },
  { label: 'Debt repaid', getAmount: (year) => -year.debtRepayment, kind: 'optional' },
  { label: 'Debt raised', getAmount: (year) => year.debtIssuance, kind: 'optional' },
  { label: 'Dividend', getAmount: (year) => -year.dividend, kind: 'optional' },
  { label: 'Change in cash', getAmount: (year) => year.cashChange, kind: 'total' },
];

const EXIT_PROCEEDS: LineItem<Exit>[] = [
  { label: 'Enterprise value', getAmount: (exit) => exit.enterpriseValue },
  { label: 'Debt', getAmount: (exit) => -exit.debt },
  { label: 'Cash', getAmount: (exit) => exit.cash, kind: 'optional' },
  { label: 'Equity value', getAmount: (exit) => exit.exitEquity, kind: 'total' },
];

/** Renders the solution as Markdown tables, each under a level-2 heading. */
export function renderStatements(
  { result, statements }: CaseSolution,
  trancheNames: readonly string[],
): string {
  const { years, balanceSheets } = statements;
  const yearLabels = years.map(({ year }) => `Yr ${year}`);
  const annualHeader = ['$M', ...yearLabels];

  return [
    '## Sources and uses',
    renderTable(['$M', 'Close'], buildAmountRows(SOURCES_AND_USES, [result.sourcesAndUses])),
    '## Income statement',
    renderTable(annualHeader, buildAmountRows(INCOME_STATEMENT, years)),
    '## Cash flow statement',
    renderTable(annualHeader, buildAmountRows(CASH_FLOW_STATEMENT, years)),
    ...(balanceSheets.length > 0
      ? ['## Balance sheet', renderBalanceSheets(['Close', ...yearLabels], balanceSheets)]
      : []),
    '## Debt at year end',
    renderTable(annualHeader, buildDebtRows(years, trancheNames)),
    '## Exit',
    renderTable(['$M', `Yr ${years.length}`], buildAmountRows(EXIT_PROCEEDS, [result.exit])),
    'Figures are rounded, so a total may differ slightly from the sum of its lines.',
  ].join('\n\n');
}

function buildDebtRows(
  years: readonly StatementYear[],
  trancheNames: readonly string[],
): TableRow[] {
  const lineItems: LineItem<StatementYear>[] = [
    ...trancheNames.map((label, index) => ({
      label,
      getAmount: (year: StatementYear) => year.tranches[index]?.endingBalance ?? 0,
    })),
    { label: 'Cash', getAmount: (year) => -year.endingCash, kind: 'optional' },
    { label: 'Net debt', getAmount: (year) => year.netDebt, kind: 'total' },
  ];

  return [
    ...buildAmountRows(lineItems, years),
    ['Net leverage', ...years.map((year) => formatMultiple(year.netLeverage))],
    ['Coverage', ...years.map((year) => formatMultiple(year.interestCoverage))],
  ];
}
