import { type ReactElement } from 'react';

import { type BadgeProps } from '@/components/Badge';
import { IconCircle } from '@/components/IconCircle';
import { ListItem } from '@/components/ListItem';
import { useCurrentTime } from '@/contexts/ClockContext';
import { formatDateTime } from '@/domain/dates/formatDate';
import { formatCountdown, getEventEnd } from '@/domain/events/eventTiming';
import { EVENT_KIND_LABELS, type InterviewEvent } from '@/domain/events/interviewEvent';
import { joinDetails } from '@/domain/text/joinDetails';
import { useOverlappingEvents } from '@/hooks/useAgenda';
import { useRootNavigation } from '@/navigation/routes';

import { EVENT_ICONS } from '../agenda/agendaBadges';

function getStatusBadge(
  event: InterviewEvent,
  hasOverlap: boolean,
  now: number,
): BadgeProps | undefined {
  if (event.kind === 'offerDeadline') {
    return {
      label: formatCountdown(event.startsAt, now),
      tone: event.startsAt > now ? 'danger' : 'neutral',
    };
  }
  if (getEventEnd(event) <= now)
    return event.debrief === '' ? { label: 'Add debrief', tone: 'info' } : undefined;
  return hasOverlap ? { label: 'Overlaps', tone: 'warning', icon: 'warning-outline' } : undefined;
}

interface EventRowProps {
  event: InterviewEvent;
  /** For a list that mixes firms. */
  firmName?: string;
  isEntryClosed?: boolean;
}

export function EventRow({ event, firmName, isEntryClosed }: EventRowProps): ReactElement {
  const navigation = useRootNavigation();
  const now = useCurrentTime();
  const hasOverlap = useOverlappingEvents(event).length > 0;
  const kindLabel = EVENT_KIND_LABELS[event.kind];

  return (
    <ListItem
      title={firmName ?? kindLabel}
      subtitle={joinDetails(
        formatDateTime(event.startsAt, now),
        firmName && kindLabel,
        event.location,
      )}
      maxLineCount={2}
      leading={
        <IconCircle
          icon={EVENT_ICONS[event.kind]}
          tone={getEventEnd(event) > now ? 'info' : 'neutral'}
        />
      }
      status={isEntryClosed ? undefined : getStatusBadge(event, hasOverlap, now)}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
