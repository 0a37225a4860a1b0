import { type AnsweredAttempt } from '@/domain/lbo/attempts/gradeAttempt';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { getLboProblem, type PaperLbo } from '@/domain/lbo/paperLbo';

import { buildPaperLbos } from '../../../../scripts/content/buildPaperLbos';

export const PAPER_LBOS = buildPaperLbos();

export function getPaperLbo(slug: string): PaperLbo {
  const paperLbo = PAPER_LBOS.find(({ id }) => id === `paper-lbo-${slug}`);
  if (!paperLbo) throw new Error(`No paper LBO has the slug ${slug}`);
  return paperLbo;
}

/** Defaults to the classic deal: entry equity 500, exit equity 1,237.5, 2.475x and 19.87%. */
export function buildAssumptions(overrides: Partial<LboAssumptions> = {}): LboAssumptions {
  return { ...getPaperLbo('classic').assumptions, ...overrides };
}

export function buildProblem(overrides: Partial<LboAssumptions> = {}): LboProblem {
  return { ...getLboProblem(getPaperLbo('classic')), assumptions: buildAssumptions(overrides) };
}

/** Defaults to a correct answer to the classic problem. */
export function buildAnsweredAttempt(overrides: Partial<AnsweredAttempt> = {}): AnsweredAttempt {
  return {
    problem: buildProblem(),
    answerIrr: 0.2,
    answerMoic: 2.5,
    answerSolved: null,
    ...overrides,
  };
}
