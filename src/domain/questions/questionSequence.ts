import { indexById } from '@/domain/collections/collections';

import { type Question } from './question';

/** Returns the questions in the order of `questionIds`, without unknown or repeated ids. */
export function resolveQuestions(
  questions: readonly Question[],
  questionIds: readonly string[],
): Question[] {
  const questionsById = indexById(questions);
  return [...new Set(questionIds)].flatMap((id) => questionsById.get(id) ?? []);
}

/**
 * Returns the first unlocked question after `questionId` in `sequence`, or else the first locked
 * one. Search results mix the two, and a locked result must not end the sequence early.
 */
export function findNextQuestion(
  sequence: readonly Question[],
  questionId: string,
  canAccess: (question: Question) => boolean,
): Question | undefined {
  const index = sequence.findIndex(({ id }) => id === questionId);
  if (index === -1) return undefined;
  const remainingQuestions = sequence.slice(index + 1);
  return remainingQuestions.find(canAccess) ?? remainingQuestions[0];
}
