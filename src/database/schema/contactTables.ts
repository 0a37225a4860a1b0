import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Channel } from '@/domain/contacts/outreach';

import { recordColumns } from './recordColumns';

export const contactTable = sqliteTable(
  'contacts',
  {
    ...recordColumns,
    name: text().notNull(),
    role: text().notNull(),
    company: text().notNull(),
    pipelineEntryId: text(),
    firmId: text(),
    headhunterId: text(),
    email: text().notNull(),
    phone: text().notNull(),
    linkedinUrl: text().notNull(),
    source: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index('contacts_by_entry').on(table.pipelineEntryId),
    index('contacts_by_firm').on(table.firmId),
  ],
);

export const outreachTable = sqliteTable(
  'outreach',
  {
    ...recordColumns,
    contactId: text().notNull(),
    pipelineEntryId: text(),
    date: text().notNull(),
    channel: text().$type<Channel>().notNull(),
    summary: text().notNull(),
    followUpAt: integer(),
  },
  (table) => [
    index('outreach_by_contact').on(table.contactId, table.deleted, table.date),
    index('outreach_by_follow_up').on(table.followUpAt),
  ],
);
