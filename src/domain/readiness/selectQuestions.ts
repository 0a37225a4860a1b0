import { type Stage } from '@/domain/pipeline/stage';
import { MOCK_QUESTION_COUNT } from '@/domain/questions/mockInterview';
import { type Question, type QuestionCategory } from '@/domain/questions/question';
import { type GetQuestionStatus, type QuestionStatus } from '@/domain/questions/questionStatus';

const WARM_UP_QUESTION_COUNT = 5;

const STORY_CATEGORIES: QuestionCategory[] = ['fit-story', 'deal-discussion', 'markets'];

/** The three categories that a conversation at each stage is most likely to cover. */
const STAGE_CATEGORIES: Partial<Record<Stage, QuestionCategory[]>> = {
  headhunterCall: ['fit-story', 'fit-story', 'deal-discussion'],
  firstRound: ['fit-story', 'deal-discussion', 'lbo-technicals'],
  modelingTest: ['lbo-technicals', 'lbo-modeling', 'accounting-valuation'],
  superday: ['deal-discussion', 'fit-story', 'markets'],
};

/** From the most in need of practice to the least. */
const PRACTICE_ORDER = ['weak', 'unseen', 'unrated', 'ok', 'strong'];

export interface QuestionSelectionInputs {
  /** The unlocked questions. Ties keep this order. */
  questions: readonly Question[];
  getStatus: GetQuestionStatus;
  /** The rated categories, the weakest first. */
  weakestCategories: readonly QuestionCategory[];
}

function getPracticeRank({ rating, seen }: QuestionStatus): number {
  return PRACTICE_ORDER.indexOf(rating ?? (seen ? 'unrated' : 'unseen'));
}

function sortByPracticeNeed({
  questions,
  getStatus,
  weakestCategories,
}: QuestionSelectionInputs): Question[] {
  function getCategoryRank({ category }: Question): number {
    const index = weakestCategories.indexOf(category);
    return index === -1 ? weakestCategories.length : index;
  }

  return [...questions].sort(
    (first, second) =>
      getPracticeRank(getStatus(first.id)) - getPracticeRank(getStatus(second.id)) ||
      getCategoryRank(first) - getCategoryRank(second),
  );
}

/** Selects a mock interview of weak and then unseen questions, from the weakest categories first. */
export function selectDrillQuestions(inputs: QuestionSelectionInputs): Question[] {
  return sortByPracticeNeed(inputs).slice(0, MOCK_QUESTION_COUNT);
}

/** Selects three questions that suit `stage`, and one from each of the two weakest categories. */
export function selectWarmUpQuestions(inputs: QuestionSelectionInputs, stage: Stage): Question[] {
  const candidates = sortByPracticeNeed(inputs);
  const stageCategories = STAGE_CATEGORIES[stage] ?? STORY_CATEGORIES;
  const selection: Question[] = [];

  // The stage's categories repeat to fill in for weakest categories that have no rating yet.
  for (const category of [...stageCategories, ...inputs.weakestCategories, ...stageCategories]) {
    const question = candidates.find(
      (candidate) => candidate.category === category && !selection.includes(candidate),
    );
    if (question) selection.push(question);
  }
  return selection.slice(0, WARM_UP_QUESTION_COUNT);
}
