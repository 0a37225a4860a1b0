import { type CompletionTimes } from '@/domain/lessons/curriculumProgress';

import { type ReadContext, type WriteContext } from '../Database';
import { listRecords, saveRecords } from '../records';
import { lessonProgressTable } from '../schema/lessonTables';

export interface LessonCompletion {
  lessonId: string;
  isComplete: boolean;
}

export async function getCompletionTimes(context: ReadContext): Promise<CompletionTimes> {
  const records = await listRecords(context, lessonProgressTable);
  return new Map(
    records.flatMap(({ id, completedAt }) => (completedAt === null ? [] : [[id, completedAt]])),
  );
}

export function setLessonCompletion(
  context: WriteContext,
  { lessonId, isComplete }: LessonCompletion,
): Promise<void> {
  const completedAt = isComplete ? context.now : null;
  return saveRecords(context, lessonProgressTable, [{ id: lessonId, completedAt }]);
}
