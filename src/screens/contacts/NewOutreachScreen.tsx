import { type ReactElement } from 'react';

import { useToday } from '@/contexts/ClockContext';
import { useContactSnapshot } from '@/hooks/useContacts';
import { useAddOutreach } from '@/hooks/useOutreach';
import { type ScreenProps } from '@/navigation/routes';

import { OutreachForm } from './OutreachForm';
import { RecordFallback } from '../common/RecordFallback';

export function NewOutreachScreen({ route }: ScreenProps<'NewOutreach'>): ReactElement {
  const contact = useContactSnapshot(route.params.contactId);
  const today = useToday();
  const addOutreach = useAddOutreach();
  if (!contact) return <RecordFallback name="contact" isLoading={contact === undefined} />;

  return (
    <OutreachForm
      title={contact.name}
      initialValues={{
        contactId: contact.id,
        pipelineEntryId: contact.pipelineEntryId,
        date: today,
        channel: 'email',
        summary: '',
        followUpAt: null,
      }}
      onSave={addOutreach}
    />
  );
}
