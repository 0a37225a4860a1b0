import { type QuestionStatus, UNSEEN_STATUS } from '@/domain/questions/questionStatus';

import { type ReadContext, type WriteContext } from '../Database';
import { findRecord, listRecords, saveRecords } from '../records';
import { questionProgressTable, questionViewTable } from '../schema/questionTables';

export type QuestionProgressChange = { id: string } & Partial<Omit<QuestionStatus, 'seen'>>;

/** Returns the status of each question that has a view, a rating or a bookmark. */
export async function getQuestionStatusById(
  context: ReadContext,
): Promise<Map<string, QuestionStatus>> {
  const statusById = new Map<string, QuestionStatus>();
  for (const { id } of await listRecords(context, questionViewTable)) {
    statusById.set(id, { ...UNSEEN_STATUS, seen: true });
  }
  for (const { id, rating, bookmarked } of await listRecords(context, questionProgressTable)) {
    statusById.set(id, { seen: statusById.has(id) || rating !== null, rating, bookmarked });
  }
  return statusById;
}

export function recordQuestionView(context: WriteContext, id: string): Promise<void> {
  return saveRecords(context, questionViewTable, [{ id, lastSeenAt: context.now }]);
}

export async function updateQuestionProgress(
  context: WriteContext,
  change: QuestionProgressChange,
): Promise<void> {
  const progress = await findRecord(context, questionProgressTable, change.id);
  await saveRecords(context, questionProgressTable, [
    { rating: null, bookmarked: false, ...progress, ...change },
  ]);
}
