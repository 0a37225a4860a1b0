import { type SolutionStepId } from '@/domain/lbo/solution/solutionStep';
import { formatMoney } from '@/domain/numbers/formatNumber';
import { isWithinTolerance } from '@/domain/numbers/isWithinTolerance';

import { listCheckpoints, type Checkpoint, type CheckpointId } from './checkpoints';
import { gradeAttempt, type AnsweredAttempt } from './gradeAttempt';

/** Rounding to a whole million is never reported as a mistake. */
const MIN_TOLERANCE = 0.5;

/** The candidate's own amounts, in millions. A blank field is omitted or null. */
export type CheckpointAmounts = Partial<Record<CheckpointId, number | null>>;

export interface MistakeDiagnosis {
  /** The solution step to open. */
  stepId: SolutionStepId;
  message: string;
}

/**
 * Locates the first step at which `amounts` differ from the model or, when none differs, the
 * first step that they leave unverified. Returns null when `amounts` has no value.
 */
export function findMistake(
  attempt: AnsweredAttempt,
  amounts: CheckpointAmounts,
): MistakeDiagnosis | null {
  const checkpoints = listCheckpoints(attempt.problem);
  const blankCheckpoints: Checkpoint[] = [];

  for (const checkpoint of checkpoints) {
    const actual = amounts[checkpoint.id] ?? null;
    if (actual === null) {
      blankCheckpoints.push(checkpoint);
    } else if (!matchesCheckpoint(actual, checkpoint)) {
      return {
        stepId: checkpoint.stepId,
        message: `${checkpoint.label}: you had ${formatMoney(actual)}, and it should be ${formatMoney(checkpoint.expected)}.`,
      };
    }
  }

  if (blankCheckpoints.length === checkpoints.length) return null;
  const [firstBlankCheckpoint] = blankCheckpoints;
  if (firstBlankCheckpoint) {
    return {
      stepId: firstBlankCheckpoint.stepId,
      message: 'What you entered matches. Check the first step you left blank.',
    };
  }
  return diagnoseFinalSteps(attempt);
}

function matchesCheckpoint(actual: number, { expected, toleranceRatio }: Checkpoint): boolean {
  const tolerance = Math.max(MIN_TOLERANCE, Math.abs(expected) * toleranceRatio);
  return isWithinTolerance(actual, expected, tolerance);
}

function diagnoseFinalSteps(attempt: AnsweredAttempt): MistakeDiagnosis {
  const { irr, moic, solved } = gradeAttempt(attempt);
  if (irr === 'correct' && moic === 'correct' && solved !== null) {
    return {
      stepId: 'backSolve',
      message: 'Your figures and returns match, so the slip is in the back-solve.',
    };
  }
  return {
    stepId: 'returns',
    message: 'Your figures match, so the slip is in turning them into MOIC and IRR.',
  };
}
