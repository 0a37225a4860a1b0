import { z } from 'zod';

import { isWithinTolerance } from '@/domain/numbers/isWithinTolerance';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';

import { type DealFigures } from './deal';
import { type Figure, type FigureKey, listComputedFigures, listEnteredFigures } from './figure';
import { createRequiredFigureSchema } from './figureInput';

export interface QuizQuestion extends Figure {
  value: number;
  prompt: string;
}

export interface QuizResponse {
  question: QuizQuestion;
  /** Null when the candidate revealed the figure without answering. */
  answer: number | null;
  isCorrect: boolean;
}

const PROMPTS: Record<FigureKey, string> = {
  revenue: 'What was revenue?',
  ebitda: 'What was EBITDA?',
  growth: 'How fast was revenue growing?',
  enterpriseValue: 'What was the enterprise value?',
  debt: 'How much debt was there?',
  margin: 'What was the EBITDA margin?',
  multiple: 'What multiple of EBITDA was the price?',
  leverage: 'How many turns of leverage?',
};

interface Tolerance {
  hint: string;
  getLimit: (expected: number) => number;
}

export const QUIZ_TOLERANCES: Record<NumberUnit, Tolerance> = {
  money: { hint: 'Within 2% counts.', getLimit: (expected) => Math.abs(expected) * 0.02 },
  percent: { hint: 'Within half a point counts.', getLimit: () => 0.005 },
  multiple: { hint: 'Within 0.1x counts.', getLimit: () => 0.1 },
};

/** Returns a question for each figure that has a value: the entered ones, then the computed ones. */
export function buildQuizQuestions(deal: DealFigures): QuizQuestion[] {
  return [...listEnteredFigures(deal), ...listComputedFigures(deal)].flatMap(
    ({ value, ...figure }) =>
      value === null ? [] : [{ ...figure, value, prompt: PROMPTS[figure.key] }],
  );
}

export function createQuizAnswerSchema(
  unit: NumberUnit,
): z.ZodType<{ answer: number }, { answer: string }> {
  return z.object({ answer: createRequiredFigureSchema(unit) });
}

export function gradeQuizAnswer(question: QuizQuestion, answer: number | null): QuizResponse {
  const limit = QUIZ_TOLERANCES[question.unit].getLimit(question.value);
  const isCorrect = answer !== null && isWithinTolerance(answer, question.value, limit);
  return { question, answer, isCorrect };
}

export function listMissedQuestions(responses: readonly QuizResponse[]): QuizQuestion[] {
  return responses.filter(({ isCorrect }) => !isCorrect).map(({ question }) => question);
}
