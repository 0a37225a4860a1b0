import { type BalanceSheet, sumAssets, sumLiabilitiesAndEquity } from '@/domain/cases/balanceSheet';
import { projectStatements, type Statements } from '@/domain/cases/projectStatements';
import { calculateLbo, type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions, lboAssumptionsSchema } from '@/domain/lbo/lboAssumptions';

import { parseContent } from '../readContentFile';
import { type CaseFrontMatter } from './caseFrontMatter';

const BALANCE_TOLERANCE = 1e-6;

export interface CaseSolution {
  assumptions: LboAssumptions;
  result: LboResult;
  statements: Statements;
}

/** Solves the base case. Throws if the opening or a projected balance sheet does not balance. */
export function solveCase(path: string, frontMatter: CaseFrontMatter): CaseSolution {
  const { assumptions, openingBalanceSheet } = frontMatter;
  const solution = solveAssumptions(assumptions, openingBalanceSheet);

  if (openingBalanceSheet) assertBalanced(`${path} openingBalanceSheet`, openingBalanceSheet);
  solution.statements.balanceSheets.forEach((sheet, year) =>
    assertBalanced(`${path} year ${year}`, sheet),
  );
  return solution;
}

export function solveSensitivity(
  path: string,
  frontMatter: CaseFrontMatter,
  name: string,
): CaseSolution {
  const merged = { ...frontMatter.assumptions, ...frontMatter.sensitivities[name] };
  const entries = Object.entries(merged).filter(([, value]) => value !== null);
  const source = `${path} sensitivities.${name}`;
  return solveAssumptions(parseContent(source, lboAssumptionsSchema, Object.fromEntries(entries)));
}

function solveAssumptions(assumptions: LboAssumptions, opening?: BalanceSheet): CaseSolution {
  const result = calculateLbo(assumptions);
  const statements = projectStatements(result, assumptions.entryRevenue, opening);
  return { assumptions, result, statements };
}

function assertBalanced(source: string, sheet: BalanceSheet): void {
  const assets = sumAssets(sheet);
  const liabilitiesAndEquity = sumLiabilitiesAndEquity(sheet);
  if (Math.abs(assets - liabilitiesAndEquity) > BALANCE_TOLERANCE) {
    throw new Error(
      `${source} does not balance: assets ${assets}, liabilities and equity ${liabilitiesAndEquity}`,
    );
  }
}
