import { type ReactElement } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { isTerminalStage } from '@/domain/pipeline/stage';
import { useEntryEvents } from '@/hooks/useEvents';
import { useRootNavigation } from '@/navigation/routes';

import { EventRow } from './EventRow';

export function EntryEvents({
  entry: { id: entryId, stage },
}: {
  entry: PipelineEntry;
}): ReactElement | null {
  const navigation = useRootNavigation();
  const events = useEntryEvents(entryId);
  if (!events) return null;

  return (
    <Section
      title="Interviews"
      action={{
        label: stage === 'offer' ? 'Add deadline' : 'Add interview',
        onPress: () => navigation.navigate('NewEvent', { entryId }),
      }}
    >
      {events.length === 0 ? (
        <EmptyCard
          icon="calendar-outline"
          message="Add a coffee chat, interview, test or offer deadline to get a reminder an hour ahead."
        />
      ) : (
        <ListGroup>
          {events.map((event) => (
            <EventRow key={event.id} event={event} isEntryClosed={isTerminalStage(stage)} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
