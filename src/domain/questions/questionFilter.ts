import {
  type Question,
  QUESTION_CATEGORIES,
  type QuestionCategory,
  type Track,
  TRACK_CATEGORIES,
  TRACKS,
} from './question';
import { type GetQuestionStatus, type QuestionStatus } from './questionStatus';

export const STATUS_FILTERS = ['all', 'unseen', 'bookmarked', 'weak'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const STATUS_FILTER_LABELS: Record<StatusFilter, string> = {
  all: 'All questions',
  unseen: 'Unseen',
  bookmarked: 'Bookmarked',
  weak: 'Marked weak',
};

const STATUS_PREDICATES: Record<StatusFilter, (status: QuestionStatus) => boolean> = {
  all: () => true,
  unseen: ({ seen }) => !seen,
  bookmarked: ({ bookmarked }) => bookmarked,
  weak: ({ rating }) => rating === 'weak',
};

export interface QuestionFilter {
  track: Track;
  /** Null matches every category of `track`. */
  category: QuestionCategory | null;
  status: StatusFilter;
}

/** Builds a filter from route parameters. A category selects its track. Unknown values are ignored. */
export function createQuestionFilter(
  parameters: { track?: string; category?: string } = {},
): QuestionFilter {
  const category = QUESTION_CATEGORIES.find((value) => value === parameters.category) ?? null;
  const categoryTrack = TRACKS.find((track) =>
    TRACK_CATEGORIES[track].some((value) => value === category),
  );
  const requestedTrack = TRACKS.find((track) => track === parameters.track);
  return { track: categoryTrack ?? requestedTrack ?? 'pe', category, status: 'all' };
}

export function filterQuestions(
  questions: readonly Question[],
  { track, category, status }: QuestionFilter,
  getStatus: GetQuestionStatus,
): Question[] {
  return questions.filter(
    (question) =>
      question.track === track &&
      (category === null || question.category === category) &&
      STATUS_PREDICATES[status](getStatus(question.id)),
  );
}
