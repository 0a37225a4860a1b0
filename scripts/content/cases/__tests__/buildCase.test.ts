import { readMarkdownFile } from '../../readContentFile';
import { buildCase } from '../buildCase';
import { caseFrontMatterSchema } from '../caseFrontMatter';

const { frontMatter, body } = readMarkdownFile(
  'content/cases/5-dunmarrow-waste.md',
  caseFrontMatterSchema,
);

function buildScenario(scenario: string): string {
  const lists = '# Deliverables\n- One\n# Strong answer\n- Two\n# Mistakes\n- Three';
  return buildCase('case.md', frontMatter, `# Scenario\n${scenario}\n${lists}`).scenario;
}

function buildWithFrontMatter(overrides: object): void {
  buildCase('case.md', caseFrontMatterSchema.parse({ ...frontMatter, ...overrides }), body);
}

describe('buildCase', () => {
  it('fills placeholders from the assumptions and the model', () => {
    expect(buildScenario('{{entryMultiple}} is {{purchasePrice}}.')).toBe('9.0x is $792M.');
  });

  it('removes an assumption that a sensitivity sets to null', () => {
    expect(buildScenario('{{irr}} and {{noRecap.irr}}')).toBe('19.2% and 17.9%');
  });

  it('lists only the debt at closing in the financing exhibit', () => {
    expect(buildScenario('{{exhibit.financing}}').split('\n')).toEqual([
      '| Debt | Amount | Interest |',
      '| :-- | --: | --: |',
      '| Term loan A | $44M | 7% cash |',
      '| Term loan B | $396M | 8% cash |',
    ]);
  });

  it('renders outflows in parentheses and zeros as dashes', () => {
    expect(buildCase('case.md', frontMatter, body)).toMatchObject({
      statements: expect.stringContaining('| Dividend | – | – | (175.0) | – | – |'),
    });
  });

  it('omits an optional statement line that is zero in every year', () => {
    expect(buildCase('case.md', frontMatter, body)).toMatchObject({
      statements: expect.not.stringContaining('PIK interest'),
    });
  });

  it('rejects an unknown placeholder', () => {
    expect(() => buildScenario('{{year6.ebitda}}')).toThrow(
      'case.md has an unknown placeholder {{year6.ebitda}}',
    );
  });

  it('rejects a malformed placeholder', () => {
    expect(() => buildScenario('{{irr}')).toThrow('case.md has a malformed placeholder {{irr}');
  });

  it('rejects a missing section', () => {
    expect(() => buildCase('case.md', frontMatter, '# Scenario\nText')).toThrow(
      'case.md has no "# Deliverables" section',
    );
  });

  it('rejects a list line without a marker', () => {
    expect(() => buildCase('case.md', frontMatter, `${body}\nText`)).toThrow(
      'case.md has a line that is not a list item: "Text"',
    );
  });

  it('rejects an unnamed tranche', () => {
    expect(() => buildWithFrontMatter({ trancheNames: ['A', 'B'] })).toThrow(
      'trancheNames must name every tranche',
    );
  });

  it('rejects a sensitivity that overrides an unknown assumption', () => {
    expect(() => buildWithFrontMatter({ sensitivities: { noRecap: { recap: null } } })).toThrow(
      /sensitivities/,
    );
  });

  it('rejects an opening balance sheet that does not balance', () => {
    const openingBalanceSheet = { ...frontMatter.openingBalanceSheet, equity: 0 };

    expect(() => buildWithFrontMatter({ openingBalanceSheet })).toThrow(
      'case.md openingBalanceSheet does not balance',
    );
  });

  it('rejects a working capital assumption that contradicts the opening balance sheet', () => {
    const assumptions = { ...frontMatter.assumptions, workingCapitalIncrease: { amount: 9 } };

    expect(() => buildWithFrontMatter({ assumptions })).toThrow('case.md year 1 does not balance');
  });
});
