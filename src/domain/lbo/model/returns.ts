import { sumValues } from '@/domain/numbers/sumValues';

import { calculateGrowthFactor } from './compounding';
import { type LboYear } from './debtSchedule';

const TOTAL_LOSS_IRR = -1;
const BISECTION_ITERATION_COUNT = 64;

export interface Returns {
  /** Cash flows of all holders, indexed by year. Index 0 is the negative entry equity. */
  equityCashFlows: number[];
  moic: number;
  irr: number;
}

export function calculateReturns(
  entryEquity: number,
  years: readonly LboYear[],
  exitEquity: number,
): Returns {
  if (entryEquity <= 0) {
    throw new RangeError(`entryEquity must be positive, received ${entryEquity}`);
  }

  // Holders have limited liability, so a negative exitEquity costs them nothing further.
  const exitProceeds = Math.max(0, exitEquity);
  const distributions = years.map(({ year, dividend }) =>
    year === years.length ? dividend + exitProceeds : dividend,
  );
  const equityCashFlows = [-entryEquity, ...distributions];
  const moic = sumValues(distributions) / entryEquity;

  // The IRR is at most moic - 1, which it reaches when everything is distributed in year 1.
  return { equityCashFlows, moic, irr: solveIrr(equityCashFlows, moic) };
}

/** Bisects up to `maxRate`. The cash flows change sign once, so the root is unique. */
function solveIrr(cashFlows: readonly number[], maxRate: number): number {
  let lowerRate = TOTAL_LOSS_IRR;
  let upperRate = maxRate;
  for (let iteration = 0; iteration < BISECTION_ITERATION_COUNT; iteration += 1) {
    const middleRate = (lowerRate + upperRate) / 2;
    if (calculateNpv(cashFlows, middleRate) >= 0) {
      lowerRate = middleRate;
    } else {
      upperRate = middleRate;
    }
  }
  return lowerRate;
}

/** Discounts `cashFlows`, which are indexed by year, to year 0. */
export function calculateNpv(cashFlows: readonly number[], rate: number): number {
  return sumValues(cashFlows.map((cashFlow, year) => cashFlow / calculateGrowthFactor(rate, year)));
}
