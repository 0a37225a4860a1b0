import { lboProblemSchema } from '@/domain/lbo/lboProblem';
import { getLboProblem } from '@/domain/lbo/paperLbo';

import { buildProblem, PAPER_LBOS } from './lboFixtures';

describe.each(PAPER_LBOS)('the problem of $id', (paperLbo) => {
  const problem = getLboProblem(paperLbo);

  it('is unchanged by a JSON round trip', () => {
    expect(lboProblemSchema.parse(JSON.parse(JSON.stringify(problem)))).toEqual(problem);
  });

  it('serializes to fewer than 3,000 characters', () => {
    expect(JSON.stringify(problem).length).toBeLessThan(3000);
  });
});

describe('lboProblemSchema', () => {
  it.each([
    ['a figure in the text', { ...buildProblem(), situation: 'It has 12 plants.' }],
    ['a deal without debt', buildProblem({ tranches: [] })],
    [
      'growth as both an amount and a rate',
      buildProblem({ revenueGrowth: { amount: 5, rate: 0.1 } }),
    ],
    [
      'a recap after the exit',
      buildProblem({ dividendRecap: { year: 6, amount: 100, cashInterestRate: 0.1 } }),
    ],
  ])('rejects %s', (_description, problem) => {
    expect(lboProblemSchema.safeParse(problem).success).toBe(false);
  });
});
