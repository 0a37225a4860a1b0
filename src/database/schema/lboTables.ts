import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type LboProblem } from '@/domain/lbo/lboProblem';

import { recordColumns } from './recordColumns';

export const lboAttemptTable = sqliteTable('lbo_attempts', {
  ...recordColumns,
  lboId: text().notNull(),
  problem: text({ mode: 'json' }).$type<LboProblem>().notNull(),
  isVariant: integer({ mode: 'boolean' }).notNull(),
  startedAt: integer().notNull(),
  finishedAt: integer(),
  durationSec: integer().notNull(),
  timedOut: integer({ mode: 'boolean' }).notNull(),
  isAnswered: integer({ mode: 'boolean' }).notNull(),
  answerIrr: real(),
  answerMoic: real(),
  answerSolved: real(),
  selfGrade: integer(),
  notes: text().notNull(),
});
