import {
  formatIrr,
  formatMoic,
  formatMoney,
  formatMultiple,
  formatPercent,
} from '@/domain/numbers/formatNumber';

describe('formatMoney', () => {
  it.each([
    [500, '$500M'],
    [1237.5, '$1,237.5M'],
    [999.96, '$1,000M'],
    [-62.65, '−$62.7M'],
    [-0.01, '$0M'],
  ])('formats %d as %s', (millions, expected) => {
    expect(formatMoney(millions)).toBe(expected);
  });
});

describe('formatPercent', () => {
  it.each([
    [0.07, '7%'],
    [0.1987, '19.9%'],
  ])('formats %d as %s', (fraction, expected) => {
    expect(formatPercent(fraction)).toBe(expected);
  });
});

describe('formatIrr', () => {
  it('keeps a zero decimal', () => {
    expect(formatIrr(0.2)).toBe('20.0%');
  });
});

describe('formatMultiple', () => {
  it('shows one decimal', () => {
    expect(formatMultiple(10)).toBe('10.0x');
  });
});

describe('formatMoic', () => {
  it('rounds an exact half up despite floating point', () => {
    expect(formatMoic(1.005)).toBe('1.01x');
  });
});
