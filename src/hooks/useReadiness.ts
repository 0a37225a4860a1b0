import { useContent } from '@/contexts/ContentContext';
import { useCanAccess } from '@/contexts/PremiumContext';
import {
  type CategoryReadiness,
  listCategoryReadiness,
} from '@/domain/readiness/categoryReadiness';
import { type QuestionSelectionInputs } from '@/domain/readiness/selectQuestions';

import { useQuestionStatuses } from './useQuestions';

interface Readiness extends QuestionSelectionInputs {
  categories: CategoryReadiness[];
}

export function useReadiness(): Readiness | undefined {
  const questions = useContent('questions');
  const canAccess = useCanAccess();
  const getStatus = useQuestionStatuses();
  if (!getStatus) return undefined;

  const categories = listCategoryReadiness(questions, getStatus);
  return {
    categories,
    getStatus,
    questions: questions.filter(canAccess),
    weakestCategories: categories.map(({ category }) => category),
  };
}
