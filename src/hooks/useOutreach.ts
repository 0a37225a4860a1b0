import {
  deleteOutreach,
  findOutreach,
  listContactOutreach,
  addOutreach,
  updateOutreach,
} from '@/database/repositories/outreachRepository';
import { type Outreach, type OutreachValues } from '@/domain/contacts/outreach';
import { type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery, useDatabaseSnapshot } from './useDatabaseQuery';

export function useContactOutreach(contactId: string): Outreach[] | undefined {
  return useDatabaseQuery(['contactOutreach', contactId], ['contacts'], (context) =>
    listContactOutreach(context, contactId),
  );
}

export function useOutreachSnapshot(id: string): Outreach | null | undefined {
  return useDatabaseSnapshot((context) => findOutreach(context, id));
}

export function useAddOutreach(): Mutation<OutreachValues> {
  return useDatabaseMutation(['contacts'], addOutreach);
}

export function useUpdateOutreach(): Mutation<RecordEdit<Outreach>> {
  return useDatabaseMutation(['contacts'], updateOutreach);
}

export function useDeleteOutreach(): Mutation<string> {
  return useDatabaseMutation(['contacts'], deleteOutreach);
}
