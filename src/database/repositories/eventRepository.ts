import { eq, type SQL } from 'drizzle-orm';

import { type InterviewEvent, type InterviewEventValues } from '@/domain/events/interviewEvent';
import { type NoteEdit, rebaseNote, type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type ReadContext, type WriteContext } from '../Database';
import {
  deleteRecords,
  findRecord,
  getEditedRecord,
  listRecords,
  saveRecords,
  updateRecords,
} from '../records';
import { interviewEventTable as table } from '../schema/pipelineTables';

/** Lists the events of one pipeline entry, the earliest first. */
export function listEntryEvents(context: ReadContext, entryId: string): Promise<InterviewEvent[]> {
  return listRecords(context, table, {
    where: eq(table.pipelineEntryId, entryId),
    orderBy: [table.startsAt],
  });
}

export function findEvent(context: ReadContext, id: string): Promise<InterviewEvent | null> {
  return findRecord(context, table, id);
}

export async function saveEvent(
  context: WriteContext,
  { id = context.createId(), ...values }: InterviewEventValues & { id?: string },
): Promise<void> {
  const debrief = (await findEvent(context, id))?.debrief ?? '';
  await saveRecords(context, table, [{ ...values, id, debrief }]);
}

export async function updateEvent(
  context: WriteContext,
  edit: RecordEdit<InterviewEvent>,
): Promise<void> {
  await saveEvent(context, await getEditedRecord(context, table, edit));
}

export async function saveDebrief(
  context: WriteContext,
  id: string,
  edit: NoteEdit,
): Promise<void> {
  const debrief = rebaseNote(edit, (await findEvent(context, id))?.debrief ?? '');
  await updateRecords(context, table, eq(table.id, id), { debrief });
}

export function deleteEventsWhere(context: WriteContext, where: SQL): Promise<void> {
  return deleteRecords(context, table, where, { location: '', contactIds: [], debrief: '' });
}

export function deleteEvent(context: WriteContext, id: string): Promise<void> {
  return deleteEventsWhere(context, eq(table.id, id));
}
