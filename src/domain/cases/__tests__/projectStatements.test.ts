import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';

import { type BalanceSheet, sumAssets, sumLiabilitiesAndEquity } from '../balanceSheet';
import { projectStatements, type Statements } from '../projectStatements';

const ASSUMPTIONS: LboAssumptions = {
  holdYears: 2,
  entryRevenue: 500,
  revenueGrowth: { amount: 50 },
  entryMargin: 0.2,
  exitMargin: 0.2,
  entryMultiple: 10,
  exitMultiple: 10,
  fees: 20,
  rolloverEquity: 0,
  tranches: [{ amount: 500, cashInterestRate: 0.08, pikInterestRate: 0 }],
  cashPolicy: 'sweep',
  depreciation: { amount: 20 },
  capex: { amount: 30 },
  workingCapitalIncrease: { revenueChangeRatio: 0.1 },
  taxRate: 0.25,
};

const OPENING_BALANCE_SHEET: BalanceSheet = {
  cash: 15,
  workingCapitalAssets: { Receivables: 80 },
  fixedAssets: 200,
  goodwill: 40,
  workingCapitalLiabilities: { Payables: 30 },
  otherLiabilities: 10,
  debt: 100,
  equity: 195,
};

function projectDeal(overrides: Partial<LboAssumptions> = {}): Statements {
  return projectStatements(
    calculateLbo({ ...ASSUMPTIONS, ...overrides }),
    500,
    OPENING_BALANCE_SHEET,
  );
}

function listImbalances({ balanceSheets }: Statements): number[] {
  return balanceSheets.map((sheet) => sumAssets(sheet) - sumLiabilitiesAndEquity(sheet));
}

describe('projectStatements', () => {
  it('records the price above the net assets acquired as goodwill', () => {
    expect(projectDeal().balanceSheets[0]?.goodwill).toBe(760);
  });

  it("replaces the seller's cash and debt at closing", () => {
    expect(projectDeal().balanceSheets[0]).toMatchObject({ cash: 0, debt: 500 });
  });

  it('charges fees to equity at closing', () => {
    expect(projectDeal().balanceSheets[0]?.equity).toBe(500);
  });

  it('scales working capital accounts with revenue', () => {
    expect(projectDeal().balanceSheets[2]).toMatchObject({
      workingCapitalAssets: { Receivables: expect.closeTo(96) },
      workingCapitalLiabilities: { Payables: expect.closeTo(36) },
    });
  });

  it('adds capex less depreciation to fixed assets', () => {
    expect(projectDeal().balanceSheets.map((sheet) => sheet.fixedAssets)).toEqual([200, 210, 220]);
  });

  it('holds free cash flow as cash when there is no sweep', () => {
    expect(projectDeal({ cashPolicy: 'accumulate' }).balanceSheets[2]?.cash).toBeCloseTo(52.5);
  });

  it('deducts a dividend from equity', () => {
    const { balanceSheets } = projectDeal({
      dividendRecap: { year: 1, amount: 100, cashInterestRate: 0.1 },
    });

    expect(balanceSheets[1]?.equity).toBeCloseTo(437.5);
  });

  it('derives credit ratios from ending net debt and cash interest', () => {
    expect(projectDeal().years[0]).toMatchObject({
      netLeverage: expect.closeTo(4.34),
      interestCoverage: expect.closeTo(2.75),
    });
  });

  it('exposes an inconsistent working capital assumption instead of plugging it', () => {
    const statements = projectDeal({ workingCapitalIncrease: { amount: 2 } });

    expect(listImbalances(statements)).toEqual([0, expect.closeTo(3), expect.closeTo(6)]);
  });

  it('projects no balance sheets without an opening balance sheet', () => {
    expect(projectStatements(calculateLbo(ASSUMPTIONS), 500).balanceSheets).toEqual([]);
  });
});
