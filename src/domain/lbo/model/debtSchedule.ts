import { sumBy } from '@/domain/collections/collections';
import { type LboAssumptions, type Tranche } from '@/domain/lbo/lboAssumptions';

import { calculateCashFlow, type CashFlow } from './cashFlow';
import { type OperatingYear } from './operatingProjection';

interface TrancheAccrual {
  beginningBalance: number;
  cashInterest: number;
  pikInterest: number;
  /** Principal raised at the end of the year by a dividend recap. */
  issuance: number;
}

interface TrancheYear extends TrancheAccrual {
  repayment: number;
  endingBalance: number;
}

export interface LboYear extends OperatingYear, CashFlow {
  /** In the order of `assumptions.tranches`, then the recap tranche if the deal has one. */
  tranches: TrancheYear[];
  debtRepayment: number;
  dividend: number;
  endingDebt: number;
  endingCash: number;
}

/** Rolls debt and cash forward one year at a time, because repayments change later interest. */
export function buildDebtSchedule(
  assumptions: LboAssumptions,
  operatingYears: readonly OperatingYear[],
): LboYear[] {
  const years: LboYear[] = [];
  for (const operatingYear of operatingYears) {
    years.push(calculateYear(assumptions, operatingYear, years.at(-1)));
  }
  return years;
}

function calculateYear(
  assumptions: LboAssumptions,
  operatingYear: OperatingYear,
  previousYear: LboYear | undefined,
): LboYear {
  const accruals = accrueTranches(assumptions, operatingYear.year, previousYear);
  const interest = {
    cashInterest: sumBy(accruals, (accrual) => accrual.cashInterest),
    pikInterest: sumBy(accruals, (accrual) => accrual.pikInterest),
  };
  const cashFlow = calculateCashFlow(operatingYear, interest, assumptions.taxRate);

  const availableCash = (previousYear?.endingCash ?? 0) + cashFlow.freeCashFlow;
  const amountOwed = sumBy(accruals, getAmountOwed);
  const debtRepayment =
    assumptions.cashPolicy === 'sweep' ? Math.min(Math.max(0, availableCash), amountOwed) : 0;
  const tranches = allocateRepayment(accruals, debtRepayment);

  return {
    ...operatingYear,
    ...cashFlow,
    tranches,
    debtRepayment,
    dividend: sumBy(tranches, (tranche) => tranche.issuance),
    endingDebt: sumBy(tranches, (tranche) => tranche.endingBalance),
    endingCash: availableCash - debtRepayment,
  };
}

function accrueTranches(
  { tranches, dividendRecap }: LboAssumptions,
  year: number,
  previousYear: LboYear | undefined,
): TrancheAccrual[] {
  const accruals = tranches.map((tranche, index) =>
    accrueInterest(tranche, previousYear?.tranches[index]),
  );
  if (!dividendRecap) return accruals;

  const recapTranche = {
    amount: 0,
    cashInterestRate: dividendRecap.cashInterestRate,
    pikInterestRate: 0,
  };
  const recapAccrual = accrueInterest(recapTranche, previousYear?.tranches.at(-1));
  const issuance = year === dividendRecap.year ? dividendRecap.amount : 0;
  return [...accruals, { ...recapAccrual, issuance }];
}

function accrueInterest(tranche: Tranche, previousYear: TrancheYear | undefined): TrancheAccrual {
  const beginningBalance = previousYear?.endingBalance ?? tranche.amount;
  return {
    beginningBalance,
    cashInterest: beginningBalance * tranche.cashInterestRate,
    pikInterest: beginningBalance * tranche.pikInterestRate,
    issuance: 0,
  };
}

function getAmountOwed(accrual: TrancheAccrual): number {
  return accrual.beginningBalance + accrual.pikInterest;
}

function allocateRepayment(
  accruals: readonly TrancheAccrual[],
  debtRepayment: number,
): TrancheYear[] {
  const tranches: TrancheYear[] = [];
  let unallocatedAmount = debtRepayment;
  for (const accrual of accruals) {
    const repayment = Math.min(unallocatedAmount, getAmountOwed(accrual));
    const endingBalance = getAmountOwed(accrual) - repayment + accrual.issuance;
    tranches.push({ ...accrual, repayment, endingBalance });
    unallocatedAmount -= repayment;
  }
  return tranches;
}
