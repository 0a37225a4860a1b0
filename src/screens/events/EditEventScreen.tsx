import { type ReactElement } from 'react';

import { EVENT_KIND_LABELS } from '@/domain/events/interviewEvent';
import { useDeleteEvent, useEventSnapshot, useUpdateEvent } from '@/hooks/useEvents';
import { type ScreenProps } from '@/navigation/routes';

import { EventForm } from './EventForm';
import { RecordFallback } from '../common/RecordFallback';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const event = useEventSnapshot(route.params.eventId);
  const updateEvent = useUpdateEvent();
  const deleteEvent = useDeleteEvent();
  if (!event) return <RecordFallback name="interview" isLoading={event === undefined} />;

  const kindName = EVENT_KIND_LABELS[event.kind].toLowerCase();
  return (
    <EventForm
      title={`Edit ${kindName}`}
      initialValues={event}
      onSave={(values) => updateEvent({ original: event, values })}
      deletion={{
        label: `Delete ${kindName}`,
        title: `Delete this ${kindName}?`,
        message: 'Its debrief and its reminder will be deleted with it.',
        recordId: event.id,
        deleteRecord: deleteEvent,
      }}
    />
  );
}
