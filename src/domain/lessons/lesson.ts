import { z } from 'zod';

import { contentIdSchema, contentTextSchema } from '@/domain/content/contentFields';

export const moduleSchema = z.object({
  id: contentIdSchema,
  order: z.int().positive(),
  title: contentTextSchema,
  summary: contentTextSchema,
});
export type Module = z.infer<typeof moduleSchema>;

export const lessonSchema = z.object({
  id: contentIdSchema,
  moduleId: contentIdSchema,
  /** The 1-based index within the module. */
  order: z.int().positive(),
  title: contentTextSchema,
  body: contentTextSchema,
  readingMinutes: z.int().positive(),
  questionIds: z.array(contentIdSchema).min(3).max(5),
  free: z.boolean(),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** `id` is the lesson's id. `completedAt` is null after the completion is undone. */
export const lessonProgressSchema = z.object({ id: z.string(), completedAt: z.int().nullable() });
