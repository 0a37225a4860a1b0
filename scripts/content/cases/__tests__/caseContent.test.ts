import { sumAssets, sumLiabilitiesAndEquity } from '@/domain/cases/balanceSheet';
import { projectStatements } from '@/domain/cases/projectStatements';
import { calculateLbo } from '@/domain/lbo/calculateLbo';
import { sumValues } from '@/domain/numbers/sumValues';

import { buildCases } from '../../buildCases';
import { readMarkdownFile } from '../../readContentFile';
import { caseFrontMatterSchema } from '../caseFrontMatter';

const cases = buildCases();

/** Returns the body rows of each table in `markdown`, split into cells. */
function parseTables(markdown: string): string[][][] {
  const tables = markdown.split('\n\n').filter((block) => block.startsWith('|'));
  return tables.map((table) =>
    table
      .split('\n')
      .slice(2)
      .map((row) => row.split('|').slice(1, -1)),
  );
}

function parseAmount(cell = ''): number {
  const magnitude = Number(cell.replace(/[^\d.]/g, ''));
  return cell.includes('(') ? -magnitude : magnitude;
}

describe('case content', () => {
  it('has two simple cases, three three-statement cases and two memos', () => {
    expect(cases.map(({ format }) => format)).toEqual([
      'simple',
      'simple',
      'threeStatement',
      'threeStatement',
      'threeStatement',
      'memo',
      'memo',
    ]);
  });

  it('has one free case, in the simple format', () => {
    expect(cases.filter(({ free }) => free).map(({ format }) => format)).toEqual(['simple']);
  });

  it('sets each case in a different industry', () => {
    expect(new Set(cases.map(({ industry }) => industry)).size).toBe(7);
  });

  it('limits scenario exhibits to four columns', () => {
    const rows = cases.flatMap(({ scenario }) => parseTables(scenario).flat());

    expect(rows.filter((row) => row.length > 4)).toEqual([]);
  });

  // The expected values come from an independent solution of each case's displayed text.
  it.each([
    ['case-bramwick-pest-control', 230, 14.5305, 83.1443, 2.5839, 0.2091],
    ['case-orrendale-cartons', 226, 16.8, 282.75, 2.1188, 0.2065],
    ['case-veldran-aero-fasteners', 378, 12.415, 274.1396, 2.4695, 0.1982],
    ['case-civiquill-software', 300, 20.6235, 195.459, 2.5725, 0.208],
    ['case-dunmarrow-waste', 372, 15.9211, 509.2422, 2.2096, 0.1921],
  ])('has the answer key of %s', (id, sponsorEquity, freeCashFlow, exitNetDebt, moic, irr) => {
    expect(cases.find((caseStudy) => caseStudy.id === id)).toMatchObject({
      answerKey: {
        sponsorEquity: expect.closeTo(sponsorEquity),
        yearOneFreeCashFlow: expect.closeTo(freeCashFlow),
        exitNetDebt: expect.closeTo(exitNetDebt),
        moic: expect.closeTo(moic, 3),
        irr: expect.closeTo(irr, 3),
      },
    });
  });

  it.each(['3-veldran-aero-fasteners', '4-civiquill-software', '5-dunmarrow-waste'])(
    'balances %s at closing and in all five years',
    (fileName) => {
      const { assumptions, openingBalanceSheet } = readMarkdownFile(
        `content/cases/${fileName}.md`,
        caseFrontMatterSchema,
      ).frontMatter;

      const { balanceSheets } = projectStatements(
        calculateLbo(assumptions),
        assumptions.entryRevenue,
        openingBalanceSheet,
      );

      const imbalances = balanceSheets.map(
        (sheet) => sumAssets(sheet) - sumLiabilitiesAndEquity(sheet),
      );
      expect(imbalances).toEqual(Array(6).fill(expect.closeTo(0, 8)));
    },
  );

  it('has memo exhibits whose lines sum to their totals', () => {
    const tablesWithTotals = cases
      .filter(({ format }) => format === 'memo')
      .flatMap(({ scenario }) => parseTables(scenario))
      .filter((rows) => rows.at(-1)?.[0]?.includes('**'));
    const amountColumns = tablesWithTotals.flatMap((rows) =>
      (rows[0] ?? []).map((_, index) => rows.map((row) => parseAmount(row[index]))).slice(1),
    );

    const differences = amountColumns.map(
      (column) => sumValues(column.slice(0, -1)) - (column.at(-1) ?? 0),
    );

    expect(differences).toEqual(Array(10).fill(expect.closeTo(0)));
  });
});
