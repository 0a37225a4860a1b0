import { useContent } from '@/contexts/ContentContext';
import {
  getCaseProgressById,
  toggleDeliverable,
  updateCaseTimer,
} from '@/database/repositories/caseRepository';
import { type CaseProgress, createCaseProgress } from '@/domain/cases/caseProgress';
import { type CaseStudy, type ModelingCase } from '@/domain/cases/caseStudy';
import { type TimerAction } from '@/domain/cases/caseTimer';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface CaseStatus {
  caseStudy: CaseStudy;
  progress: CaseProgress;
}

/** Lists every case in the content, locked or not, with its progress. */
export function useCaseStatuses(): CaseStatus[] | undefined {
  const cases = useContent('cases');
  const progressById = useDatabaseQuery(['caseProgress'], ['cases'], getCaseProgressById);
  if (!progressById) return undefined;

  return cases.map((caseStudy) => ({
    caseStudy,
    progress: progressById.get(caseStudy.id) ?? createCaseProgress(caseStudy.id),
  }));
}

/** Returns undefined if `caseId` is unknown or names a memo, which has no model. */
export function useModelingCase(caseId: string): ModelingCase | undefined {
  const caseStudy = useContent('cases').find(({ id }) => id === caseId);
  return caseStudy?.format === 'memo' ? undefined : caseStudy;
}

export function useUpdateCaseTimer(caseId: string): Mutation<TimerAction> {
  return useDatabaseMutation(['cases'], (context, action) =>
    updateCaseTimer(context, caseId, action),
  );
}

export function useToggleDeliverable(caseId: string): Mutation<number> {
  return useDatabaseMutation(['cases'], (context, index) =>
    toggleDeliverable(context, caseId, index),
  );
}
