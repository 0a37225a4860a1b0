import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { IconButton } from '@/components/IconButton';
import { NoResults } from '@/components/NoResults';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SearchField } from '@/components/SearchField';
import { useCurrentTime } from '@/contexts/ClockContext';
import { type ContactSummary, getContactSearchDocument } from '@/domain/contacts/contactSummary';
import { formatDay } from '@/domain/dates/formatDate';
import { joinDetails } from '@/domain/text/joinDetails';
import { useContactSummaries } from '@/hooks/useContacts';
import { useSearch } from '@/hooks/useSearch';
import { type ScreenProps } from '@/navigation/routes';

import { CompanyFilter } from './CompanyFilter';
import { ContactRow } from './ContactRow';
import { ScreenHeader } from '../common/ScreenHeader';

function ContactList({
  contacts,
  header,
}: {
  contacts: ContactSummary[];
  header: ReactElement;
}): ReactElement {
  const now = useCurrentTime();
  const [query, setQuery] = useState('');
  const [selectedCompany, setSelectedCompany] = useState<string | null>(null);
  const matches = useSearch(contacts, getContactSearchDocument, query);
  // The filter is ignored when the last contact at its firm is moved or deleted.
  const company = contacts.some((contact) => contact.company === selectedCompany)
    ? selectedCompany
    : null;

  function clearFilters(): void {
    setQuery('');
    setSelectedCompany(null);
  }

  return (
    <Screen
      header={
        <>
          {header}
          <SearchField
            label="Search contacts"
            placeholder="Name, role or firm"
            value={query}
            onChangeText={setQuery}
          />
          <CompanyFilter value={company} onChange={setSelectedCompany} />
        </>
      }
    >
      <GroupedList
        items={
          company === null ? matches : matches.filter((contact) => contact.company === company)
        }
        filterKey={`${company}:${query}`}
        renderItem={(contact) => (
          <ContactRow
            contact={contact}
            subtitle={joinDetails(contact.role, contact.company)}
            value={
              contact.lastOutreachDate === null
                ? undefined
                : formatDay(contact.lastOutreachDate, now)
            }
          />
        )}
        emptyState={
          <NoResults
            itemsName="contacts"
            query={query}
            filterLabel={company ?? undefined}
            onClear={clearFilters}
          />
        }
      />
    </Screen>
  );
}

export function ContactListScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement | null {
  const contacts = useContactSummaries();
  if (!contacts) return null;

  const addContact = (): void => navigation.navigate('NewContact');
  const header = (
    <ScreenHeader
      title="Contacts"
      trailing={<IconButton variant="filled" icon="add" label="Add contact" onPress={addContact} />}
    />
  );
  if (contacts.length > 0) return <ContactList contacts={contacts} header={header} />;

  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon="people-outline"
        message="No contacts yet. Keep everyone you speak to here, with what they said and when to follow up."
        action={{ label: 'Add your first contact', onPress: addContact }}
      />
    </ScrollScreen>
  );
}
