import * as fc from 'fast-check';

import { solveEntryValuation, solveExitValuation } from '@/domain/lbo/backSolve';
import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { sumValues } from '@/domain/numbers/sumValues';

fc.configureGlobal({ seed: 1, numRuns: 300 });

function createRateArbitrary(minPercent: number, maxPercent: number): fc.Arbitrary<number> {
  return fc.integer({ min: minPercent, max: maxPercent }).map((percent) => percent / 100);
}

const annualCostArbitrary = fc.oneof(
  fc.record({ amount: fc.nat(60) }),
  fc.record({ revenueRatio: createRateArbitrary(0, 8) }),
);

// The lowest price is 640 and the highest debt is 600, so entry equity is always positive.
const assumptionsArbitrary: fc.Arbitrary<LboAssumptions> = fc
  .record({
    holdYears: fc.integer({ min: 3, max: 7 }),
    entryRevenue: fc.integer({ min: 400, max: 1000 }),
    revenueGrowth: fc.oneof(
      fc.record({ amount: fc.integer({ min: -20, max: 100 }) }),
      fc.record({ rate: createRateArbitrary(-5, 20) }),
    ),
    entryMargin: createRateArbitrary(20, 35),
    exitMargin: createRateArbitrary(15, 40),
    entryMultiple: fc.integer({ min: 8, max: 14 }),
    exitMultiple: fc.integer({ min: 6, max: 14 }),
    fees: fc.nat(30),
    rolloverEquity: fc.nat(30),
    tranches: fc.array(
      fc.record({
        amount: fc.nat(200),
        cashInterestRate: createRateArbitrary(0, 12),
        pikInterestRate: createRateArbitrary(0, 14),
      }),
      { maxLength: 3 },
    ),
    cashPolicy: fc.constantFrom('accumulate', 'sweep'),
    depreciation: annualCostArbitrary,
    capex: annualCostArbitrary,
    workingCapitalIncrease: fc.oneof(
      fc.record({ amount: fc.integer({ min: -10, max: 20 }) }),
      fc.record({ revenueChangeRatio: createRateArbitrary(-10, 25) }),
    ),
    taxRate: createRateArbitrary(0, 40),
    dividendRecap: fc.option(
      fc.record({
        year: fc.integer({ min: 1, max: 3 }),
        amount: fc.integer({ min: 1, max: 40 }),
        cashInterestRate: createRateArbitrary(0, 12),
      }),
      { nil: undefined, freq: 2 },
    ),
  })
  .filter((assumptions) => calculateLbo(assumptions).exit.exitEquity > 0);

function assertForAllDeals(assertDeal: (assumptions: LboAssumptions) => void): void {
  fc.assert(fc.property(assumptionsArbitrary, assertDeal));
}

describe('every deal', () => {
  it('has sources equal to uses', () => {
    assertForAllDeals((assumptions) => {
      const { debt, rolloverEquity, sponsorEquity, enterpriseValue, fees } =
        calculateLbo(assumptions).sourcesAndUses;

      expect(debt + rolloverEquity + sponsorEquity).toBeCloseTo(enterpriseValue + fees, 6);
    });
  });

  it('reduces net debt by free cash flow less PIK interest and dividends', () => {
    assertForAllDeals((assumptions) => {
      const { years, valueBridge } = calculateLbo(assumptions);
      const reductions = years.map((year) => year.freeCashFlow - year.pikInterest - year.dividend);

      expect(valueBridge.netDebtReduction).toBeCloseTo(sumValues(reductions), 6);
    });
  });

  it('has a value bridge that sums to the gain', () => {
    assertForAllDeals((assumptions) => {
      const { valueBridge, equityCashFlows } = calculateLbo(assumptions);

      expect(sumValues(Object.values(valueBridge))).toBeCloseTo(sumValues(equityCashFlows), 6);
    });
  });

  it('has an NPV of zero at its IRR', () => {
    assertForAllDeals((assumptions) => {
      const { equityCashFlows, irr } = calculateLbo(assumptions);
      const presentValues = equityCashFlows.map((amount, year) => amount / (1 + irr) ** year);

      expect(sumValues(presentValues)).toBeCloseTo(0, 6);
    });
  });

  it('has the same returns with and without rollover', () => {
    assertForAllDeals((assumptions) => {
      const { moic, irr } = calculateLbo({ ...assumptions, rolloverEquity: 0 });

      expect(calculateLbo(assumptions)).toMatchObject({ moic, irr });
    });
  });

  it.each([0.1, 0.25])('earns a target IRR of %d at the back-solved price', (targetIrr) => {
    assertForAllDeals((assumptions) => {
      const entryMultiple = solveEntryValuation(assumptions, targetIrr).multiple;

      expect(calculateLbo({ ...assumptions, entryMultiple }).irr).toBeCloseTo(targetIrr, 8);
    });
  });

  it.each([0.1, 0.25])('earns a target IRR of %d at the back-solved exit', (targetIrr) => {
    assertForAllDeals((assumptions) => {
      const exitMultiple = solveExitValuation(assumptions, targetIrr).multiple;

      expect(calculateLbo({ ...assumptions, exitMultiple }).irr).toBeCloseTo(targetIrr, 8);
    });
  });
});
