import { eq, sql } from 'drizzle-orm';

import { type Contact, type ContactValues, EMPTY_CONTACT_VALUES } from '@/domain/contacts/contact';
import { type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type ReadContext, type WriteContext } from '../Database';
import { deleteRecords, findRecord, getEditedRecord, listRecords, saveRecords } from '../records';
import { deleteOutreachWhere } from './outreachRepository';
import { contactTable as table, outreachTable } from '../schema/contactTables';

export const CONTACT_NAME_ORDER = sql`${table.name} collate nocase`;

export function listContacts(context: ReadContext): Promise<Contact[]> {
  return listRecords(context, table, { orderBy: [CONTACT_NAME_ORDER] });
}

export function findContact(context: ReadContext, id: string): Promise<Contact | null> {
  return findRecord(context, table, id);
}

/** Saves a contact and returns its id, which is created when `id` is omitted. */
export async function saveContact(
  context: WriteContext,
  { id = context.createId(), ...values }: ContactValues & { id?: string },
): Promise<string> {
  await saveRecords(context, table, [{ ...values, id }]);
  return id;
}

export async function updateContact(
  context: WriteContext,
  edit: RecordEdit<Contact>,
): Promise<void> {
  await saveContact(context, await getEditedRecord(context, table, edit));
}

/** Deletes a contact with its outreach. */
export async function deleteContact(context: WriteContext, id: string): Promise<void> {
  await deleteOutreachWhere(context, eq(outreachTable.contactId, id));
  await deleteRecords(context, table, eq(table.id, id), EMPTY_CONTACT_VALUES);
}
