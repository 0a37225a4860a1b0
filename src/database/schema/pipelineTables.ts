import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type EventKind } from '@/domain/events/interviewEvent';
import { type Stage } from '@/domain/pipeline/stage';

import { mergeableRecordColumns, recordColumns } from './recordColumns';

export const pipelineEntryTable = sqliteTable('pipeline_entries', {
  ...mergeableRecordColumns,
  firmId: text(),
  firmName: text().notNull(),
  stage: text().$type<Stage>().notNull(),
  position: integer().notNull(),
  headhunterId: text(),
  notes: text().notNull(),
  followUpAt: integer(),
});

export const interviewEventTable = sqliteTable(
  'interview_events',
  {
    ...recordColumns,
    pipelineEntryId: text().notNull(),
    kind: text().$type<EventKind>().notNull(),
    startsAt: integer().notNull(),
    durationMinutes: integer(),
    location: text().notNull(),
    contactIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    debrief: text().notNull(),
  },
  (table) => [index('interview_events_by_entry').on(table.pipelineEntryId)],
);
