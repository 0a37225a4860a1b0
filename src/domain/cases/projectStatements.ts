import { sumBy } from '@/domain/collections/collections';
import { type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboYear } from '@/domain/lbo/model/debtSchedule';
import { type SourcesAndUses } from '@/domain/lbo/model/sourcesAndUses';

import { type BalanceSheet, calculateNetAssetsAcquired } from './balanceSheet';

export interface StatementYear extends LboYear {
  operatingCashFlow: number;
  debtIssuance: number;
  cashChange: number;
  netDebt: number;
  /** `netDebt` divided by `ebitda`. */
  netLeverage: number;
  /** `ebitda` divided by `cashInterest`. */
  interestCoverage: number;
}

export interface Statements {
  /** Years 1 to `holdYears`. */
  years: StatementYear[];
  /** Indexed by year, with the closing at index 0. Empty without an opening balance sheet. */
  balanceSheets: BalanceSheet[];
}

/**
 * Derives financial statements from `result`. No account is a plug: working capital scales with
 * revenue and every other account rolls forward from its own flows. The balance sheets therefore
 * balance only if the LBO's `workingCapitalIncrease` agrees with `openingBalanceSheet`.
 */
export function projectStatements(
  result: LboResult,
  entryRevenue: number,
  openingBalanceSheet?: BalanceSheet,
): Statements {
  const years = result.years.map(deriveStatementYear);
  if (!openingBalanceSheet) return { years, balanceSheets: [] };

  let balanceSheet = applyPurchaseAccounting(openingBalanceSheet, result.sourcesAndUses);
  let previousRevenue = entryRevenue;
  const balanceSheets = [balanceSheet];
  for (const year of years) {
    balanceSheet = projectBalanceSheet(balanceSheet, year, year.revenue / previousRevenue);
    balanceSheets.push(balanceSheet);
    previousRevenue = year.revenue;
  }
  return { years, balanceSheets };
}

function deriveStatementYear(year: LboYear): StatementYear {
  const debtIssuance = sumBy(year.tranches, (tranche) => tranche.issuance);
  const netDebt = year.endingDebt - year.endingCash;

  return {
    ...year,
    operatingCashFlow: year.freeCashFlow + year.capex,
    debtIssuance,
    cashChange: year.freeCashFlow + debtIssuance - year.debtRepayment - year.dividend,
    netDebt,
    netLeverage: netDebt / year.ebitda,
    interestCoverage: year.ebitda / year.cashInterest,
  };
}

/** The purchase is cash-free and debt-free, with no write-ups. Fees are charged to equity. */
function applyPurchaseAccounting(
  opening: BalanceSheet,
  { enterpriseValue, debt, entryEquity, fees }: SourcesAndUses,
): BalanceSheet {
  return {
    ...opening,
    cash: 0,
    goodwill: enterpriseValue - calculateNetAssetsAcquired(opening),
    debt,
    equity: entryEquity - fees,
  };
}

function projectBalanceSheet(
  previous: BalanceSheet,
  year: StatementYear,
  growthFactor: number,
): BalanceSheet {
  return {
    cash: previous.cash + year.cashChange,
    workingCapitalAssets: scaleAccounts(previous.workingCapitalAssets, growthFactor),
    fixedAssets: previous.fixedAssets + year.capex - year.depreciation,
    goodwill: previous.goodwill,
    workingCapitalLiabilities: scaleAccounts(previous.workingCapitalLiabilities, growthFactor),
    otherLiabilities: previous.otherLiabilities,
    debt: year.endingDebt,
    equity: previous.equity + year.netIncome - year.dividend,
  };
}

function scaleAccounts(accounts: Record<string, number>, factor: number): Record<string, number> {
  return Object.fromEntries(
    Object.entries(accounts).map(([label, amount]) => [label, amount * factor]),
  );
}
