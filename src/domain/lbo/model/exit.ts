import { type LboYear } from './debtSchedule';

export interface Exit {
  exitEbitda: number;
  enterpriseValue: number;
  debt: number;
  cash: number;
  netDebt: number;
  /** Equity of all holders. Negative when `netDebt` exceeds `enterpriseValue`. */
  exitEquity: number;
}

export function calculateExit(years: readonly LboYear[], exitMultiple: number): Exit {
  const finalYear = years.at(-1);
  if (!finalYear) {
    throw new RangeError('years must contain at least one year, received an empty array');
  }

  const enterpriseValue = finalYear.ebitda * exitMultiple;
  const netDebt = finalYear.endingDebt - finalYear.endingCash;

  return {
    exitEbitda: finalYear.ebitda,
    enterpriseValue,
    debt: finalYear.endingDebt,
    cash: finalYear.endingCash,
    netDebt,
    exitEquity: enterpriseValue - netDebt,
  };
}
