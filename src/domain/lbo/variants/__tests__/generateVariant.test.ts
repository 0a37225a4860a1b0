import { buildAssumptions, getPaperLbo, PAPER_LBOS } from '@/domain/lbo/__tests__/lboFixtures';
import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { lboProblemSchema, type LboProblem } from '@/domain/lbo/lboProblem';
import { applyLeverage, calculateLeverage } from '@/domain/lbo/model/leverage';
import { buildLboPrompt } from '@/domain/lbo/prompt/buildLboPrompt';
import { buildSolutionSteps } from '@/domain/lbo/solution/buildSolutionSteps';
import { generateVariant } from '@/domain/lbo/variants/generateVariant';
import { isMultipleOf } from '@/domain/numbers/rounding';

const SEED_COUNT = 1200;
const SOLUTION_SAMPLE_COUNT = 25;

function listCases({ assumptions, task }: LboProblem): LboAssumptions[] {
  const otherLeverages = task.type === 'compareLeverage' ? task.otherLeverages : [];
  return [assumptions, ...otherLeverages.map((leverage) => applyLeverage(assumptions, leverage))];
}

function hasNegativeCashOrEquity(assumptions: LboAssumptions): boolean {
  const { sourcesAndUses, years, exit } = calculateLbo(assumptions);
  const cashBalances = years.map((year) => year.endingCash);
  return Math.min(sourcesAndUses.sponsorEquity, exit.exitEquity, ...cashBalances) < 0;
}

function getConventionsWithoutDigits(problem: LboProblem): string {
  return buildLboPrompt(problem).conventions.join(' ').replace(/\d/g, '');
}

describe('generateVariant', () => {
  it('returns the same problem for the same seed', () => {
    const paperLbo = getPaperLbo('classic');

    expect(generateVariant(paperLbo, 7)).toEqual(generateVariant(paperLbo, 7));
  });

  it('throws on a fractional seed', () => {
    expect(() => generateVariant(getPaperLbo('classic'), 0.5)).toThrow(
      'seed must be an integer, received 0.5',
    );
  });

  it('throws when no sample is plausible', () => {
    const assumptions = buildAssumptions({ capex: { amount: 900 } });

    expect(() => generateVariant({ ...getPaperLbo('classic'), assumptions }, 7)).toThrow(
      'No plausible variant of paper-lbo-classic',
    );
  });
});

describe.each(PAPER_LBOS)('the variants of $id', (paperLbo) => {
  const variants = Array.from({ length: SEED_COUNT }, (_, seed) => generateVariant(paperLbo, seed));
  const serializedAssumptions = variants.map((variant) => JSON.stringify(variant.assumptions));

  it('include at least 1,000 distinct deals', () => {
    expect(new Set(serializedAssumptions).size).toBeGreaterThanOrEqual(1000);
  });

  it('have no negative cash or equity', () => {
    expect(variants.flatMap(listCases).filter(hasNegativeCashOrEquity)).toEqual([]);
  });

  it('satisfy lboProblemSchema', () => {
    expect(variants.filter((variant) => !lboProblemSchema.safeParse(variant).success)).toEqual([]);
  });

  it('have only whole amounts and whole percentages as inputs', () => {
    const fractionalInputPattern = /[1-9]\d*\.\d|\.\d{3}/;

    expect(serializedAssumptions.filter((json) => fractionalInputPattern.test(json))).toEqual([]);
  });

  it('have a leverage that is a multiple of 0.5', () => {
    const leverages = variants.map((variant) => calculateLeverage(variant.assumptions));

    expect(leverages.filter((leverage) => !isMultipleOf(leverage, 0.5))).toEqual([]);
  });

  it('keep the conventions of the original', () => {
    const conventions = new Set(variants.map(getConventionsWithoutDigits));

    expect([...conventions]).toEqual([getConventionsWithoutDigits(paperLbo)]);
  });

  it('have a solution with no missing value', () => {
    const solutions = variants.slice(0, SOLUTION_SAMPLE_COUNT).map(buildSolutionSteps);

    expect(JSON.stringify(solutions)).not.toMatch(/NaN|undefined|Infinity/);
  });
});
