import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type NoteEdit } from '@/domain/sync/rebaseEdit';

import { createNoteDraft } from './createNoteDraft';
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
  const [draftText, setDraftText] = useState<string | null>(null);
  const [draft] = useState(() => createNoteDraft(storedText, setDraftText));
  const [hasFailed, setHasFailed] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function flushDraft(): Promise<void> {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    const isSaved = await draft.submitText(saveText);
    setHasFailed(!isSaved);
  }

  useEffect(() => draft.receiveStoredText(storedText), [draft, storedText]);

  const handleUnmount = useEffectEvent(flushDraft);
  useEffect(() => () => void handleUnmount(), []);
  useLifecycleEvent('background', flushDraft);

  return {
    value: draftText ?? storedText,
    error: hasFailed ? "This isn't saved yet. Copy it before you leave this screen." : undefined,
    onChangeText(text) {
      draft.setText(text);
      timerRef.current ??= setTimeout(flushDraft, SAVE_DELAY_MS);
    },
  };
}
