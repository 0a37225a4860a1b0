import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { type LboYear } from '@/domain/lbo/model/debtSchedule';
import { calculateSourcesAndUses } from '@/domain/lbo/model/sourcesAndUses';
import { isMultipleOf } from '@/domain/numbers/rounding';

const EBITDA_STEP = 10;
const MAX_EBITDA = 300;
const MIN_EQUITY_SHARE = 0.3;
const MAX_EQUITY_SHARE = 0.7;
const MAX_LEVERAGE = 6.5;
const MIN_INTEREST_COVERAGE = 2;
const MIN_IRR = 0.12;
const MAX_IRR = 0.32;

/** Returns true if a lender would finance the deal and it can be solved on paper. */
export function isPlausibleDeal(assumptions: LboAssumptions): boolean {
  if (!isPlausibleEntry(assumptions)) return false;
  const { years, exit, irr } = calculateLbo(assumptions);
  return (
    years.every(isPlausibleYear) &&
    exit.netDebt > 0 &&
    exit.exitEquity > 0 &&
    irr >= MIN_IRR &&
    irr <= MAX_IRR
  );
}

function isPlausibleEntry(assumptions: LboAssumptions): boolean {
  const { entryEbitda, debt, entryEquity, totalUses } = calculateSourcesAndUses(assumptions);
  const equityShare = entryEquity / totalUses;
  return (
    isMultipleOf(entryEbitda, EBITDA_STEP) &&
    entryEbitda <= MAX_EBITDA &&
    debt <= entryEbitda * MAX_LEVERAGE &&
    equityShare >= MIN_EQUITY_SHARE &&
    equityShare <= MAX_EQUITY_SHARE
  );
}

function isPlausibleYear(year: LboYear): boolean {
  // Prompts state no convention for a tax loss or for cash left over after a sweep.
  const isFirstTrancheRepaid = year.tranches[0]?.endingBalance === 0;
  return (
    year.preTaxIncome > 0 &&
    !isFirstTrancheRepaid &&
    year.freeCashFlow > 0 &&
    year.ebitda >= year.cashInterest * MIN_INTEREST_COVERAGE &&
    year.endingDebt <= year.ebitda * MAX_LEVERAGE
  );
}
