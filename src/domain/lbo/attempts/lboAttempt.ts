import { z } from 'zod';

import { noteSchema } from '@/domain/text/textLimits';

import { lboProblemSchema } from '../lboProblem';

export const lboAttemptSchema = z.object({
  id: z.string(),
  lboId: z.string(),
  /** A copy of the problem, so that the solution reopens unchanged after a content update. */
  problem: lboProblemSchema,
  isVariant: z.boolean(),
  startedAt: z.int(),
  /** Null while the timer runs. Only finished attempts sync. */
  finishedAt: z.int().nullable(),
  durationSec: z.int().nonnegative(),
  timedOut: z.boolean(),
  /** True once the answer step is submitted or skipped, which reveals the solution. */
  isAnswered: z.boolean(),
  /** A fraction. */
  answerIrr: z.number().nullable(),
  answerMoic: z.number().nullable(),
  answerSolved: z.number().nullable(),
  selfGrade: z.int().min(1).max(5).nullable(),
  notes: noteSchema,
});
export type LboAttempt = z.infer<typeof lboAttemptSchema>;
