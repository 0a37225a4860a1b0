import {
  deleteEvent,
  findEvent,
  listEntryEvents,
  saveDebrief,
  saveEvent,
  updateEvent,
} from '@/database/repositories/eventRepository';
import { type InterviewEvent, type InterviewEventValues } from '@/domain/events/interviewEvent';
import { type NoteEdit, type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery, useDatabaseSnapshot } from './useDatabaseQuery';

export function useEntryEvents(entryId: string): InterviewEvent[] | undefined {
  return useDatabaseQuery(['entryEvents', entryId], ['events'], (context) =>
    listEntryEvents(context, entryId),
  );
}

export function useInterviewEvent(id: string): InterviewEvent | null | undefined {
  return useDatabaseQuery(['event', id], ['events'], (context) => findEvent(context, id));
}

export function useEventSnapshot(id: string): InterviewEvent | null | undefined {
  return useDatabaseSnapshot((context) => findEvent(context, id));
}

export function useAddEvent(): Mutation<InterviewEventValues> {
  return useDatabaseMutation(['events'], saveEvent);
}

export function useUpdateEvent(): Mutation<RecordEdit<InterviewEvent>> {
  return useDatabaseMutation(['events'], updateEvent);
}

export function useSaveDebrief(id: string): Mutation<NoteEdit> {
  return useDatabaseMutation(['events'], (context, edit) => saveDebrief(context, id, edit));
}

export function useDeleteEvent(): Mutation<string> {
  return useDatabaseMutation(['events'], deleteEvent);
}
