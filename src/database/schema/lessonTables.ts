import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './recordColumns';

export const lessonProgressTable = sqliteTable('lesson_progress', {
  ...recordColumns,
  completedAt: integer(),
});
