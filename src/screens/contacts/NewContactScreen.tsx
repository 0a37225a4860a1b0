import { type ReactElement } from 'react';

import { EMPTY_CONTACT_VALUES } from '@/domain/contacts/contact';
import { useAddContact } from '@/hooks/useContacts';
import { type ScreenProps } from '@/navigation/routes';

import { ContactForm } from './ContactForm';

export function NewContactScreen({ route, navigation }: ScreenProps<'NewContact'>): ReactElement {
  const {
    company = '',
    pipelineEntryId = null,
    firmId = null,
    headhunterId = null,
  } = route.params ?? {};
  const role = headhunterId === null ? '' : 'Headhunter';

  /** A contact added from a firm's page returns there, where it is listed. */
  function handleSaved(contactId: string): void {
    if (company === '') navigation.replace('Contact', { contactId });
    else navigation.goBack();
  }

  return (
    <ContactForm
      title="New contact"
      initialValues={{
        ...EMPTY_CONTACT_VALUES,
        company,
        pipelineEntryId,
        firmId,
        headhunterId,
        role,
      }}
      onSave={useAddContact()}
      onSaved={handleSaved}
    />
  );
}
