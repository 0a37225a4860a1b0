import { type ReactElement } from 'react';

import { NoteField } from '@/components/NoteField';
import { type NoteEdit } from '@/domain/sync/rebaseEdit';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { type Mutation } from '@/hooks/useDatabaseMutation';

interface AutosavedNoteFieldProps {
  label: string;
  placeholder: string;
  storedText: string;
  onSave: Mutation<NoteEdit>;
}

/** A note with no save button. Give it the record's id as its `key`. */
export function AutosavedNoteField({
  storedText,
  onSave,
  ...fieldProps
}: AutosavedNoteFieldProps): ReactElement {
  return <NoteField {...fieldProps} {...useAutosavedText(storedText, onSave)} />;
}
