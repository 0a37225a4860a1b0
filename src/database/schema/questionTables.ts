import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Rating } from '@/domain/questions/questionProgress';

import { recordColumns } from './recordColumns';

export const questionProgressTable = sqliteTable('question_progress', {
  ...recordColumns,
  rating: text().$type<Rating>(),
  bookmarked: integer({ mode: 'boolean' }).notNull(),
});

export const questionViewTable = sqliteTable('question_views', {
  ...recordColumns,
  lastSeenAt: integer().notNull(),
});
