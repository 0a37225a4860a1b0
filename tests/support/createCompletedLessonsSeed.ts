import { type WriteContext } from '@/database/Database';
import { setLessonCompletion } from '@/database/repositories/lessonRepository';
import { bundledContent } from '@/services/content/bundledContent';

/** Returns a `seed` function that completes the first `lessonCount` lessons of the curriculum. */
export function createCompletedLessonsSeed(lessonCount: number) {
  return async (context: WriteContext) => {
    for (const { id } of bundledContent.lessons().slice(0, lessonCount)) {
      await setLessonCompletion(context, { lessonId: id, isComplete: true });
    }
  };
}
