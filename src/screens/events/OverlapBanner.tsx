import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { formatTime } from '@/domain/dates/formatDate';
import { type EventTiming } from '@/domain/events/eventTiming';
import { useOverlappingEvents } from '@/hooks/useAgenda';

export function OverlapBanner({
  event,
}: {
  event: EventTiming & { id?: string };
}): ReactElement | null {
  const overlappingEvents = useOverlappingEvents(event);
  if (overlappingEvents.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      title="This overlaps"
      message={overlappingEvents
        .map(({ name, time }) => `${name} at ${formatTime(time)}`)
        .join('\n')}
    />
  );
}
