import { type ReactElement } from 'react';

import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useCurrentTime } from '@/contexts/ClockContext';
import { formatDateTime, formatLongDate } from '@/domain/dates/formatDate';
import { formatMinutes } from '@/domain/dates/formatDuration';
import { formatCountdown } from '@/domain/events/eventTiming';
import { EVENT_KIND_LABELS, type InterviewEvent } from '@/domain/events/interviewEvent';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { isTerminalStage } from '@/domain/pipeline/stage';
import { joinDetails } from '@/domain/text/joinDetails';
import { useEntryContacts } from '@/hooks/useContacts';
import { useInterviewEvent, useSaveDebrief } from '@/hooks/useEvents';
import { usePipelineEntry } from '@/hooks/usePipeline';
import { type ScreenProps, useRootNavigation } from '@/navigation/routes';

import { OverlapBanner } from './OverlapBanner';
import { EVENT_ICONS } from '../agenda/agendaBadges';
import { AutosavedNoteField } from '../common/AutosavedNoteField';
import { RecordFallback } from '../common/RecordFallback';
import { RecordHeader } from '../common/RecordHeader';
import { ContactRow } from '../contacts/ContactRow';
import { EntryActions } from '../pipeline/EntryActions';
import { EntryRow } from '../pipeline/EntryRow';

function EventDetail({
  event,
  entry,
}: {
  event: InterviewEvent;
  entry: PipelineEntry;
}): ReactElement {
  const navigation = useRootNavigation();
  const now = useCurrentTime();
  const saveDebrief = useSaveDebrief(event.id);
  const contacts = (useEntryContacts(entry) ?? []).filter((contact) =>
    event.contactIds.includes(contact.id),
  );
  const { kind, startsAt, durationMinutes, location } = event;
  const isDeadline = kind === 'offerDeadline';

  return (
    <ScrollScreen
      header={
        <RecordHeader
          title={EVENT_KIND_LABELS[kind]}
          onEdit={() => navigation.navigate('EditEvent', { eventId: event.id })}
        />
      }
      footer={<EntryActions entry={entry} />}
    >
      <HeroCard>
        <Row>
          {isDeadline && !isTerminalStage(entry.stage) ? (
            <HeroHeading
              label="Time to decide"
              title={formatCountdown(startsAt, now)}
              caption={formatDateTime(startsAt, now)}
            />
          ) : (
            <HeroHeading
              label="When"
              title={formatDateTime(startsAt, now)}
              caption={joinDetails(
                formatLongDate(startsAt),
                durationMinutes !== null && formatMinutes(durationMinutes),
                location,
              )}
            />
          )}
          <IconCircle icon={EVENT_ICONS[kind]} size={48} />
        </Row>
      </HeroCard>
      <OverlapBanner event={event} />
      <ListGroup>
        <EntryRow entry={entry} />
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} subtitle={contact.role} />
        ))}
      </ListGroup>
      <AutosavedNoteField
        key={event.id}
        label={isDeadline ? 'Notes' : 'Debrief'}
        placeholder={
          isDeadline
            ? 'Terms, start date, and what you still need to know'
            : 'What they asked, what landed, and what to fix'
        }
        storedText={event.debrief}
        onSave={saveDebrief}
      />
    </ScrollScreen>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const event = useInterviewEvent(route.params.eventId);
  const entry = usePipelineEntry(event?.pipelineEntryId ?? null);
  if (event && entry) return <EventDetail event={event} entry={entry} />;
  return <RecordFallback name="interview" isLoading={event === undefined || entry === undefined} />;
}
