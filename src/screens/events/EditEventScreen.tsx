import { type ReactElement } from 'react';

import { EVENT_KIND_LABELS } from '@/domain/events/interviewEvent';
import { useDeleteEvent, useEventSnapshot, useSaveEvent } from '@/hooks/useEvents';
import { type ScreenProps } from '@/navigation/routes';

import { EventForm } from './EventForm';
import { RecordFallback } from '../shared/RecordFallback';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const event = useEventSnapshot(route.params.eventId);
  const saveEvent = useSaveEvent();
  const deleteEvent = useDeleteEvent();
  if (!event) return <RecordFallback name="interview" isLoading={event === undefined} />;

  const kindName = EVENT_KIND_LABELS[event.kind].toLowerCase();
  return (
    <EventForm
      title={`Edit ${kindName}`}
      initialValues={event}
      onSave={(values) => saveEvent({ ...values, id: event.id })}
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
