import { z } from 'zod';

import { type Lesson, lessonSchema, type Module, moduleSchema } from '@/domain/lessons/lesson';

import { countWords } from './countWords';
import { listMarkdownFiles, readJsonFile, readMarkdownFile } from './readContentFile';

const WORDS_PER_MINUTE = 180;

const frontMatterSchema = lessonSchema.pick({ id: true, title: true, questionIds: true });

function buildLessons(module: Module): Lesson[] {
  return listMarkdownFiles(`content/lessons/${module.id}`).map((path, index) => {
    const { frontMatter, body } = readMarkdownFile(path, frontMatterSchema);
    return {
      ...frontMatter,
      moduleId: module.id,
      order: index + 1,
      body,
      readingMinutes: Math.round(countWords(body) / WORDS_PER_MINUTE),
      free: module.order === 1,
    };
  });
}

export function buildCurriculum(): { modules: Module[]; lessons: Lesson[] } {
  const modules = readJsonFile('content/modules.json', z.array(moduleSchema));
  return { modules, lessons: modules.flatMap(buildLessons) };
}
