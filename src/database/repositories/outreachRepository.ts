import { and, desc, eq, lt, type SQL } from 'drizzle-orm';

import { type Outreach, type OutreachValues } from '@/domain/contacts/outreach';
import { addCalendarDays, getDayStart } from '@/domain/dates/calendarDay';
import { type RecordEdit } from '@/domain/sync/rebaseEdit';

import { type ReadContext, type WriteContext } from '../Database';
import {
  deleteRecords,
  findRecord,
  getEditedRecord,
  getFieldColumns,
  isLive,
  listRecords,
  saveRecords,
  updateRecords,
} from '../records';
import { contactTable, outreachTable as table } from '../schema/contactTables';

/** Joins outreach to its contact, which leaves out outreach under a deleted contact. */
export const IS_OUTREACH_CONTACT = isLive(contactTable, eq(contactTable.id, table.contactId));

const LATEST_OUTREACH_FIRST = [desc(table.date), desc(table.updatedAt)];

/**
 * Lists outreach, the latest first. Outreach under a deleted contact is left out. `where` may also
 * refer to the contact's columns.
 */
export async function listOutreach({ orm }: ReadContext, where?: SQL): Promise<Outreach[]> {
  return orm
    .select(getFieldColumns(table))
    .from(table)
    .innerJoin(contactTable, IS_OUTREACH_CONTACT)
    .where(isLive(table, where))
    .orderBy(...LATEST_OUTREACH_FIRST);
}

export function listContactOutreach(context: ReadContext, contactId: string): Promise<Outreach[]> {
  return listRecords(context, table, {
    where: eq(table.contactId, contactId),
    orderBy: LATEST_OUTREACH_FIRST,
  });
}

export function findOutreach(context: ReadContext, id: string): Promise<Outreach | null> {
  return findRecord(context, table, id);
}

export async function saveOutreach(
  context: WriteContext,
  { id = context.createId(), ...values }: OutreachValues & { id?: string },
): Promise<void> {
  await saveRecords(context, table, [{ ...values, id }]);
}

/** Adds outreach, which completes the contact's follow-ups that were due on or before its date. */
export async function addOutreach(context: WriteContext, values: OutreachValues): Promise<void> {
  const dueTime = Math.min(context.now, getDayStart(addCalendarDays(values.date, 1)));
  const isCompleted = and(eq(table.contactId, values.contactId), lt(table.followUpAt, dueTime));
  await updateRecords(context, table, isCompleted, { followUpAt: null });
  await saveOutreach(context, values);
}

export async function updateOutreach(
  context: WriteContext,
  edit: RecordEdit<Outreach>,
): Promise<void> {
  await saveOutreach(context, await getEditedRecord(context, table, edit));
}

export function deleteOutreachWhere(context: WriteContext, where: SQL): Promise<void> {
  return deleteRecords(context, table, where, { summary: '', followUpAt: null });
}

export function deleteOutreach(context: WriteContext, id: string): Promise<void> {
  return deleteOutreachWhere(context, eq(table.id, id));
}
