import { type ReactElement, useEffect, useRef } from 'react';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { toggleItem } from '@/domain/collections/collections';
import { getEntryFilter } from '@/domain/contacts/contactSummary';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { useEntryContacts } from '@/hooks/useContacts';
import { useRootNavigation } from '@/navigation/routes';

interface AttendeeFieldProps {
  entry: PipelineEntry;
  value: string[];
  onChange: (contactIds: string[]) => void;
}

/** Selects the people at an event from the entry's contacts. */
export function AttendeeField({ entry, value, onChange }: AttendeeFieldProps): ReactElement | null {
  const navigation = useRootNavigation();
  const contacts = useEntryContacts(entry);
  // Set by "New contact", so that the contact it adds is selected on return.
  const existingIdsRef = useRef<Set<string>>(null);

  useEffect(() => {
    const newContact = contacts?.find(({ id }) => existingIdsRef.current?.has(id) === false);
    if (!newContact) return;
    existingIdsRef.current = null;
    onChange([...value, newContact.id]);
  }, [contacts, onChange, value]);

  function addContact(): void {
    existingIdsRef.current = new Set(contacts?.map(({ id }) => id));
    navigation.navigate('NewContact', { ...getEntryFilter(entry), company: entry.firmName });
  }

  if (!contacts) return null;

  return (
    <Field label="Who you meet">
      <Row gap="sm" isWrapping>
        {contacts.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleItem(value, id))}
          />
        ))}
        <Chip icon="add" label="New contact" onPress={addContact} />
      </Row>
    </Field>
  );
}
