import {
  listContactCompanies,
  listContactSummaries,
  listEmployerContacts,
} from '@/database/repositories/contactListRepository';
import {
  deleteContact,
  findContact,
  saveContact,
  updateContact,
} from '@/database/repositories/contactRepository';
import { type Contact, type ContactValues } from '@/domain/contacts/contact';
import {
  type ContactActivity,
  type ContactSummary,
  type EmployerFilter,
  getEntryFilter,
} from '@/domain/contacts/contactSummary';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery, useDatabaseSnapshot } from './useDatabaseQuery';

export function useContactSummaries(): ContactSummary[] | undefined {
  return useDatabaseQuery(['contactSummaries'], ['contacts'], listContactSummaries);
}

export function useEmployerContacts(filter: EmployerFilter): ContactActivity[] | undefined {
  return useDatabaseQuery(['employerContacts', filter], ['contacts'], (context) =>
    listEmployerContacts(context, filter),
  );
}

export function useEntryContacts(
  entry: Pick<PipelineEntry, 'id' | 'firmId'>,
): ContactActivity[] | undefined {
  return useEmployerContacts(getEntryFilter(entry));
}

export function useContactCompanies(): string[] | undefined {
  return useDatabaseQuery(['contactCompanies'], ['contacts'], listContactCompanies);
}

export function useContact(id: string): Contact | null | undefined {
  return useDatabaseQuery(['contact', id], ['contacts'], (context) => findContact(context, id));
}

export function useContactSnapshot(id: string): Contact | null | undefined {
  return useDatabaseSnapshot((context) => findContact(context, id));
}

export function useAddContact(): Mutation<ContactValues, string> {
  return useDatabaseMutation(['contacts'], saveContact);
}

export function useUpdateContact(): Mutation<RecordEdit<Contact>> {
  return useDatabaseMutation(['contacts'], updateContact);
}

export function useDeleteContact(): Mutation<string> {
  return useDatabaseMutation(['contacts'], deleteContact);
}
