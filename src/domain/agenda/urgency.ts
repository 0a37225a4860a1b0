import { toCalendarDay } from '@/domain/dates/calendarDay';
import { getEventEnd } from '@/domain/events/eventTiming';

import { type AgendaItem } from './agendaItem';

export const URGENCIES = ['overdue', 'today', 'upcoming'] as const;
export type Urgency = (typeof URGENCIES)[number];

export function getUrgency(time: number, now: number): Urgency {
  if (time < now) return 'overdue';
  return toCalendarDay(time) === toCalendarDay(now) ? 'today' : 'upcoming';
}

/** An event is never overdue: it stays under today until the day ends, and then leaves the agenda. */
export function getItemUrgency(item: AgendaItem, now: number): Urgency | null {
  const urgency = getUrgency(item.time, now);
  if (item.kind !== 'event' || urgency !== 'overdue') return urgency;
  return toCalendarDay(getEventEnd(item.event)) >= toCalendarDay(now) ? 'today' : null;
}
