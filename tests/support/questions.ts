import { type WriteContext } from '@/database/Database';
import {
  type QuestionProgressChange,
  updateQuestionProgress,
} from '@/database/repositories/questionRepository';

import { pressButton, pressRadio } from './interactions';

/** The first question of the PE track. */
export const RESUME_QUESTION = {
  id: 'pe-fit-walk-through-resume',
  prompt: /^Walk me through your resume/,
  answer: /Tolliver Ridge Supply/,
};

/** The 30th question of the PE track. */
export const LAST_FREE_QUESTION = {
  id: 'pe-markets-sector-thesis',
  prompt: /^If you had to put our next fund to work/,
};

/** The 31st question of the PE track. */
export const LOCKED_QUESTION = {
  id: 'pe-fit-why-banking-first',
  prompt: /^If you want to be an investor/,
  answer: /Marlowe Finch Bakeries/,
};

/** Returns a `seed` for `renderApp` that stores ratings and bookmarks. */
export function createQuestionProgressSeed(...changes: QuestionProgressChange[]) {
  return async (context: WriteContext) => {
    for (const change of changes) await updateQuestionProgress(context, change);
  };
}

export async function selectStatusFilter(label: string) {
  await pressButton('Filter questions');
  await pressButton(label);
}

export async function rateQuestion(ratingLabel: string) {
  await pressButton('Reveal answer');
  await pressRadio(ratingLabel);
}

export async function answerMockQuestions(...ratingLabels: string[]) {
  for (const ratingLabel of ratingLabels) {
    await rateQuestion(ratingLabel);
    await pressButton(/^(Next question|See summary)$/);
  }
}
