import { count, desc, eq, max, ne, or, sql } from 'drizzle-orm';

import { groupByKey } from '@/domain/collections/collections';
import {
  type ContactActivity,
  type ContactSummary,
  type EmployerFilter,
} from '@/domain/contacts/contactSummary';

import { type ReadContext } from '../Database';
import { isLive, listRecords } from '../records';
import { CONTACT_NAME_ORDER } from './contactRepository';
import { listOutreach } from './outreachRepository';
import { contactTable as contacts, outreachTable as outreach } from '../schema/contactTables';

/** Lists contacts by name. */
export async function listContactSummaries({ orm }: ReadContext): Promise<ContactSummary[]> {
  const lastOutreachDate = orm
    .select({ date: max(outreach.date) })
    .from(outreach)
    .where(isLive(outreach, eq(outreach.contactId, contacts.id)));
  const { id, name, role, company, source } = contacts;

  return orm
    .select({
      id,
      name,
      role,
      company,
      source,
      lastOutreachDate: sql<string | null>`${lastOutreachDate}`,
    })
    .from(contacts)
    .where(isLive(contacts))
    .orderBy(CONTACT_NAME_ORDER);
}

/** Lists the firms at which the candidate has contacts, the one with the most first. */
export async function listContactCompanies({ orm }: ReadContext): Promise<string[]> {
  const rows = await orm
    .select({ company: contacts.company })
    .from(contacts)
    .where(isLive(contacts, ne(contacts.company, '')))
    .groupBy(contacts.company)
    .orderBy(desc(count()), contacts.company);
  return rows.map((row) => row.company);
}

/** Lists the contacts at one employer with their last outreach, the most recently contacted first. */
export async function listEmployerContacts(
  context: ReadContext,
  { pipelineEntryId, firmId, headhunterId }: EmployerFilter,
): Promise<ContactActivity[]> {
  const where = or(
    pipelineEntryId ? eq(contacts.pipelineEntryId, pipelineEntryId) : undefined,
    firmId ? eq(contacts.firmId, firmId) : undefined,
    headhunterId ? eq(contacts.headhunterId, headhunterId) : undefined,
  );
  const employerContacts = await listRecords(context, contacts, {
    where,
    orderBy: [CONTACT_NAME_ORDER],
  });
  const outreachByContact = groupByKey(
    await listOutreach(context, where),
    (record) => record.contactId,
  );

  return employerContacts
    .map((contact) => ({
      ...contact,
      lastOutreach: outreachByContact.get(contact.id)?.[0] ?? null,
    }))
    .sort((first, second) =>
      (second.lastOutreach?.date ?? '').localeCompare(first.lastOutreach?.date ?? ''),
    );
}
