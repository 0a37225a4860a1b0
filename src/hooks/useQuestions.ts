import { useEffect, useEffectEvent, useMemo } from 'react';

import { useContent } from '@/contexts/ContentContext';
import {
  getQuestionStatusById,
  type QuestionProgressChange,
  recordQuestionView,
  updateQuestionProgress,
} from '@/database/repositories/questionRepository';
import { getQuestionSearchDocument } from '@/domain/questions/getQuestionSearchDocument';
import { type Question } from '@/domain/questions/question';
import { type GetQuestionStatus, UNSEEN_STATUS } from '@/domain/questions/questionStatus';

import { useContentSearch } from './useContentSearch';
import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns a function that gives the status of any question by its id. */
export function useQuestionStatuses(): GetQuestionStatus | undefined {
  const statusById = useDatabaseQuery(['questionStatuses'], ['questions'], getQuestionStatusById);
  return useMemo(
    () => statusById && ((questionId) => statusById.get(questionId) ?? UNSEEN_STATUS),
    [statusById],
  );
}

/**
 * Searches the prompts and unlocked answers of both tracks. A blank `query` returns every question.
 * The index depends only on the content and on Premium, never on progress.
 */
export function useQuestionSearch(query: string): readonly Question[] {
  return useContentSearch(useContent('questions'), getQuestionSearchDocument, query);
}

export function useUpdateQuestionProgress(): Mutation<QuestionProgressChange> {
  return useDatabaseMutation(['questions'], updateQuestionProgress);
}

/** Records a view on mount, and again when `questionId` changes. */
export function useRecordQuestionView(questionId: string): void {
  const recordView = useEffectEvent(useDatabaseMutation(['questions'], recordQuestionView));
  useEffect(() => {
    void recordView(questionId);
  }, [questionId]);
}
