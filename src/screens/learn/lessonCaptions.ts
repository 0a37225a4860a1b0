import { type ModuleStatus } from '@/domain/lessons/curriculumProgress';
import { type Lesson } from '@/domain/lessons/lesson';
import { joinDetails } from '@/domain/text/joinDetails';

export function formatReadingTime(lesson: Lesson): string {
  return `${lesson.readingMinutes} min read`;
}

/** Formats `Lesson 4 of 6 · 5 min read`. */
export function formatLessonCaption(lesson: Lesson, module: ModuleStatus): string {
  return joinDetails(
    `Lesson ${lesson.order} of ${module.lessons.length}`,
    formatReadingTime(lesson),
  );
}
