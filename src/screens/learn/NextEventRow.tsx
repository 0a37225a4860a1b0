import { type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { useImminentEvent } from '@/hooks/useAgenda';

import { EventRow } from '../events/EventRow';

export function NextEventRow(): ReactElement | null {
  const agendaEvent = useImminentEvent();
  if (!agendaEvent) return null;

  return (
    <ListGroup>
      <EventRow event={agendaEvent.event} firmName={agendaEvent.name} />
    </ListGroup>
  );
}
