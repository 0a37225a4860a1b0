import { formatIrr, formatMoic, formatMoney } from '@/domain/numbers/formatNumber';
import { isWithinTolerance } from '@/domain/numbers/isWithinTolerance';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';

import { type AnswerKey } from './caseStudy';

interface AnswerField {
  id: keyof AnswerKey;
  label: string;
  unit: NumberUnit;
  /** Absolute and inclusive, in the unit of the answer key. */
  tolerance: number;
}

/** A figure that the candidate left blank is null or absent. */
export type CaseAnswers = Partial<Record<keyof AnswerKey, number | null>>;

export interface AnswerCheck {
  id: keyof AnswerKey;
  status: 'correct' | 'tooHigh' | 'tooLow' | 'unanswered';
  expectedText: string;
}

const UNIT_FORMATTERS: Record<NumberUnit, (value: number) => string> = {
  money: formatMoney,
  multiple: formatMoic,
  percent: formatIrr,
};

/** In model order. The tolerances allow for rounding a spreadsheet's output, not for estimating. */
export const ANSWER_FIELDS: readonly AnswerField[] = [
  { id: 'sponsorEquity', label: 'Sponsor equity', unit: 'money', tolerance: 0.5 },
  { id: 'yearOneFreeCashFlow', label: 'Year 1 free cash flow', unit: 'money', tolerance: 0.2 },
  { id: 'exitNetDebt', label: 'Exit net debt', unit: 'money', tolerance: 1 },
  { id: 'moic', label: 'MOIC', unit: 'multiple', tolerance: 0.05 },
  { id: 'irr', label: 'IRR', unit: 'percent', tolerance: 0.005 },
];

/** States the tolerance for the candidate, such as `Within $0.5M`. */
export function describeTolerance({ unit, tolerance }: AnswerField): string {
  // A difference between two percentages is in points; "0.5%" would read as a relative error.
  return `Within ${UNIT_FORMATTERS[unit](tolerance).replace('%', ' points')}`;
}

export function formatExpectedAnswer(answerKey: AnswerKey, { id, unit }: AnswerField): string {
  return UNIT_FORMATTERS[unit](answerKey[id]);
}

/** Compares `answers`, in the units of `answerKey`, and returns one check per answer field. */
export function checkCaseAnswers(answerKey: AnswerKey, answers: CaseAnswers): AnswerCheck[] {
  return ANSWER_FIELDS.map((field) => ({
    id: field.id,
    status: getAnswerStatus(answers[field.id] ?? null, answerKey[field.id], field.tolerance),
    expectedText: formatExpectedAnswer(answerKey, field),
  }));
}

function getAnswerStatus(
  actual: number | null,
  expected: number,
  tolerance: number,
): AnswerCheck['status'] {
  if (actual === null) return 'unanswered';
  if (isWithinTolerance(actual, expected, tolerance)) return 'correct';
  return actual > expected ? 'tooHigh' : 'tooLow';
}
