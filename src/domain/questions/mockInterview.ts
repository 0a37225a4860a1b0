import { groupByKey, sumBy } from '@/domain/collections/collections';
import { type RandomSource, shuffleItems } from '@/domain/random/random';

import { type Question, QUESTION_CATEGORIES, type QuestionCategory } from './question';
import { type Rating } from './questionProgress';

export const MOCK_QUESTION_COUNT = 10;

export interface MockAnswer {
  question: Question;
  rating: Rating;
  /** The time from showing the prompt to revealing the answer. */
  durationSec: number;
  /** The indexes in `question.keyPoints` that the candidate ticked. */
  checkedIndexes: readonly number[];
}

export type RatingCounts = Record<Rating, number>;

interface MockResult {
  ratingCounts: RatingCounts;
  /** The categories that were asked, in the order of `QUESTION_CATEGORIES`. */
  categories: { category: QuestionCategory; ratingCounts: RatingCounts }[];
  averageDurationSec: number;
  keyPointCount: number;
  checkedKeyPointCount: number;
  weakQuestionIds: string[];
}

/** Samples up to `MOCK_QUESTION_COUNT` of `questions` without replacement. */
export function sampleQuestionIds(questions: readonly Question[], random: RandomSource): string[] {
  return shuffleItems(questions, random)
    .slice(0, MOCK_QUESTION_COUNT)
    .map(({ id }) => id);
}

export function listMissedKeyPoints({ question, checkedIndexes }: MockAnswer): string[] {
  return question.keyPoints.filter((_, index) => !checkedIndexes.includes(index));
}

function countRatings(answers: readonly MockAnswer[]): RatingCounts {
  const counts = { weak: 0, ok: 0, strong: 0 };
  for (const { rating } of answers) counts[rating] += 1;
  return counts;
}

export function summarizeAnswers(answers: readonly MockAnswer[]): MockResult {
  const answersByCategory = groupByKey(answers, ({ question }) => question.category);
  const totalDurationSec = sumBy(answers, ({ durationSec }) => durationSec);

  return {
    ratingCounts: countRatings(answers),
    categories: QUESTION_CATEGORIES.flatMap((category) => {
      const categoryAnswers = answersByCategory.get(category);
      return categoryAnswers ? [{ category, ratingCounts: countRatings(categoryAnswers) }] : [];
    }),
    averageDurationSec: Math.round(totalDurationSec / Math.max(answers.length, 1)),
    keyPointCount: sumBy(answers, ({ question }) => question.keyPoints.length),
    checkedKeyPointCount: sumBy(answers, ({ checkedIndexes }) => checkedIndexes.length),
    weakQuestionIds: answers
      .filter(({ rating }) => rating === 'weak')
      .map(({ question }) => question.id),
  };
}
