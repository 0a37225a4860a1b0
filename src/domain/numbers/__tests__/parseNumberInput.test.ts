import { parseNumberInput, type NumberUnit } from '@/domain/numbers/parseNumberInput';

describe('parseNumberInput', () => {
  it.each<[string, NumberUnit, number]>([
    ['20', 'percent', 0.2],
    ['20%', 'percent', 0.2],
    [' 20,5 % ', 'percent', 0.205],
    ['0.5%', 'percent', 0.005],
    ['0', 'percent', 0],
    ['-4', 'percent', -0.04],
    ['2.5x', 'multiple', 2.5],
    ['2,475X', 'multiple', 2.475],
    ['.8', 'multiple', 0.8],
    ['2.', 'multiple', 2],
    ['500M', 'money', 500],
    ['$1,237.5', 'money', 1237.5],
    ['1,237.5', 'money', 1237.5],
    ['$1,237M', 'money', 1237],
    ['237,5', 'money', 237.5],
    ['1.2bn', 'money', 1200],
    ['−$62.6M', 'money', -62.6],
    ['$-5', 'money', -5],
  ])('parses "%s" as the %s %d', (text, unit, value) => {
    expect(parseNumberInput(text, unit)).toEqual({ status: 'valid', value });
  });

  it.each<[string, NumberUnit]>([
    ['twenty', 'percent'],
    ['20-25', 'percent'],
    ['2.5x', 'percent'],
    ['$20', 'percent'],
    ['20%', 'multiple'],
    ['2 5', 'multiple'],
    ['2.5.1', 'multiple'],
    ['.', 'multiple'],
    ['1e3', 'money'],
    ['--5', 'money'],
    ['1.237,5', 'money'],
    ['12,37.5', 'money'],
    ['9999999999999999', 'money'],
  ])('rejects "%s" as %s', (text, unit) => {
    expect(parseNumberInput(text, unit).status).toBe('invalid');
  });

  it('reports whitespace as empty', () => {
    expect(parseNumberInput('  ', 'money')).toEqual({ status: 'empty' });
  });

  it.each(['1,237', '1,237bn'])('reads %s as 1,237 million', (text) => {
    expect(parseNumberInput(text, 'money')).toEqual({ status: 'valid', value: 1237 });
  });

  it('reports a percentage that could be a fraction as ambiguous', () => {
    expect(parseNumberInput('0.2', 'percent')).toEqual({
      status: 'ambiguous',
      message: 'Type 20 for 20%, or add a % sign.',
    });
  });
});
