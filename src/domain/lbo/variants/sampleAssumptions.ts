import { type AnnualCost, type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { calculateSourcesAndUses } from '@/domain/lbo/model/sourcesAndUses';
import { roundToStep } from '@/domain/numbers/rounding';

import { type PickOption } from './seededPicker';

// Sampled inputs are multiples of these steps, so that they suit pencil and paper.
const REVENUE_STEP = 100;
const REVENUE_GROWTH_STEP = 20;
const RECAP_STEP = 50;
const AMOUNT_STEP = 5;
const LEVERAGE_STEP = 0.5;
const MARGIN_STEP = 0.05;
const RATE_STEP = 0.01;

const MIN_MARGIN = 0.1;

/**
 * Samples round inputs near those of `base` and keeps its structure: the hold period, the form of
 * each input, the inputs that are zero, and the direction in which margin and multiple move.
 */
export function sampleAssumptions(base: LboAssumptions, pickOption: PickOption): LboAssumptions {
  const company = { ...base, ...sampleCompany(base, pickOption) };
  const baseEbitda = calculateSourcesAndUses(base).entryEbitda;
  const { entryEbitda } = calculateSourcesAndUses(company);
  const ebitdaScale = entryEbitda / baseEbitda;

  const deal = {
    ...company,
    ...sampleMultiples(base, pickOption),
    ...sampleCosts(base, ebitdaScale, pickOption),
    ...sampleDebt(base, ebitdaScale, entryEbitda, pickOption),
  };
  const rolloverShare = base.rolloverEquity > 0 ? pickOption([0.1, 0.2, 0.25]) : 0;
  const { entryEquity } = calculateSourcesAndUses(deal);
  return { ...deal, rolloverEquity: roundInput(entryEquity * rolloverShare, AMOUNT_STEP) };
}

function sampleCompany(base: LboAssumptions, pickOption: PickOption): Partial<LboAssumptions> {
  const revenueScale = pickOption([0.5, 0.75, 1, 1.25, 1.5, 2]);
  const entryRevenue = roundInput(base.entryRevenue * revenueScale, REVENUE_STEP);
  const marginOffset = pickOption([-1, 0, 1]) * MARGIN_STEP;
  const entryMargin = Math.max(
    MIN_MARGIN,
    roundInput(base.entryMargin + marginOffset, MARGIN_STEP),
  );
  const exitMargin = roundInput(entryMargin + base.exitMargin - base.entryMargin, RATE_STEP);
  const revenueGrowth = sampleRevenueGrowth(base, revenueScale, pickOption);

  return { entryRevenue, revenueGrowth, entryMargin, exitMargin };
}

function sampleRevenueGrowth(
  { revenueGrowth }: LboAssumptions,
  revenueScale: number,
  pickOption: PickOption,
): LboAssumptions['revenueGrowth'] {
  if ('rate' in revenueGrowth) return { rate: pickOption([0.05, 0.08, 0.1, 0.12, 0.15]) };
  const growthScale = revenueScale * pickOption([0.6, 0.8, 1, 1.25, 1.5]);
  return { amount: roundInput(revenueGrowth.amount * growthScale, REVENUE_GROWTH_STEP) };
}

function sampleMultiples(base: LboAssumptions, pickOption: PickOption): Partial<LboAssumptions> {
  const entryMultiple = base.entryMultiple + pickOption([-2, -1, 0, 1, 2]);
  const direction = Math.sign(base.exitMultiple - base.entryMultiple);
  return { entryMultiple, exitMultiple: entryMultiple + direction * pickOption([1, 2, 3]) };
}

function sampleCosts(
  base: LboAssumptions,
  ebitdaScale: number,
  pickOption: PickOption,
): Partial<LboAssumptions> {
  // D&A and capex share one scale, so they stay equal when they are equal in `base`.
  const costScale = pickOption([0.5, 1, 1.5]);

  function scaleCost(cost: AnnualCost): AnnualCost {
    return 'amount' in cost
      ? { amount: roundInput(cost.amount * ebitdaScale * costScale, AMOUNT_STEP) }
      : { revenueRatio: roundInput(cost.revenueRatio * costScale, RATE_STEP) };
  }

  return {
    depreciation: scaleCost(base.depreciation),
    capex: scaleCost(base.capex),
    workingCapitalIncrease: sampleWorkingCapital(base, ebitdaScale, pickOption),
    fees: roundInput(base.fees * ebitdaScale * pickOption([0.5, 0.75, 1]), AMOUNT_STEP),
    taxRate: pickOption([0.2, 0.25, 0.3]),
  };
}

function sampleWorkingCapital(
  { workingCapitalIncrease: increase }: LboAssumptions,
  ebitdaScale: number,
  pickOption: PickOption,
): LboAssumptions['workingCapitalIncrease'] {
  const scale = pickOption([0.5, 1, 2]);
  return 'amount' in increase
    ? { amount: roundInput(increase.amount * ebitdaScale * scale, AMOUNT_STEP) }
    : { revenueChangeRatio: roundInput(increase.revenueChangeRatio * scale, RATE_STEP) };
}

function sampleDebt(
  base: LboAssumptions,
  ebitdaScale: number,
  entryEbitda: number,
  pickOption: PickOption,
): Partial<LboAssumptions> {
  // All rates share one offset, so junior debt stays more expensive than senior debt.
  const rateOffset = pickOption([-2, -1, 0, 1, 2]) * RATE_STEP;

  function shiftRate(rate: number): number {
    return rate === 0 ? 0 : roundInput(rate + rateOffset, RATE_STEP);
  }

  function sampleAmount(amount: number, step: number): number {
    return roundInput(amount * ebitdaScale * pickOption([0.8, 0.9, 1, 1.1, 1.2]), step);
  }

  const tranches = base.tranches.map((tranche) => ({
    amount: sampleAmount(tranche.amount, entryEbitda * LEVERAGE_STEP),
    cashInterestRate: shiftRate(tranche.cashInterestRate),
    pikInterestRate: shiftRate(tranche.pikInterestRate),
  }));
  if (!base.dividendRecap) return { tranches };

  const dividendRecap = {
    year: Math.max(1, base.dividendRecap.year - pickOption([0, 1])),
    amount: sampleAmount(base.dividendRecap.amount, RECAP_STEP),
    cashInterestRate: shiftRate(base.dividendRecap.cashInterestRate),
  };
  return { tranches, dividendRecap };
}

/** Rounds to a multiple of `step`, but never rounds a non-zero `value` to zero. */
function roundInput(value: number, step: number): number {
  return Math.sign(value) * Math.max(step, roundToStep(Math.abs(value), step));
}
