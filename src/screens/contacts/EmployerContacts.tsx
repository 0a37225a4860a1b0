import { type ReactElement } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { ExpandableListGroup } from '@/components/ExpandableListGroup';
import { Section } from '@/components/Section';
import { useCurrentTime } from '@/contexts/ClockContext';
import { moveMatchesFirst } from '@/domain/collections/collections';
import { type EmployerFilter } from '@/domain/contacts/contactSummary';
import { CHANNEL_LABELS, type Outreach } from '@/domain/contacts/outreach';
import { formatDay } from '@/domain/dates/formatDate';
import { joinDetails } from '@/domain/text/joinDetails';
import { useEmployerContacts } from '@/hooks/useContacts';
import { useRootNavigation } from '@/navigation/routes';

import { ContactRow } from './ContactRow';

function formatLastOutreach(outreach: Outreach | null, now: number): string {
  return outreach
    ? `${CHANNEL_LABELS[outreach.channel]}, ${formatDay(outreach.date, now)}`
    : 'No outreach yet';
}

interface EmployerContactsProps {
  company: string;
  filter: EmployerFilter;
  /** The contacts at the next event, who are listed first and marked. */
  attendeeIds?: readonly string[];
}

/** The candidate's contacts at one firm or headhunter, each with the latest outreach. */
export function EmployerContacts({
  company,
  filter,
  attendeeIds = [],
}: EmployerContactsProps): ReactElement | null {
  const navigation = useRootNavigation();
  const now = useCurrentTime();
  const contacts = useEmployerContacts(filter);
  if (!contacts) return null;

  return (
    <Section
      title="Your contacts"
      action={{
        label: 'Add contact',
        onPress: () => navigation.navigate('NewContact', { ...filter, company }),
      }}
    >
      {contacts.length === 0 ? (
        <EmptyCard
          icon="people-outline"
          message="No one here yet. Add the people you speak to, and what they tell you."
        />
      ) : (
        <ExpandableListGroup>
          {moveMatchesFirst(contacts, ({ id }) => attendeeIds.includes(id)).map((contact) => (
            <ContactRow
              key={contact.id}
              contact={contact}
              subtitle={joinDetails(contact.role, formatLastOutreach(contact.lastOutreach, now))}
              status={
                attendeeIds.includes(contact.id)
                  ? { label: 'Meeting next', tone: 'info' }
                  : undefined
              }
              excerpt={contact.lastOutreach?.summary}
            />
          ))}
        </ExpandableListGroup>
      )}
    </Section>
  );
}
