import { useMemo } from 'react';

import { useContent } from '@/contexts/ContentContext';
import {
  getCompletionTimes,
  type LessonCompletion,
  setLessonCompletion,
} from '@/database/repositories/lessonRepository';
import {
  type LessonStatus,
  listModuleStatuses,
  type ModuleStatus,
} from '@/domain/lessons/curriculumProgress';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface Curriculum {
  modules: ModuleStatus[];
  /** The lessons of all modules, in reading order. */
  lessons: LessonStatus[];
}

export function useCurriculum(): Curriculum | undefined {
  const modules = useContent('modules');
  const lessons = useContent('lessons');
  const completionTimes = useDatabaseQuery(['lessonCompletions'], ['lessons'], getCompletionTimes);

  return useMemo(() => {
    if (!completionTimes) return undefined;
    const statuses = listModuleStatuses(modules, lessons, completionTimes);
    return { modules: statuses, lessons: statuses.flatMap((module) => module.lessons) };
  }, [modules, lessons, completionTimes]);
}

export function useSetLessonCompletion(): Mutation<LessonCompletion> {
  return useDatabaseMutation(['lessons'], setLessonCompletion);
}
