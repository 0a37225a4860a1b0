import { type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { toggleItem } from '@/domain/collections/collections';
import { getEntryFilter } from '@/domain/contacts/contactSummary';
import { useEntryContacts } from '@/hooks/useContacts';
import { usePipelineEntry } from '@/hooks/usePipeline';
import { useRootNavigation } from '@/navigation/routes';

interface AttendeeFieldProps {
  entryId: string;
  value: string[];
  onChange: (contactIds: string[]) => void;
}

/** Selects the people at an event from the entry's contacts. */
export function AttendeeField({
  entryId,
  value,
  onChange,
}: AttendeeFieldProps): ReactElement | null {
  const navigation = useRootNavigation();
  const entry = usePipelineEntry(entryId);
  const contacts = useEntryContacts(entry ?? { id: entryId, firmId: null });
  if (!entry || !contacts) return null;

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
        <Chip
          icon="add"
          label="New contact"
          onPress={() =>
            navigation.navigate('NewContact', { ...getEntryFilter(entry), company: entry.firmName })
          }
        />
      </Row>
    </Field>
  );
}
