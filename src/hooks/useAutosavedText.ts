import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type NoteEdit } from '@/domain/sync/rebaseEdit';
import { mergeNotes } from '@/domain/text/mergeNotes';

import { type Mutation } from './useDatabaseMutation';
import { useLifecycleEvent } from './useLifecycleEvent';

const SAVE_DELAY_MS = 500;

interface AutosavedText {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/**
 * Edits `storedText` and saves it during typing, on unmount and when the app leaves the foreground.
 * Give the component a `key` if the record that it edits can change.
 */
export function useAutosavedText(storedText: string, saveText: Mutation<NoteEdit>): AutosavedText {
  const [draft, setDraft] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const unsavedTextRef = useRef<string | null>(null);
  const originalTextRef = useRef(storedText);
  const submittedTextsRef = useRef<string[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function flushDraft(): Promise<void> {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    const text = unsavedTextRef.current;
    if (text === null) return;
    submittedTextsRef.current.push(text);
    const original = originalTextRef.current;
    originalTextRef.current = text;
    const { isSaved } = await saveText({ original, text });
    if (!isSaved) originalTextRef.current = original;
    if (isSaved && unsavedTextRef.current === text) unsavedTextRef.current = null;
    setHasFailed(!isSaved);
  }

  // Stored text that this field did not submit came from a sync, and the draft must not erase it.
  const handleStoredText = useEffectEvent((text: string) => {
    const submittedIndex = submittedTextsRef.current.indexOf(text);
    if (submittedIndex >= 0) {
      submittedTextsRef.current.splice(0, submittedIndex + 1);
      return;
    }
    originalTextRef.current = text;
    const unsavedText = unsavedTextRef.current;
    unsavedTextRef.current = unsavedText === null ? null : mergeNotes(text, unsavedText);
    setDraft(unsavedTextRef.current);
  });
  useEffect(() => handleStoredText(storedText), [storedText]);

  const handleUnmount = useEffectEvent(flushDraft);
  useEffect(() => () => void handleUnmount(), []);
  useLifecycleEvent('background', flushDraft);

  return {
    value: draft ?? storedText,
    error: hasFailed ? "This isn't saved yet. Copy it before you leave this screen." : undefined,
    onChangeText(text) {
      setDraft(text);
      unsavedTextRef.current = text;
      timerRef.current ??= setTimeout(flushDraft, SAVE_DELAY_MS);
    },
  };
}
