import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { formatMinutes } from '@/domain/dates/formatDuration';
import { formatCount } from '@/domain/text/formatCount';

import { type InterviewEvent } from './interviewEvent';

/** The length assumed for an event with no duration. */
const DEFAULT_DURATION_MINUTES = 30;

export type EventTiming = Pick<InterviewEvent, 'kind' | 'startsAt' | 'durationMinutes'>;

/** An offer deadline is an instant. */
export function getEventEnd({ kind, startsAt, durationMinutes }: EventTiming): number {
  if (kind === 'offerDeadline') return startsAt;
  return startsAt + (durationMinutes ?? DEFAULT_DURATION_MINUTES) * millisecondsInMinute;
}

/** Back-to-back events do not overlap, and a deadline overlaps nothing. */
export function areEventsOverlapping(first: EventTiming, second: EventTiming): boolean {
  return (
    Math.max(first.startsAt, second.startsAt) < Math.min(getEventEnd(first), getEventEnd(second))
  );
}

/** Formats the time until `deadline`: `3 days left`, `5 hr 20 min left` or `Expired`. */
export function formatCountdown(deadline: number, now: number): string {
  if (deadline <= now) return 'Expired';
  const minutes = Math.ceil((deadline - now) / millisecondsInMinute);
  const days = Math.floor(minutes / minutesInDay);
  return `${days >= 2 ? formatCount(days, 'day') : formatMinutes(minutes)} left`;
}
