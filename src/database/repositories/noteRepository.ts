import { type NoteSubject } from '@/domain/notes/contentNote';
import { type NoteEdit, rebaseNote } from '@/domain/sync/rebaseEdit';

import { type ReadContext, type WriteContext } from '../Database';
import { findRecord, saveRecords } from '../records';
import { caseNoteTable, questionNoteTable } from '../schema/noteTables';

const NOTE_TABLES = { question: questionNoteTable, case: caseNoteTable };

export async function getNote(
  context: ReadContext,
  subject: NoteSubject,
  id: string,
): Promise<string> {
  return (await findRecord(context, NOTE_TABLES[subject], id))?.notes ?? '';
}

export function saveNote(
  context: WriteContext,
  { subject, id, notes }: { subject: NoteSubject; id: string; notes: string },
): Promise<void> {
  return saveRecords(context, NOTE_TABLES[subject], [{ id, notes }]);
}

export async function updateNote(
  context: WriteContext,
  { subject, id, edit }: { subject: NoteSubject; id: string; edit: NoteEdit },
): Promise<void> {
  const notes = rebaseNote(edit, await getNote(context, subject, id));
  await saveNote(context, { subject, id, notes });
}
