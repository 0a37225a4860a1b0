import { useCurrentTime, useToday } from '@/contexts/ClockContext';
import {
  countDueFollowUps,
  listAgendaEvents,
  listAgendaItems,
  setFollowUpTime,
} from '@/database/repositories/agendaRepository';
import { type AgendaEvent, type AgendaItem, type FollowUp } from '@/domain/agenda/agendaItem';
import { addCalendarDays, getDayStart } from '@/domain/dates/calendarDay';
import { areEventsOverlapping, type EventTiming, getEventEnd } from '@/domain/events/eventTiming';
import { type InterviewEvent } from '@/domain/events/interviewEvent';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useAgendaItems(): AgendaItem[] | undefined {
  const today = useToday();
  return useDatabaseQuery(['agendaItems', today], ['pipeline', 'contacts', 'events'], (context) =>
    listAgendaItems(context, today),
  );
}

function useAgendaEvents(): AgendaEvent[] | undefined {
  const today = useToday();
  return useDatabaseQuery(['agendaEvents', today], ['pipeline', 'events'], (context) =>
    listAgendaEvents(context, today),
  );
}

export function useNextEvent(entryId: string): InterviewEvent | undefined {
  const now = useCurrentTime();
  const events = useAgendaEvents() ?? [];
  return events.find(({ event }) => event.pipelineEntryId === entryId && getEventEnd(event) > now)
    ?.event;
}

/** Returns the next event at any firm, if it is today or tomorrow. */
export function useImminentEvent(): AgendaEvent | undefined {
  const now = useCurrentTime();
  const endTime = getDayStart(addCalendarDays(useToday(), 2));
  return useAgendaEvents()?.find(
    ({ event }) => getEventEnd(event) > now && event.startsAt < endTime,
  );
}

/** Lists the other events, at any firm, that overlap `event`. A new event has no `id`. */
export function useOverlappingEvents(event: EventTiming & { id?: string }): AgendaEvent[] {
  const events = useAgendaEvents() ?? [];
  return events.filter(
    (other) => other.id !== event.id && areEventsOverlapping(event, other.event),
  );
}

export function useDueFollowUpCount(): number | undefined {
  const today = useToday();
  return useDatabaseQuery(['dueFollowUpCount', today], ['pipeline', 'contacts'], (context) =>
    countDueFollowUps(context, today),
  );
}

export function useSetFollowUpTime(): Mutation<
  Pick<FollowUp, 'kind' | 'id'> & { followUpAt: number | null }
> {
  return useDatabaseMutation(['pipeline', 'contacts'], setFollowUpTime);
}
