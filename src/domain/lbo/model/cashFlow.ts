import { type OperatingYear } from './operatingProjection';

interface InterestExpense {
  cashInterest: number;
  pikInterest: number;
}

/** The lines of one year from interest down to free cash flow. */
export interface CashFlow extends InterestExpense {
  preTaxIncome: number;
  tax: number;
  netIncome: number;
  /** After interest and tax, before debt repayment. */
  freeCashFlow: number;
}

export function calculateCashFlow(
  { ebit, depreciation, capex, workingCapitalIncrease }: OperatingYear,
  { cashInterest, pikInterest }: InterestExpense,
  taxRate: number,
): CashFlow {
  const preTaxIncome = ebit - cashInterest - pikInterest;
  const tax = Math.max(0, preTaxIncome) * taxRate;
  const netIncome = preTaxIncome - tax;
  const freeCashFlow = netIncome + depreciation + pikInterest - capex - workingCapitalIncrease;

  return { cashInterest, pikInterest, preTaxIncome, tax, netIncome, freeCashFlow };
}
