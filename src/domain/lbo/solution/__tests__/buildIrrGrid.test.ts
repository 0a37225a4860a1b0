import { buildProblem } from '@/domain/lbo/__tests__/lboFixtures';
import { buildIrrGrid } from '@/domain/lbo/solution/buildIrrGrid';

describe('buildIrrGrid', () => {
  it('centers the columns on the exit multiple', () => {
    const { exitMultipleLabels } = buildIrrGrid(buildProblem());

    expect(exitMultipleLabels).toEqual(['8.0x', '9.0x', '10.0x', '11.0x', '12.0x']);
  });

  it('marks exactly one cell as the base case', () => {
    const cells = buildIrrGrid(buildProblem()).rows.flatMap((row) => row.cells);

    expect(cells.filter((cell) => cell.isBaseCase)).toMatchObject([{ text: '19.9%' }]);
  });

  it('recalculates equity and interest for each leverage', () => {
    const [firstRow] = buildIrrGrid(buildProblem()).rows;

    // At 4.0x of debt and an 8.0x exit, entry equity is 600 and exit equity is 1,067.5.
    expect(firstRow?.cells[0]?.text).toBe('12.2%');
  });

  it('omits a leverage that leaves no sponsor equity', () => {
    const { rows } = buildIrrGrid(buildProblem({ entryMultiple: 6 }));

    expect(rows.map((row) => row.leverageLabel)).toEqual(['4.0x', '5.0x']);
  });
});
