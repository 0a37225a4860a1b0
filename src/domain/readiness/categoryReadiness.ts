import { groupByKey, sumBy } from '@/domain/collections/collections';
import { type Question, type QuestionCategory } from '@/domain/questions/question';
import { type Rating } from '@/domain/questions/questionProgress';
import { type GetQuestionStatus } from '@/domain/questions/questionStatus';

const RATING_SCORES: Record<Rating, number> = { weak: 0, ok: 50, strong: 100 };

export const READINESS_FORMULA = `Each score averages your own ratings: Strong is ${RATING_SCORES.strong}, OK is ${RATING_SCORES.ok} and Weak is ${RATING_SCORES.weak}.`;

export interface CategoryReadiness {
  category: QuestionCategory;
  /** A whole percentage. */
  score: number;
  ratedCount: number;
  questionCount: number;
}

/** Lists the categories that have a rating, the weakest first. */
export function listCategoryReadiness(
  questions: readonly Question[],
  getStatus: GetQuestionStatus,
): CategoryReadiness[] {
  return [...groupByKey(questions, (question) => question.category)]
    .flatMap(([category, categoryQuestions]) => {
      const ratings = categoryQuestions.flatMap(({ id }) => getStatus(id).rating ?? []);
      if (ratings.length === 0) return [];
      const score = Math.round(sumBy(ratings, (rating) => RATING_SCORES[rating]) / ratings.length);
      return [
        { category, score, ratedCount: ratings.length, questionCount: categoryQuestions.length },
      ];
    })
    .sort((first, second) => first.score - second.score);
}
