import { groupByKey } from '@/domain/collections/collections';

import { getBestTimeSec } from './getBestTimeSec';
import { gradeAttempt } from './gradeAttempt';
import { type LboAttempt } from './lboAttempt';
import { type PaperLbo } from '../paperLbo';

export type AttemptStatus =
  | 'running'
  | 'awaitingAnswer'
  | 'correct'
  | 'correctAfterTimeout'
  | 'timedOut'
  | 'incorrect'
  | 'unanswered';

export interface LboProgress {
  paperLbo: PaperLbo;
  /** Oldest first. */
  attempts: LboAttempt[];
  runningAttempt: LboAttempt | undefined;
  bestTimeSec: number | null;
  /** True after a correct answer within the time limit, on the original numbers or a variant. */
  isSolved: boolean;
}

export function getAttemptStatus(attempt: LboAttempt): AttemptStatus {
  if (attempt.finishedAt === null) return 'running';
  const { overall } = gradeAttempt(attempt);
  if (attempt.timedOut) return overall === 'correct' ? 'correctAfterTimeout' : 'timedOut';
  return attempt.isAnswered ? overall : 'awaitingAnswer';
}

/** Returns one item for each of `paperLbos`. `allAttempts` must be sorted oldest first. */
export function listLboProgress(
  paperLbos: readonly PaperLbo[],
  allAttempts: readonly LboAttempt[],
): LboProgress[] {
  const attemptsByLboId = groupByKey(allAttempts, (attempt) => attempt.lboId);
  return paperLbos.map((paperLbo) => {
    const attempts = attemptsByLboId.get(paperLbo.id) ?? [];
    return {
      paperLbo,
      attempts,
      runningAttempt: attempts.find((attempt) => attempt.finishedAt === null),
      bestTimeSec: getBestTimeSec(attempts),
      isSolved: attempts.some((attempt) => getAttemptStatus(attempt) === 'correct'),
    };
  });
}

/** Returns the prompt with a running attempt, or else the first unsolved one. */
export function findNextLbo(progressList: readonly LboProgress[]): LboProgress | undefined {
  return (
    progressList.find(({ runningAttempt }) => runningAttempt) ??
    progressList.find(({ isSolved }) => !isSolved)
  );
}

export function countSolvedLbos(progressList: readonly LboProgress[]): number {
  return progressList.filter(({ isSolved }) => isSolved).length;
}
