import { findContinueLesson, listModuleStatuses } from '../curriculumProgress';
import { type Lesson } from '../lesson';

const MODULES = [
  { id: 'lbo', order: 2, title: 'LBO', summary: 'Summary' },
  { id: 'story', order: 1, title: 'Story', summary: 'Summary' },
];

function buildLesson(moduleId: string, order: number): Lesson {
  return {
    id: `${moduleId}${order}`,
    moduleId,
    order,
    title: 'Title',
    body: 'Body',
    readingMinutes: 4,
    questionIds: [],
    free: moduleId === 'story',
  };
}

const LESSONS = [
  buildLesson('lbo', 2),
  buildLesson('lbo', 1),
  buildLesson('story', 1),
  buildLesson('story', 2),
];

function listStatuses(completionTimes: Record<string, number>) {
  return listModuleStatuses(MODULES, LESSONS, new Map(Object.entries(completionTimes)));
}

function findContinueId(completionTimes: Record<string, number>, { isPremium = true } = {}) {
  const lessons = listStatuses(completionTimes).flatMap((module) => module.lessons);
  return findContinueLesson(lessons, (lesson) => lesson.free || isPremium)?.id;
}

describe('listModuleStatuses', () => {
  it('lists lessons in reading order', () => {
    const lessonIds = listStatuses({}).flatMap((module) => module.lessons.map(({ id }) => id));

    expect(lessonIds).toEqual(['story1', 'story2', 'lbo1', 'lbo2']);
  });

  it("divides completed lessons by the module's lessons", () => {
    const statuses = listStatuses({ story1: 1, story2: 2, lbo1: 3 });

    expect(statuses.map((module) => module.progress)).toEqual([1, 0.5]);
  });

  it('does not count a lesson that is no longer in the content', () => {
    expect(listStatuses({ removed: 1 }).map((module) => module.completedCount)).toEqual([0, 0]);
  });
});

describe('findContinueLesson', () => {
  it('starts with the first lesson', () => {
    expect(findContinueId({})).toBe('story1');
  });

  it('follows the latest completion past skipped lessons', () => {
    expect(findContinueId({ story1: 1, lbo1: 2 })).toBe('lbo2');
  });

  it('follows the latest completion back to an earlier module', () => {
    expect(findContinueId({ lbo1: 1, story1: 2 })).toBe('story2');
  });

  it('wraps to a skipped lesson after the last one', () => {
    expect(findContinueId({ story1: 1, lbo2: 2 })).toBe('story2');
  });

  it('prefers a skipped free lesson to a locked one', () => {
    expect(findContinueId({ story2: 1 }, { isPremium: false })).toBe('story1');
  });

  it('returns a locked lesson once the free ones are complete', () => {
    expect(findContinueId({ story1: 1, story2: 2 }, { isPremium: false })).toBe('lbo1');
  });

  it('returns undefined when every lesson is complete', () => {
    expect(findContinueId({ story1: 1, story2: 2, lbo1: 3, lbo2: 4 })).toBeUndefined();
  });
});
