import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './recordColumns';

export const cardProgressTable = sqliteTable('card_progress', {
  ...recordColumns,
  ease: real().notNull(),
  intervalDays: integer().notNull(),
  reps: integer().notNull(),
  dueDate: text().notNull(),
  lapses: integer().notNull(),
  lastMissedOn: text(),
});

/** One row per day and installation. `id` is `<date>_<installationId>`. */
export const dailyReviewTable = sqliteTable('daily_reviews', {
  ...recordColumns,
  date: text().notNull(),
  reviewed: integer().notNull(),
});
