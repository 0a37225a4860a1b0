import { buildDeal } from '@tests/support/buildDeal';

import { type Deal } from '../deal';
import { calculateDealLbo, findLboWarning } from '../dealLbo';
import { buildLboBasis } from '../lboBasis';
import { createLboFormSchema, type LboFormValues, toLboFormValues } from '../lboForm';

function buildBasis(fields: Partial<Deal> = {}) {
  const result = buildLboBasis(buildDeal(fields));
  if (result.status === 'incomplete') throw new Error(result.message);
  return result.basis;
}

function parseForm(values: Partial<LboFormValues>, basis = buildBasis()) {
  return createLboFormSchema(basis).safeParse({ ...toLboFormValues(basis, {}), ...values });
}

describe('buildLboBasis', () => {
  it.each([
    [{ growth: null, debt: null }, 'Add growth and debt to run this deal as an LBO.'],
    [{ ebitda: 0 }, 'Add an EBITDA above zero to run this deal as an LBO.'],
    [{ revenue: 0 }, 'Add revenue above zero to run this deal as an LBO.'],
    [
      { debt: 1000 },
      'The debt leaves no equity to invest. Add an enterprise value above the debt.',
    ],
  ])('says what to add for %j', (fields, message) => {
    expect(buildLboBasis(buildDeal(fields))).toEqual({ status: 'incomplete', message });
  });
});

describe('calculateDealLbo', () => {
  it('applies the stated assumptions', () => {
    const { result } = calculateDealLbo(buildBasis(), { holdYears: 1 });

    // Free cash flow is (110 - 16.5 - 40) * 0.75 - 5 = 35.125, and the exit price is 1,100.
    expect(result.exit.exitEquity).toBeCloseTo(635.125);
  });

  it('sizes the equity from overridden leverage', () => {
    const { result } = calculateDealLbo(buildBasis(), { leverage: 6 });

    expect(result.sourcesAndUses.entryEquity).toBe(400);
  });

  it('models a deal without debt', () => {
    const { result } = calculateDealLbo(buildBasis({ debt: 0, growth: 0 }), {});

    expect(result.moic).toBeCloseTo(1.31875, 5);
  });
});

describe('findLboWarning', () => {
  it.each([
    [{}, undefined],
    [{ interestRate: 0.2 }, 'Cash runs out in year 1'],
    [{ exitMultiple: 1 }, 'The equity is wiped out'],
  ])('gives %j the title %s', (overrides, expected) => {
    expect(findLboWarning(calculateDealLbo(buildBasis(), overrides).result)?.title).toBe(expected);
  });
});

describe('createLboFormSchema', () => {
  it('does not treat a rounded default as an override', () => {
    expect(parseForm({}, buildBasis({ ebitda: 93.7, growth: 0.0025 })).data).toStrictEqual({});
  });

  it('keeps only the changed inputs', () => {
    expect(parseForm({ holdYears: 3, leverage: '0' }).data).toStrictEqual({
      holdYears: 3,
      leverage: 0,
    });
  });

  it.each([
    [{ leverage: '10' }, 'Enter less than the 10.0x price.'],
    [{ exitMultiple: '0' }, 'Enter 1.0x to 100.0x.'],
    [{ interestRate: '' }, 'Enter a number.'],
    [{ growth: 'fast' }, 'Enter a percentage, like 12.5.'],
  ])('rejects %j', (values, expected) => {
    expect(parseForm(values).error?.issues[0]?.message).toBe(expected);
  });
});
