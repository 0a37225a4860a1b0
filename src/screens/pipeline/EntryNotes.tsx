import { type ReactElement } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { NotesCard } from '@/components/NotesCard';
import { Section } from '@/components/Section';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { useRootNavigation } from '@/navigation/routes';

export function EntryNotes({ entry }: { entry: PipelineEntry }): ReactElement {
  const navigation = useRootNavigation();
  const hasNotes = entry.notes !== '';

  return (
    <Section
      title="Notes"
      action={{
        label: hasNotes ? 'Edit notes' : 'Add notes',
        onPress: () => navigation.navigate('EditEntry', { entryId: entry.id, focus: 'notes' }),
      }}
    >
      {hasNotes ? (
        <NotesCard notes={entry.notes} />
      ) : (
        <EmptyCard
          icon="document-text-outline"
          message="Write down why this firm, and what you want to ask."
        />
      )}
    </Section>
  );
}
