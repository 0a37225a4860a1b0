import { getPaperLbo } from '@/domain/lbo/__tests__/lboFixtures';
import { buildValueBridgeBars } from '@/domain/lbo/solution/buildValueBridgeBars';

describe('buildValueBridgeBars', () => {
  it('links entry equity to exit equity', () => {
    expect(buildValueBridgeBars(getPaperLbo('classic').assumptions)).toEqual([
      { label: 'Equity in', kind: 'total', start: 0, end: 500, valueText: '500' },
      { label: 'EBITDA', kind: 'increase', start: 500, end: 1000, valueText: '+500' },
      { label: 'Multiple', kind: 'unchanged', start: 1000, end: 1000, valueText: '0' },
      { label: 'Cash build', kind: 'increase', start: 1000, end: 1237.5, valueText: '+238' },
      { label: 'Equity out', kind: 'total', start: 0, end: 1237.5, valueText: '1,238' },
    ]);
  });

  it('shows fees as a decrease', () => {
    const bars = buildValueBridgeBars(getPaperLbo('growth-and-fees').assumptions);

    expect(bars.at(-2)).toMatchObject({ label: 'Fees', kind: 'decrease', valueText: '−20' });
  });

  it('includes a dividend in the final total', () => {
    const bars = buildValueBridgeBars(getPaperLbo('dividend-recap').assumptions);

    expect(bars.at(-1)).toMatchObject({ label: 'Total out', end: 1092.5 });
  });
});
