import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every user record. Times are epoch milliseconds. */
export const recordColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  /** The tombstone flag. A deleted record stays, without its text, so that the deletion syncs. */
  deleted: integer({ mode: 'boolean' }).notNull(),
  /** True while the record has a change that the account has not received. */
  isDirty: integer({ mode: 'boolean' }).notNull(),
};

/** The columns of a record whose id two devices can create independently. */
export const mergeableRecordColumns = {
  ...recordColumns,
  /** Random, and kept through deletion. Sync merges two copies whose values differ. */
  creationId: text().notNull(),
};
