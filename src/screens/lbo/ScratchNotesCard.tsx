import { type ReactElement } from 'react';

import { NotesCard } from '@/components/NotesCard';

export function ScratchNotesCard({ notes }: { notes: string }): ReactElement | null {
  if (notes.trim() === '') return null;
  return <NotesCard title="Scratch notes" notes={notes} />;
}
