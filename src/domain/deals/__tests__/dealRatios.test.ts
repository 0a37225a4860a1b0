import { buildDeal } from '@tests/support/buildDeal';

import { EMPTY_DEAL_VALUES } from '../deal';
import { calculateDealRatios, describeMissingRatios } from '../dealRatios';

describe('calculateDealRatios', () => {
  it('computes margin, multiple and leverage', () => {
    expect(calculateDealRatios(buildDeal())).toEqual({ margin: 0.2, multiple: 10, leverage: 5 });
  });

  it.each([null, 0, -5])('has no margin when revenue is %s', (revenue) => {
    expect(calculateDealRatios(buildDeal({ revenue })).margin).toBeNull();
  });

  it.each([null, 0, -5])('has no multiple or leverage when EBITDA is %s', (ebitda) => {
    expect(calculateDealRatios(buildDeal({ ebitda }))).toMatchObject({
      multiple: null,
      leverage: null,
    });
  });

  it.each([null, 0, -5])('has no multiple when the enterprise value is %s', (enterpriseValue) => {
    expect(calculateDealRatios(buildDeal({ enterpriseValue })).multiple).toBeNull();
  });

  it('gives a negative margin for a negative EBITDA', () => {
    expect(calculateDealRatios(buildDeal({ ebitda: -50 })).margin).toBe(-0.1);
  });

  it('gives zero leverage for zero debt', () => {
    expect(calculateDealRatios(buildDeal({ debt: 0 })).leverage).toBe(0);
  });
});

describe('describeMissingRatios', () => {
  it('returns null when every ratio has a value', () => {
    expect(describeMissingRatios(buildDeal())).toBeNull();
  });

  it.each([
    ['Add debt to see the leverage.', { debt: null }],
    ['Add revenue above zero to see the margin.', { revenue: 0 }],
    ['Add an enterprise value above zero to see the multiple.', { enterpriseValue: 0 }],
    ['Add an EBITDA above zero to see the multiple and leverage.', { ebitda: -4 }],
    [
      'Add revenue, EBITDA, enterprise value and debt to see the margin, multiple and leverage.',
      EMPTY_DEAL_VALUES,
    ],
  ])('says "%s"', (expected, fields) => {
    expect(describeMissingRatios(buildDeal(fields))).toBe(expected);
  });
});
