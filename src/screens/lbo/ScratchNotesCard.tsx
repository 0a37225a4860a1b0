import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';

export function ScratchNotesCard({ notes }: { notes: string }): ReactElement | null {
  if (notes.trim() === '') return null;
  return (
    <Card title="Scratch notes">
      <AppText variant="small" selectable>
        {notes}
      </AppText>
    </Card>
  );
}
