import { getPaperLbo } from '@/domain/lbo/__tests__/lboFixtures';
import { buildLboPrompt } from '@/domain/lbo/prompt/buildLboPrompt';

describe('buildLboPrompt', () => {
  it('lists the assumptions of the classic problem', () => {
    expect(buildLboPrompt(getPaperLbo('classic')).assumptionRows).toEqual([
      { label: 'Year 0 revenue', value: '$500M, +$50M a year' },
      { label: 'EBITDA margin', value: '20%' },
      { label: 'Entry and exit multiple', value: '10.0x' },
      { label: 'Term loan', value: '5.0x at 8%' },
      { label: 'D&A and capex', value: '$20M a year each' },
      { label: 'Working capital', value: '+$5M a year' },
      { label: 'Tax rate', value: '25%' },
    ]);
  });

  it.each([
    ['growth-and-fees', 'Year 0 revenue', '$200M, +10% a year'],
    ['growth-and-fees', 'Fees', '$20M'],
    ['cash-sweep', 'Working capital', 'No change'],
    ['margin-expansion', 'EBITDA margin', '10% to 15% by year 5'],
    ['margin-expansion', 'Working capital', '+10% of added revenue'],
    ['multiple-contraction', 'Exit multiple', '10.0x'],
    ['multiple-contraction', 'Capex', '$15M a year'],
    ['leverage-sensitivity', 'Debt cases', '4.0x, 5.0x, 6.0x'],
    ['solve-price', 'Asking multiple', '11.0x'],
    ['dividend-recap', 'Year 3 recap loan', '$300M at 10%'],
    ['pik-rollover', 'PIK note', '1.5x at 12% PIK'],
    ['pik-rollover', 'Rollover equity', '$150M'],
  ])('gives %s the row "%s"', (slug, label, value) => {
    expect(buildLboPrompt(getPaperLbo(slug)).assumptionRows).toContainEqual({ label, value });
  });

  it.each([
    ['classic', 'Interest is charged on each year’s opening balance and is tax deductible.'],
    ['classic', 'No debt is repaid before exit. Cash builds up and earns nothing.'],
    ['cash-sweep', 'All free cash flow repays debt at each year end.'],
    ['solve-exit', 'You sell at the end of year 4, at a multiple of that year’s EBITDA.'],
    ['pik-rollover', 'All free cash flow repays debt at each year end, in the order listed.'],
  ])('gives %s the convention "%s"', (slug, convention) => {
    expect(buildLboPrompt(getPaperLbo(slug)).conventions).toContain(convention);
  });

  it('omits the conventions of features that the deal lacks', () => {
    const { conventions } = buildLboPrompt(getPaperLbo('classic'));

    expect(conventions.join(' ')).not.toMatch(/PIK|recap|rollover|margin/);
  });

  it('names the case to answer in a leverage comparison', () => {
    expect(buildLboPrompt(getPaperLbo('leverage-sensitivity')).taskText).toContain('the 6.0x case');
  });

  it.each([
    ['solve-price', 'correct within 2%'],
    ['solve-exit', 'correct within 0.2x'],
  ])('states the tolerance of %s', (slug, toleranceText) => {
    expect(buildLboPrompt(getPaperLbo(slug)).taskText).toContain(toleranceText);
  });
});
