import { mergeNotes } from '@/domain/text/mergeNotes';

const NOTE_KEYS = ['notes', 'summary'];

/** What a form submits: the record as it was when the form opened, and the form's values. */
export interface RecordEdit<Fields> {
  original: Fields;
  values: Partial<Fields>;
}

/** An edited note, with the stored text that the edit started from. */
export interface NoteEdit {
  original: string;
  text: string;
}

/** Returns the note to store. If `current` is no longer `original`, it keeps both texts. */
export function rebaseNote({ original, text }: NoteEdit, current: string): string {
  return current === original ? text : mergeNotes(current, text);
}

/**
 * Applies to `current` only the fields that the form changed, so that saving does not undo a sync
 * that arrived while the form was open. A note that both sides changed keeps both texts.
 */
export function rebaseEdit<Fields extends Record<string, unknown>>(
  { original, values }: RecordEdit<Fields>,
  current: Fields,
): Fields {
  const changes = Object.entries(values)
    .filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key]))
    .map(([key, value]) => {
      if (!NOTE_KEYS.includes(key)) return [key, value];
      const noteEdit = { original: String(original[key]), text: String(value) };
      return [key, rebaseNote(noteEdit, String(current[key]))];
    });
  return { ...current, ...Object.fromEntries(changes) };
}
