import { calculateLboAnswer } from '@/domain/lbo/lboAnswer';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { isWithinTolerance } from '@/domain/numbers/isWithinTolerance';
import { roundToStep } from '@/domain/numbers/rounding';

interface GradingRule {
  tolerance: number;
  /** The step to which the solution rounds the expected value. */
  displayStep: number;
}

export const IRR_RULE: GradingRule = { tolerance: 0.01, displayStep: 0.001 };
export const MOIC_RULE: GradingRule = { tolerance: 0.1, displayStep: 0.01 };
const SOLVED_DISPLAY_STEP = 0.1;

export type AnswerStatus = 'correct' | 'incorrect' | 'unanswered';

export interface AnsweredAttempt {
  problem: LboProblem;
  /** A fraction. */
  answerIrr: number | null;
  answerMoic: number | null;
  answerSolved: number | null;
}

interface AttemptGrade {
  /** `correct` if every part is correct, and `unanswered` if every part is unanswered. */
  overall: AnswerStatus;
  irr: AnswerStatus;
  moic: AnswerStatus;
  /** Null unless the task is a back-solve. */
  solved: AnswerStatus | null;
}

export function gradeAttempt(attempt: AnsweredAttempt): AttemptGrade {
  const expected = calculateLboAnswer(attempt.problem);

  const irr = gradeValue(attempt.answerIrr, expected.irr, IRR_RULE);
  const moic = gradeValue(attempt.answerMoic, expected.moic, MOIC_RULE);
  if (!expected.solved) return { overall: combineStatuses([irr, moic]), irr, moic, solved: null };

  const solvedRule = { tolerance: expected.solved.tolerance, displayStep: SOLVED_DISPLAY_STEP };
  const solved = gradeValue(attempt.answerSolved, expected.solved.value, solvedRule);
  return { overall: combineStatuses([irr, moic, solved]), irr, moic, solved };
}

function gradeValue(actual: number | null, expected: number, rule: GradingRule): AnswerStatus {
  if (actual === null) return 'unanswered';
  // The displayed value also counts, so that 21% is never marked incorrect beside "20.0%".
  const isCorrect =
    isWithinTolerance(actual, expected, rule.tolerance) ||
    isWithinTolerance(actual, roundToStep(expected, rule.displayStep), rule.tolerance);
  return isCorrect ? 'correct' : 'incorrect';
}

function combineStatuses(statuses: readonly AnswerStatus[]): AnswerStatus {
  if (statuses.every((status) => status === 'unanswered')) return 'unanswered';
  return statuses.every((status) => status === 'correct') ? 'correct' : 'incorrect';
}
