import { type ReactElement } from 'react';

import { formatCount } from '@/domain/text/formatCount';
import { useContactSnapshot, useDeleteContact, useUpdateContact } from '@/hooks/useContacts';
import { useContactOutreach } from '@/hooks/useOutreach';
import { type ScreenProps } from '@/navigation/routes';

import { ContactForm } from './ContactForm';
import { RecordFallback } from '../common/RecordFallback';

export function EditContactScreen({ route }: ScreenProps<'EditContact'>): ReactElement {
  const { contactId } = route.params;
  const contact = useContactSnapshot(contactId);
  const outreachCount = useContactOutreach(contactId)?.length ?? 0;
  const updateContact = useUpdateContact();
  const deleteContact = useDeleteContact();
  if (!contact) return <RecordFallback name="contact" isLoading={contact === undefined} />;

  const outreachClause =
    outreachCount > 0 ? ` and ${formatCount(outreachCount, 'outreach log')}` : '';
  return (
    <ContactForm
      title="Edit contact"
      initialValues={contact}
      onSave={(values) => updateContact({ original: contact, values })}
      deletion={{
        label: 'Delete contact',
        title: `Delete ${contact.name}?`,
        message: `This contact${outreachClause} will be deleted. Your pipeline stays as it is.`,
        recordId: contactId,
        deleteRecord: deleteContact,
      }}
    />
  );
}
