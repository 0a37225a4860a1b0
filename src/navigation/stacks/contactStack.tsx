import { type EmployerFilter } from '@/domain/contacts/contactSummary';
import { ContactListScreen } from '@/screens/contacts/ContactListScreen';
import { ContactScreen } from '@/screens/contacts/ContactScreen';
import { EditContactScreen } from '@/screens/contacts/EditContactScreen';
import { EditOutreachScreen } from '@/screens/contacts/EditOutreachScreen';
import { NewContactScreen } from '@/screens/contacts/NewContactScreen';
import { NewOutreachScreen } from '@/screens/contacts/NewOutreachScreen';

import { type LinkPaths, RootStack } from '../routes';

export type ContactParamList = {
  Contacts: undefined;
  Contact: { contactId: string };
  /** The parameters fill in the contact's employer. */
  NewContact: (EmployerFilter & { company: string }) | undefined;
  EditContact: { contactId: string };
  NewOutreach: { contactId: string };
  EditOutreach: { outreachId: string };
};

export const contactPaths: LinkPaths = {
  Contacts: 'contacts',
  Contact: 'contacts/:contactId',
  NewContact: 'contacts/new',
  EditContact: 'contacts/:contactId/edit',
  NewOutreach: 'contacts/:contactId/outreach/new',
  EditOutreach: 'outreach/:outreachId',
};

export const contactScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Contacts" component={ContactListScreen} />
    <RootStack.Screen name="Contact" component={ContactScreen} />
    <RootStack.Screen name="NewContact" component={NewContactScreen} />
    <RootStack.Screen
      name="EditContact"
      component={EditContactScreen}
      getId={({ params }) => params.contactId}
    />
    <RootStack.Screen name="NewOutreach" component={NewOutreachScreen} />
    <RootStack.Screen name="EditOutreach" component={EditOutreachScreen} />
  </RootStack.Group>
);
