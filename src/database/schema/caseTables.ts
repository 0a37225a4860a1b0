import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './recordColumns';

export const caseProgressTable = sqliteTable('case_progress', {
  ...recordColumns,
  timerStartedAt: integer(),
  elapsedSec: integer().notNull(),
  checkedDeliverableIndexes: text({ mode: 'json' }).$type<number[]>().notNull(),
});
