import { type ReactElement } from 'react';

import { useCurrentTime } from '@/contexts/ClockContext';
import { useReminders } from '@/contexts/RemindersContext';
import { createEventValues, getDefaultEventKind } from '@/domain/events/interviewEvent';
import { useAddEvent } from '@/hooks/useEvents';
import { useEntrySnapshot } from '@/hooks/usePipeline';
import { type ScreenProps } from '@/navigation/routes';

import { EventForm } from './EventForm';
import { RecordFallback } from '../common/RecordFallback';

export function NewEventScreen({ route, navigation }: ScreenProps<'NewEvent'>): ReactElement {
  const entry = useEntrySnapshot(route.params.entryId);
  const now = useCurrentTime();
  const addEvent = useAddEvent();
  const { requestPermission } = useReminders();
  if (!entry) return <RecordFallback name="pipeline entry" isLoading={entry === undefined} />;

  function handleSaved(): void {
    navigation.goBack();
    void requestPermission();
  }

  return (
    <EventForm
      title={entry.firmName}
      initialValues={{
        ...createEventValues(entry.id, now),
        kind: getDefaultEventKind(entry.stage),
      }}
      onSave={addEvent}
      onSaved={handleSaved}
    />
  );
}
