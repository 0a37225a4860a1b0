import {
  type BalanceSheet,
  calculateNetAssetsAcquired,
  sumAssets,
} from '@/domain/cases/balanceSheet';
import { type StatementYear } from '@/domain/cases/projectStatements';
import { calculateLeverage } from '@/domain/lbo/model/leverage';
import {
  formatIrr,
  formatMoic,
  formatMoney,
  formatMultiple,
  formatPercent,
} from '@/domain/numbers/formatNumber';

import { mergePlaceholders, type Placeholders, prefixPlaceholders } from './fillPlaceholders';
import { type CaseSolution } from './solveCase';

/** Returns the placeholders for outputs of the model. */
export function formatSolution({ assumptions, result, statements }: CaseSolution): Placeholders {
  const { sourcesAndUses, exit } = result;
  const sponsorOwnership = sourcesAndUses.sponsorEquity / sourcesAndUses.entryEquity;
  const exitTranches = result.years.at(-1)?.tranches ?? [];

  return mergePlaceholders([
    formatAmounts({
      entryEbitda: sourcesAndUses.entryEbitda,
      purchasePrice: sourcesAndUses.enterpriseValue,
      entryDebt: sourcesAndUses.debt,
      entryEquity: sourcesAndUses.entryEquity,
      sponsorEquity: sourcesAndUses.sponsorEquity,
      exitEbitda: exit.exitEbitda,
      exitEnterpriseValue: exit.enterpriseValue,
      exitNetDebt: exit.netDebt,
      exitEquity: exit.exitEquity,
      sponsorProceeds: exit.exitEquity * sponsorOwnership,
    }),
    {
      entryLeverage: formatMultiple(calculateLeverage(assumptions)),
      sponsorOwnership: formatPercent(sponsorOwnership),
      moic: formatMoic(result.moic),
      irr: formatIrr(result.irr),
    },
    ...statements.years.map((year) => prefixPlaceholders(`year${year.year}`, formatYear(year))),
    ...exitTranches.map(({ endingBalance }, index) =>
      formatAmounts({ [`tranche${index + 1}.exitBalance`]: endingBalance }),
    ),
  ]);
}

export function formatBalanceSheetFigures(sheet: BalanceSheet | undefined): Placeholders {
  if (!sheet) return {};

  return formatAmounts({
    goodwill: sheet.goodwill,
    otherLiabilities: sheet.otherLiabilities,
    debt: sheet.debt,
    equity: sheet.equity,
    netAssets: calculateNetAssetsAcquired(sheet),
    totalAssets: sumAssets(sheet),
  });
}

function formatYear(year: StatementYear): Placeholders {
  return {
    ...formatAmounts({
      ebitda: year.ebitda,
      cashInterest: year.cashInterest,
      pikInterest: year.pikInterest,
      tax: year.tax,
      netIncome: year.netIncome,
      capex: year.capex,
      workingCapitalIncrease: year.workingCapitalIncrease,
      freeCashFlow: year.freeCashFlow,
      cash: year.endingCash,
    }),
    netLeverage: formatMultiple(year.netLeverage),
    interestCoverage: formatMultiple(year.interestCoverage),
  };
}

function formatAmounts(amounts: Record<string, number>): Placeholders {
  return Object.fromEntries(
    Object.entries(amounts).map(([name, amount]) => [name, formatMoney(amount)]),
  );
}
