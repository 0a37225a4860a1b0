import { z } from 'zod';

import { contentIdSchema, contentTextSchema } from '@/domain/content/contentFields';

import { lboProblemSchema, type LboProblem } from './lboProblem';

/** An item of the built content: the authored problem plus the fields computed from it. */
export const paperLboSchema = lboProblemSchema.extend({
  id: contentIdSchema.startsWith('paper-lbo-'),
  /** A short label for the list, such as "Back-solve". */
  kind: contentTextSchema,
  free: z.boolean(),
  /** Markdown. Screens use the structured `buildLboPrompt`, which also serves variants. */
  prompt: contentTextSchema,
  /** Markdown. Screens use the structured `buildSolutionSteps`, which also serves variants. */
  steps: z.array(contentTextSchema).min(1),
  /** A fraction. */
  answerIrr: z.number(),
  answerMoic: z.number().positive(),
});

export type PaperLbo = z.infer<typeof paperLboSchema>;

/** Returns only the fields of `paperLbo` that an attempt stores. */
export function getLboProblem(paperLbo: PaperLbo): LboProblem {
  const { title, situation, takeaway, timeLimitSec, task, assumptions } = paperLbo;
  return { title, situation, takeaway, timeLimitSec, task, assumptions };
}
