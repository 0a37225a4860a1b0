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

export function createCaseProgress(caseId: string): CaseProgress {
  return { id: caseId, timerStartedAt: null, elapsedSec: 0, checkedDeliverableIndexes: [] };
}

/** Leaves out an index that a content update removed from `deliverables`. */
export function countCheckedDeliverables(
  progress: CaseProgress,
  deliverables: readonly string[],
): number {
  return deliverables.filter((_, index) => progress.checkedDeliverableIndexes.includes(index))
    .length;
}

export function isCaseStarted(progress: CaseProgress): boolean {
  const { timerStartedAt, elapsedSec, checkedDeliverableIndexes } = progress;
  return timerStartedAt !== null || elapsedSec > 0 || checkedDeliverableIndexes.length > 0;
}
