import { formatFigure } from '../figure';

describe('formatFigure', () => {
  it.each([
    [1237.25, 'money', '$1,237.25M'],
    [0.04, 'money', '$0.04M'],
    [-4, 'money', '−$4M'],
    [0.07, 'percent', '7%'],
    [0.0725, 'percent', '7.25%'],
    [10, 'multiple', '10.0x'],
    [null, 'money', '—'],
  ] as const)('formats %s as the %s %s', (value, unit, expected) => {
    expect(formatFigure({ value, unit })).toBe(expected);
  });
});
