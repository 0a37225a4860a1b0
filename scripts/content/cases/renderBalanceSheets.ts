import { type BalanceSheet, sumAssets, sumLiabilitiesAndEquity } from '@/domain/cases/balanceSheet';

import { buildAmountRows, type LineItem, renderTable } from './markdownTable';

/** Renders one column per sheet, headed by the entry of `columnLabels` at the same index. */
export function renderBalanceSheets(
  columnLabels: readonly string[],
  sheets: readonly BalanceSheet[],
): string {
  const lineItems: LineItem<BalanceSheet>[] = [
    { label: 'Cash', getAmount: (sheet) => sheet.cash },
    ...listWorkingCapitalItems(sheets, 'workingCapitalAssets'),
    { label: 'PP&E', getAmount: (sheet) => sheet.fixedAssets },
    { label: 'Goodwill', getAmount: (sheet) => sheet.goodwill },
    { label: 'Total assets', getAmount: sumAssets, kind: 'total' },
    ...listWorkingCapitalItems(sheets, 'workingCapitalLiabilities'),
    { label: 'Other liabilities', getAmount: (sheet) => sheet.otherLiabilities },
    { label: 'Debt', getAmount: (sheet) => sheet.debt },
    { label: 'Equity', getAmount: (sheet) => sheet.equity },
    { label: 'Liab. + equity', getAmount: sumLiabilitiesAndEquity, kind: 'total' },
  ];
  return renderTable(['$M', ...columnLabels], buildAmountRows(lineItems, sheets));
}

function listWorkingCapitalItems(
  sheets: readonly BalanceSheet[],
  group: 'workingCapitalAssets' | 'workingCapitalLiabilities',
): LineItem<BalanceSheet>[] {
  const labels = new Set(sheets.flatMap((sheet) => Object.keys(sheet[group])));
  return [...labels].map((label) => ({ label, getAmount: (sheet) => sheet[group][label] ?? 0 }));
}
