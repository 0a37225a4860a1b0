import { paperLboSchema } from '@/domain/lbo/paperLbo';

import { buildPaperLbos } from '../buildPaperLbos';

describe('buildPaperLbos', () => {
  const paperLbos = buildPaperLbos();

  it('builds ten items that satisfy paperLboSchema', () => {
    expect(paperLboSchema.array().parse(paperLbos)).toHaveLength(10);
  });

  it('makes only the first two free', () => {
    const freeIndexes = paperLbos.flatMap(({ free }, index) => (free ? [index] : []));

    expect(freeIndexes).toEqual([0, 1]);
  });

  it('writes the tables of a step as Markdown', () => {
    expect(paperLbos[0]?.steps[1]).toContain('| EBITDA | 110 | 120 | 130 | 140 | 150 |');
  });

  // The expected values come from a separate implementation whose only input is the prompt text.
  it.each([
    ['paper-lbo-classic', 2.475, 0.1987],
    ['paper-lbo-growth-and-fees', 2.245, 0.1756],
    ['paper-lbo-cash-sweep', 2.8234, 0.2307],
    ['paper-lbo-margin-expansion', 3.4333, 0.2798],
    ['paper-lbo-multiple-contraction', 2.0046, 0.1492],
    ['paper-lbo-leverage-sensitivity', 2.3733, 0.1887],
    ['paper-lbo-solve-price', 2.0556, 0.155],
    ['paper-lbo-solve-exit', 1.7017, 0.1421],
    ['paper-lbo-dividend-recap', 2.4278, 0.2253],
    ['paper-lbo-pik-rollover', 2.7043, 0.2201],
  ])('gives %s a MOIC of %d and an IRR of %d', (id, moic, irr) => {
    expect(paperLbos.find((paperLbo) => paperLbo.id === id)).toMatchObject({
      answerMoic: expect.closeTo(moic, 4),
      answerIrr: expect.closeTo(irr, 4),
    });
  });
});
