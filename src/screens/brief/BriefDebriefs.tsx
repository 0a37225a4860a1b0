import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { useCurrentTime } from '@/contexts/ClockContext';
import { formatDate } from '@/domain/dates/formatDate';
import { EVENT_KIND_LABELS } from '@/domain/events/interviewEvent';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { useEntryContacts } from '@/hooks/useContacts';
import { useEntryEvents } from '@/hooks/useEvents';

/** The entry's debriefs, the latest first. */
export function BriefDebriefs({ entry }: { entry: PipelineEntry }): ReactElement | null {
  const now = useCurrentTime();
  const contacts = useEntryContacts(entry) ?? [];
  const events = (useEntryEvents(entry.id) ?? []).filter((event) => event.debrief !== '').reverse();
  if (events.length === 0) return null;

  return (
    <Section title="Earlier debriefs">
      {events.map(({ id, kind, startsAt, contactIds, debrief }) => {
        const names = contacts
          .filter((contact) => contactIds.includes(contact.id))
          .map((contact) => contact.name);
        return (
          <Card key={id} title={EVENT_KIND_LABELS[kind]} caption={formatDate(startsAt, now)}>
            <AppText variant="small">{debrief}</AppText>
            {names.length > 0 && (
              <AppText variant="caption" color="secondary">
                With {names.join(', ')}
              </AppText>
            )}
          </Card>
        );
      })}
    </Section>
  );
}
