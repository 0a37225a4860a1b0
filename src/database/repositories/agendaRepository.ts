import { and, count, eq, gte, isNotNull, lt, notInArray, sql } from 'drizzle-orm';

import {
  type AgendaEvent,
  type AgendaItem,
  type FollowUp,
  type RecordLink,
} from '@/domain/agenda/agendaItem';
import { addCalendarDays, type CalendarDay, getDayStart } from '@/domain/dates/calendarDay';
import { TERMINAL_STAGES } from '@/domain/pipeline/stage';

import { type ReadContext, type WriteContext } from '../Database';
import { findRecord, getFieldColumns, isLive, updateRecords } from '../records';
import { IS_OUTREACH_CONTACT } from './outreachRepository';
import { contactTable as contacts, outreachTable as outreach } from '../schema/contactTables';
import {
  interviewEventTable as events,
  pipelineEntryTable as entries,
} from '../schema/pipelineTables';

const IS_ACTIVE_ENTRY = isLive(entries, notInArray(entries.stage, [...TERMINAL_STAGES]));
const LINKED_TABLES = { entry: entries, contact: contacts, event: events };

async function listFollowUps({ orm }: ReadContext): Promise<FollowUp[]> {
  const entryRows = await orm
    .select({
      id: entries.id,
      time: sql<number>`${entries.followUpAt}`,
      name: entries.firmName,
      firmId: entries.firmId,
    })
    .from(entries)
    .where(and(IS_ACTIVE_ENTRY, isNotNull(entries.followUpAt)));
  const outreachRows = await orm
    .select({
      id: outreach.id,
      time: sql<number>`${outreach.followUpAt}`,
      name: contacts.name,
      contactId: contacts.id,
      company: contacts.company,
    })
    .from(outreach)
    .innerJoin(contacts, IS_OUTREACH_CONTACT)
    .where(isLive(outreach, isNotNull(outreach.followUpAt)));

  return [
    ...entryRows.map((row) => ({ ...row, kind: 'entry' as const })),
    ...outreachRows.map((row) => ({ ...row, kind: 'outreach' as const })),
  ];
}

/** Lists the events of active entries by time, from yesterday on: one can run past midnight. */
export async function listAgendaEvents(
  { orm }: ReadContext,
  today: CalendarDay,
): Promise<AgendaEvent[]> {
  const rows = await orm
    .select({ event: getFieldColumns(events), name: entries.firmName, firmId: entries.firmId })
    .from(events)
    .innerJoin(entries, and(IS_ACTIVE_ENTRY, eq(entries.id, events.pipelineEntryId)))
    .where(isLive(events, gte(events.startsAt, getDayStart(addCalendarDays(today, -1)))))
    .orderBy(events.startsAt);
  return rows.map((row) => ({ ...row, kind: 'event', id: row.event.id, time: row.event.startsAt }));
}

/** Lists the follow-ups and events of records that are neither deleted nor terminal, by time. */
export async function listAgendaItems(
  context: ReadContext,
  today: CalendarDay,
): Promise<AgendaItem[]> {
  const items = [...(await listFollowUps(context)), ...(await listAgendaEvents(context, today))];
  return items.sort((first, second) => first.time - second.time);
}

/** Counts the follow-ups that are overdue or due on `today`. */
export async function countDueFollowUps({ orm }: ReadContext, today: CalendarDay): Promise<number> {
  const dayEnd = getDayStart(addCalendarDays(today, 1));
  const entryCount = await orm.$count(
    entries,
    and(IS_ACTIVE_ENTRY, lt(entries.followUpAt, dayEnd)),
  );
  const outreachRow = await orm
    .select({ count: count() })
    .from(outreach)
    .innerJoin(contacts, IS_OUTREACH_CONTACT)
    .where(isLive(outreach, lt(outreach.followUpAt, dayEnd)))
    .get();
  return entryCount + (outreachRow?.count ?? 0);
}

/** Moves a follow-up to `followUpAt`, or marks it done if that is null. */
export function setFollowUpTime(
  context: WriteContext,
  { kind, id, followUpAt }: Pick<FollowUp, 'kind' | 'id'> & { followUpAt: number | null },
): Promise<void> {
  const table = kind === 'entry' ? entries : outreach;
  return updateRecords(context, table, eq(table.id, id), { followUpAt });
}

export async function hasLinkedRecord(context: ReadContext, link: RecordLink): Promise<boolean> {
  return (await findRecord(context, LINKED_TABLES[link.type], link.id)) !== null;
}
