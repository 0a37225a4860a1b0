import { type Rating } from './questionProgress';

export interface QuestionStatus {
  /** True once the question has been opened or rated. */
  seen: boolean;
  rating: Rating | null;
  bookmarked: boolean;
}

export type GetQuestionStatus = (questionId: string) => QuestionStatus;

export const UNSEEN_STATUS: QuestionStatus = { seen: false, rating: null, bookmarked: false };
