import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { lboAssumptionsSchema } from '@/domain/lbo/lboAssumptions';
import lboCases from '@tests/fixtures/lbo-cases.json';

import { buildAssumptions } from './lboFixtures';

describe('calculateLbo', () => {
  it.each(lboCases)('reproduces the reference case "$name"', ({ assumptions, expected }) => {
    const result = calculateLbo(lboAssumptionsSchema.parse(assumptions));

    expect(result).toMatchObject({
      sourcesAndUses: { entryEquity: expect.closeTo(expected.entryEquity, 3) },
      years: expected.freeCashFlows.map((amount) => ({ freeCashFlow: expect.closeTo(amount, 3) })),
      exit: { exitEquity: expect.closeTo(expected.exitEquity, 3) },
      moic: expect.closeTo(expected.moic, 3),
      irr: expect.closeTo(expected.irr, 4),
    });
  });

  it('charges no tax on a loss and does not carry the loss forward', () => {
    const { years } = calculateLbo(buildAssumptions({ depreciation: { amount: 80 } }));

    expect(years.map((year) => year.tax)).toEqual([0, 0, 2.5, 5, 7.5]);
  });

  it('sweeps the second tranche once the first is repaid', () => {
    const tranches = [
      { amount: 50, cashInterestRate: 0, pikInterestRate: 0 },
      { amount: 450, cashInterestRate: 0, pikInterestRate: 0 },
    ];

    const { years } = calculateLbo(buildAssumptions({ cashPolicy: 'sweep', tranches }));

    expect(years[0]?.tranches.map((tranche) => tranche.repayment)).toEqual([50, 12.5]);
  });

  it('holds the cash that remains after a sweep repays all debt', () => {
    const tranches = [{ amount: 50, cashInterestRate: 0, pikInterestRate: 0 }];

    const { exit } = calculateLbo(buildAssumptions({ cashPolicy: 'sweep', tranches }));

    expect(exit).toMatchObject({ debt: 0, cash: 337.5 });
  });

  it('reports a shortfall as negative cash and repays nothing', () => {
    const { years } = calculateLbo(
      buildAssumptions({ cashPolicy: 'sweep', capex: { amount: 60 } }),
    );

    expect(years[0]).toMatchObject({ debtRepayment: 0, endingCash: -7.5 });
  });

  it('limits the loss to the entry equity', () => {
    expect(calculateLbo(buildAssumptions({ exitMultiple: 1 }))).toMatchObject({ moic: 0, irr: -1 });
  });

  it('throws when the debt leaves no entry equity', () => {
    expect(() => calculateLbo(buildAssumptions({ entryMultiple: 5 }))).toThrow(
      'entryEquity must be positive, received 0',
    );
  });
});
