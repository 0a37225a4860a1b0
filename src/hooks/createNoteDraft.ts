import { type NoteEdit } from '@/domain/sync/rebaseEdit';
import { mergeNotes } from '@/domain/text/mergeNotes';

import { type Mutation } from './useDatabaseMutation';

interface NoteDraft {
  setText: (text: string) => void;
  /** Writes the unsaved text, if any. Resolves to false if the write fails, and keeps the text. */
  submitText: (saveText: Mutation<NoteEdit>) => Promise<boolean>;
  /** Merges `storedText` into the unsaved text, unless this draft submitted it. */
  receiveStoredText: (storedText: string) => void;
}

/**
 * Tracks the typed text of one note against the text in the database. `onChange` receives the text
 * to display, or null if that is the stored text.
 */
export function createNoteDraft(
  initialText: string,
  onChange: (text: string | null) => void,
): NoteDraft {
  /** The `original` of the next write. */
  let baseText = initialText;
  let unsavedText: string | null = null;
  /** The submissions that no query has returned yet, oldest first. */
  let submittedTexts: string[] = [];

  return {
    setText(text) {
      unsavedText = text;
      onChange(text);
    },

    async submitText(saveText) {
      if (unsavedText === null) return true;
      const edit = { original: baseText, text: unsavedText };
      submittedTexts.push(edit.text);
      // Set before the write, because the next write can start while this one is pending.
      baseText = edit.text;

      const { isSaved } = await saveText(edit);
      if (!isSaved) baseText = edit.original;
      else if (unsavedText === edit.text) unsavedText = null;
      return isSaved;
    },

    receiveStoredText(storedText) {
      const submittedIndex = submittedTexts.indexOf(storedText);
      if (submittedIndex >= 0) {
        submittedTexts = submittedTexts.slice(submittedIndex + 1);
        return;
      }

      // Any other text came from a sync, and the next write must not erase it.
      baseText = storedText;
      if (unsavedText !== null) unsavedText = mergeNotes(storedText, unsavedText);
      onChange(unsavedText);
    },
  };
}
