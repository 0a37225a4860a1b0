import { getPaperLbo } from '@/domain/lbo/__tests__/lboFixtures';
import { buildSolutionSteps } from '@/domain/lbo/solution/buildSolutionSteps';
import { type SolutionStep } from '@/domain/lbo/solution/solutionStep';

function findStep(slug: string, stepId: string): SolutionStep | undefined {
  return buildSolutionSteps(getPaperLbo(slug)).find((step) => step.id === stepId);
}

describe('buildSolutionSteps', () => {
  it('orders the steps from the equity check to the returns', () => {
    const stepIds = buildSolutionSteps(getPaperLbo('classic')).map((step) => step.id);

    expect(stepIds).toEqual([
      'equityCheck',
      'ebitda',
      'freeCashFlow',
      'netDebt',
      'exit',
      'returns',
    ]);
  });

  it.each([
    ['classic', 'equityCheck', '**$500M of equity**'],
    ['classic', 'ebitda', '**$150M in year 5**'],
    ['classic', 'freeCashFlow', '**$237.5M**'],
    ['classic', 'netDebt', '**$262.5M of net debt**'],
    ['classic', 'exit', '**$1,237.5M of exit equity**'],
    ['classic', 'returns', '**MOIC of 2.48x**'],
    ['solve-price', 'backSolve', '**highest price of $597.4M**'],
    ['solve-exit', 'backSolve', '**required exit multiple of 11.5x**'],
    ['dividend-recap', 'returns', 'Without the recap you would earn 2.53x and 20.4%.'],
    ['pik-rollover', 'equityCheck', '**your check is $600M** for 80%'],
  ])('gives %s a %s text with "%s"', (slug, stepId, expected) => {
    expect(findStep(slug, stepId)?.text).toContain(expected);
  });

  it.each([
    ['classic', 'freeCashFlow', 'the same $237.5M'],
    ['classic', 'returns', '15% is 2.01x and 20% is 2.49x'],
    ['growth-and-fees', 'ebitda', 'compounds to 1.61x'],
    ['leverage-sensitivity', 'leverageComparison', 'costs $256M at exit'],
    ['dividend-recap', 'returns', '+$42.1M at 20% and −$36.7M at 25%'],
    ['pik-rollover', 'netDebt', 'grows to 1.76x'],
  ])('gives %s a %s shortcut with "%s"', (slug, stepId, expected) => {
    expect(findStep(slug, stepId)?.shortcut).toContain(expected);
  });

  it.each([
    ['classic', 'ebitda', 'EBITDA', ['110', '120', '130', '140', '150']],
    ['classic', 'freeCashFlow', 'FCF', ['32.5', '40.0', '47.5', '55.0', '62.5']],
    ['dividend-recap', 'netDebt', 'Recap loan', ['0', '0', '300', '300', '300']],
    ['leverage-sensitivity', 'leverageComparison', 'IRR', ['14.1%', '16.0%', '18.9%']],
  ])('gives %s a %s table with the row %s', (slug, stepId, label, cells) => {
    const row = findStep(slug, stepId)?.table?.rows.find((candidate) => candidate.label === label);

    expect(row?.cells).toEqual(cells);
  });

  it('omits a table row that is zero in every year', () => {
    const labels = findStep('classic', 'freeCashFlow')?.table?.rows.map((row) => row.label);

    expect(labels).not.toContain('− PIK');
  });
});
