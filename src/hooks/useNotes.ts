import { getNote, updateNote } from '@/database/repositories/noteRepository';
import { type NoteSubject } from '@/domain/notes/contentNote';
import { type NoteEdit } from '@/domain/sync/rebaseEdit';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useNote(subject: NoteSubject, id: string): string | undefined {
  return useDatabaseQuery(['note', subject, id], ['notes'], (context) =>
    getNote(context, subject, id),
  );
}

export function useSaveNote(subject: NoteSubject, id: string): Mutation<NoteEdit> {
  return useDatabaseMutation(['notes'], (context, edit) =>
    updateNote(context, { subject, id, edit }),
  );
}
