import { z } from 'zod';

/** `id` is the case's id. */
export const caseProgressSchema = z.object({
  id: z.string(),
  /** Null while the timer is not running. */
  timerStartedAt: z.int().nullable(),
  /** The time worked before `timerStartedAt`, or in total while the timer is not running. */
  elapsedSec: z.int().nonnegative(),
  checkedDeliverableIndexes: z.array(z.int().nonnegative()),
});
export type CaseProgress = z.infer<typeof caseProgressSchema>;
