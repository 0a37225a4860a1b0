import { type ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';

/** Shows the candidate's `notes` as selectable plain text, never as Markdown. */
export function NotesCard({ title, notes }: { title?: string; notes: string }): ReactElement {
  return (
    <Card title={title}>
      <AppText variant="small" selectable>
        {notes}
      </AppText>
    </Card>
  );
}
