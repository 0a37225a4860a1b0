import { assert, constantFrom, integer, property } from 'fast-check';

import { EMPTY_DEAL_VALUES } from '../deal';
import { dealFormSchema, toDealFormValues } from '../dealForm';

function parseForm(fields: Record<string, string>) {
  return dealFormSchema.safeParse({
    ...toDealFormValues(EMPTY_DEAL_VALUES),
    codeName: 'Falcon',
    ...fields,
  });
}

describe('dealFormSchema', () => {
  it('accepts a code name alone', () => {
    expect(parseForm({}).data).toEqual({ ...EMPTY_DEAL_VALUES, codeName: 'Falcon' });
  });

  it('parses figures in an analyst’s notation', () => {
    expect(parseForm({ revenue: '$1.2bn', ebitda: '-4,5', growth: '12%' }).data).toMatchObject({
      revenue: 1200,
      ebitda: -4.5,
      growth: 0.12,
    });
  });

  it.each<[Record<string, string>, string]>([
    [{ codeName: '  ' }, 'Enter a code name.'],
    [{ revenue: 'abc' }, 'Enter an amount in millions, like 450.'],
    [{ revenue: '1,23,7' }, 'Enter an amount in millions, like 450.'],
    [{ revenue: '450000000' }, 'Enter it in millions: 450 for $450M.'],
    [{ revenue: '0.0000001' }, 'Use 4 decimals or fewer.'],
    [{ debt: '-1' }, 'Enter zero or more.'],
    [{ growth: '-100' }, 'Enter more than −100%.'],
    [{ revenue: '50', ebitda: '51' }, "EBITDA can't be more than revenue."],
  ])('rejects %j', (fields, expected) => {
    expect(parseForm(fields).error?.issues.map(({ message }) => message)).toEqual([expected]);
  });
});

describe('toDealFormValues', () => {
  it.each([
    [0.07, '7'],
    [0.005, '0.5%'],
    [0, '0'],
    [-0.125, '-12.5'],
  ])('shows the growth %s as "%s"', (growth, expected) => {
    expect(toDealFormValues({ ...EMPTY_DEAL_VALUES, growth }).growth).toBe(expected);
  });

  it('reopens every saved figure unchanged', () => {
    assert(
      property(
        integer({ min: -99, max: 999_999 }),
        constantFrom(1, 10, 1000, 10_000),
        (digits, divisor) => {
          const number = digits / divisor;
          const savedValues = parseForm({ ebitda: `${number}`, growth: `${number}%` }).data!;

          expect(dealFormSchema.parse(toDealFormValues(savedValues))).toEqual(savedValues);
        },
      ),
      { numRuns: 1000 },
    );
  });
});
