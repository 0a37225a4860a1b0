import {
  formatIrr,
  formatMoic,
  formatMoney,
  formatMultiple,
  formatPercent,
} from '@/domain/numbers/formatNumber';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';
import { isMultipleOf } from '@/domain/numbers/rounding';

import { type AnsweredAttempt, type AnswerStatus, gradeAttempt } from './gradeAttempt';
import { calculateLboAnswer } from '../lboAnswer';

const MAX_DECIMAL_COUNT = 3;

export type LboAnswers = Omit<AnsweredAttempt, 'problem'>;

export const SKIPPED_ANSWERS: LboAnswers = {
  answerIrr: null,
  answerMoic: null,
  answerSolved: null,
};

/** One requested figure, with the model's value beside the candidate's. */
export interface AnswerPart {
  label: string;
  status: AnswerStatus;
  expectedText: string;
  /** Null if the candidate left the part blank. */
  actualText: string | null;
}

export function listAnswerParts(attempt: AnsweredAttempt): AnswerPart[] {
  const { irr, moic, solved } = calculateLboAnswer(attempt.problem);
  const grade = gradeAttempt(attempt);
  const parts: AnswerPart[] = [
    {
      label: 'IRR',
      status: grade.irr,
      expectedText: formatIrr(irr),
      actualText: formatAnswer(attempt.answerIrr, 'percent'),
    },
    {
      label: 'MOIC',
      status: grade.moic,
      expectedText: formatMoic(moic),
      actualText: formatAnswer(attempt.answerMoic, 'multiple'),
    },
  ];
  if (solved && grade.solved) {
    parts.push({
      label: solved.label,
      status: grade.solved,
      expectedText:
        solved.unit === 'money' ? formatMoney(solved.value) : formatMultiple(solved.value),
      actualText: formatAnswer(attempt.answerSolved, solved.unit),
    });
  }
  return parts;
}

/** Keeps the typed decimals, so that rounding cannot make an incorrect answer appear within tolerance. */
function formatAnswer(value: number | null, unit: NumberUnit): string | null {
  if (value === null) return null;
  switch (unit) {
    case 'percent':
      return formatPercent(value, countDecimals(value * 100));
    case 'multiple':
      return formatMultiple(value, countDecimals(value));
    case 'money':
      return formatMoney(value, countDecimals(value));
  }
}

function countDecimals(value: number): number {
  let decimalCount = 0;
  while (decimalCount < MAX_DECIMAL_COUNT && !isMultipleOf(value, 10 ** -decimalCount)) {
    decimalCount += 1;
  }
  return decimalCount;
}
