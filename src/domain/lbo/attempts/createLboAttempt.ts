import { type LboAttempt } from './lboAttempt';
import { getLboProblem, type PaperLbo } from '../paperLbo';
import { SKIPPED_ANSWERS } from './answerParts';
import { generateVariant } from '../variants/generateVariant';

export interface AttemptRequest {
  paperLbo: PaperLbo;
  isVariant: boolean;
}

/** Returns a running attempt. `startedAt` is also the seed of a variant. */
export function createLboAttempt(
  { paperLbo, isVariant }: AttemptRequest,
  id: string,
  startedAt: number,
): LboAttempt {
  return {
    ...SKIPPED_ANSWERS,
    id,
    lboId: paperLbo.id,
    problem: isVariant ? generateVariant(paperLbo, startedAt) : getLboProblem(paperLbo),
    isVariant,
    startedAt,
    finishedAt: null,
    durationSec: 0,
    timedOut: false,
    isAnswered: false,
    selfGrade: null,
    notes: '',
  };
}
