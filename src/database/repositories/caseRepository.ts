import { type CaseProgress, createCaseProgress } from '@/domain/cases/caseProgress';
import { applyTimerAction, type TimerAction } from '@/domain/cases/caseTimer';
import { indexById, toggleItem } from '@/domain/collections/collections';

import { type ReadContext, type WriteContext } from '../Database';
import { findRecord, listRecords, saveRecords } from '../records';
import { caseProgressTable } from '../schema/caseTables';

export async function getCaseProgressById(
  context: ReadContext,
): Promise<Map<string, CaseProgress>> {
  return indexById(await listRecords(context, caseProgressTable));
}

async function updateCaseProgress(
  context: WriteContext,
  caseId: string,
  getChanges: (progress: CaseProgress) => Partial<CaseProgress>,
): Promise<void> {
  const progress =
    (await findRecord(context, caseProgressTable, caseId)) ?? createCaseProgress(caseId);
  await saveRecords(context, caseProgressTable, [{ ...progress, ...getChanges(progress) }]);
}

export function updateCaseTimer(
  context: WriteContext,
  caseId: string,
  action: TimerAction,
): Promise<void> {
  return updateCaseProgress(context, caseId, (progress) =>
    applyTimerAction(progress, action, context.now),
  );
}

export function toggleDeliverable(
  context: WriteContext,
  caseId: string,
  deliverableIndex: number,
): Promise<void> {
  return updateCaseProgress(context, caseId, (progress) => ({
    checkedDeliverableIndexes: toggleItem(progress.checkedDeliverableIndexes, deliverableIndex),
  }));
}
