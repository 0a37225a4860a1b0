import { type Lesson, type Module } from './lesson';

/** The time at which each completed lesson was completed, by lesson id. */
export type CompletionTimes = ReadonlyMap<string, number>;

export interface LessonStatus extends Lesson {
  completedAt: number | null;
}

export interface ModuleStatus extends Module {
  lessons: LessonStatus[];
  completedCount: number;
  /** Completed lessons as a fraction of the module's lessons. */
  progress: number;
}

function sortByOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.order - second.order);
}

export function isLessonComplete(lesson: LessonStatus): boolean {
  return lesson.completedAt !== null;
}

/** Lists `modules` and their lessons in reading order. An unknown id in `completionTimes` is ignored. */
export function listModuleStatuses(
  modules: readonly Module[],
  lessons: readonly Lesson[],
  completionTimes: CompletionTimes,
): ModuleStatus[] {
  return sortByOrder(modules).map((module) => {
    const moduleLessons = sortByOrder(lessons.filter(({ moduleId }) => moduleId === module.id)).map(
      (lesson) => ({ ...lesson, completedAt: completionTimes.get(lesson.id) ?? null }),
    );
    const completedCount = moduleLessons.filter(isLessonComplete).length;
    const progress = completedCount / Math.max(moduleLessons.length, 1);
    return { ...module, lessons: moduleLessons, completedCount, progress };
  });
}

/**
 * Returns the first incomplete lesson after the latest completion, wrapping to the start of
 * `lessons`. A locked lesson is returned only when no unlocked one is incomplete, and undefined
 * only when every lesson is complete.
 */
export function findContinueLesson(
  lessons: readonly LessonStatus[],
  canAccess: (lesson: Lesson) => boolean,
): LessonStatus | undefined {
  const completionTimes = lessons.map((lesson) => lesson.completedAt ?? 0);
  const startIndex = completionTimes.lastIndexOf(Math.max(...completionTimes)) + 1;
  const incompleteLessons = [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)].filter(
    (lesson) => !isLessonComplete(lesson),
  );
  return incompleteLessons.find(canAccess) ?? incompleteLessons[0];
}
