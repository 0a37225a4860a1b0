import { type AnnualCost, type LboAssumptions } from '@/domain/lbo/lboAssumptions';

import { calculateGrowthFactor } from './compounding';

/** The lines of one year that do not depend on the financing. */
export interface OperatingYear {
  /** 1 for the first year after closing. */
  year: number;
  revenue: number;
  margin: number;
  ebitda: number;
  depreciation: number;
  ebit: number;
  capex: number;
  workingCapitalIncrease: number;
}

export function projectOperations(assumptions: LboAssumptions): OperatingYear[] {
  return Array.from({ length: assumptions.holdYears }, (_, index) =>
    projectYear(assumptions, index + 1),
  );
}

function projectYear(assumptions: LboAssumptions, year: number): OperatingYear {
  const { entryMargin, exitMargin, holdYears } = assumptions;

  const revenue = calculateRevenue(assumptions, year);
  const margin = entryMargin + ((exitMargin - entryMargin) * year) / holdYears;
  const ebitda = revenue * margin;
  const depreciation = calculateCost(assumptions.depreciation, revenue);

  return {
    year,
    revenue,
    margin,
    ebitda,
    depreciation,
    ebit: ebitda - depreciation,
    capex: calculateCost(assumptions.capex, revenue),
    workingCapitalIncrease: calculateWorkingCapitalIncrease(assumptions, year),
  };
}

function calculateRevenue({ entryRevenue, revenueGrowth }: LboAssumptions, year: number): number {
  return 'amount' in revenueGrowth
    ? entryRevenue + revenueGrowth.amount * year
    : entryRevenue * calculateGrowthFactor(revenueGrowth.rate, year);
}

function calculateCost(cost: AnnualCost, revenue: number): number {
  return 'amount' in cost ? cost.amount : cost.revenueRatio * revenue;
}

function calculateWorkingCapitalIncrease(assumptions: LboAssumptions, year: number): number {
  const { workingCapitalIncrease } = assumptions;
  if ('amount' in workingCapitalIncrease) return workingCapitalIncrease.amount;
  const revenueChange =
    calculateRevenue(assumptions, year) - calculateRevenue(assumptions, year - 1);
  return workingCapitalIncrease.revenueChangeRatio * revenueChange;
}
