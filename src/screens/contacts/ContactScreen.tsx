import { type ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { NotesCard } from '@/components/NotesCard';
import { PROFILE_IMAGE_SIZE, ProfileHeading } from '@/components/ProfileHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { joinDetails } from '@/domain/text/joinDetails';
import { useContact } from '@/hooks/useContacts';
import { useContactOutreach } from '@/hooks/useOutreach';
import { type ScreenProps } from '@/navigation/routes';

import { ContactActions } from './ContactActions';
import { EmployerLink } from './EmployerLink';
import { OutreachTimeline } from './OutreachTimeline';
import { FollowUpBanner } from '../agenda/FollowUpBanner';
import { RecordFallback } from '../common/RecordFallback';
import { RecordHeader } from '../common/RecordHeader';
import { RemindersBanner } from '../common/RemindersBanner';

export function ContactScreen({ route, navigation }: ScreenProps<'Contact'>): ReactElement {
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const outreach = useContactOutreach(contactId);
  if (!contact || !outreach) return <RecordFallback name="contact" isLoading={contact !== null} />;

  const followUps = outreach
    .filter((record) => record.followUpAt !== null)
    .sort((first, second) => Number(first.followUpAt) - Number(second.followUpAt));
  return (
    <ScrollScreen
      header={
        <RecordHeader
          title="Contact"
          onEdit={() => navigation.navigate('EditContact', { contactId })}
        />
      }
      footer={
        <Button
          icon="add"
          label="Add outreach"
          onPress={() => navigation.navigate('NewOutreach', { contactId })}
        />
      }
    >
      <ProfileHeading
        image={<Avatar name={contact.name} size={PROFILE_IMAGE_SIZE} />}
        name={contact.name}
        caption={joinDetails(contact.role, contact.source)}
      />
      <ContactActions contact={contact} />
      {contact.company !== '' && <EmployerLink employer={contact} />}
      {followUps.map(({ id, followUpAt }) => (
        <FollowUpBanner key={id} kind="outreach" id={id} name={contact.name} time={followUpAt} />
      ))}
      {followUps.length > 0 && <RemindersBanner />}
      {contact.notes !== '' && <NotesCard title="Notes" notes={contact.notes} />}
      <OutreachTimeline outreach={outreach} />
    </ScrollScreen>
  );
}
