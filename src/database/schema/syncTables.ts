import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row: the account that the records belong to. It outlasts a sign-out that keeps them. */
export const syncStateTable = sqliteTable('sync_state', {
  accountId: text().primaryKey(),
  email: text().notNull(),
  isSignedIn: integer({ mode: 'boolean' }).notNull(),
  /** The last revision pulled in full, or null before the first sync with this account. */
  cursor: integer(),
  /** The number of migrations in the build that stored `cursor`. */
  migrationCount: integer().notNull(),
  /** The account's documents that this build could not validate. */
  unreadableDocumentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  lastSyncAt: integer(),
  contentCheckedAt: integer(),
});

/** One downloaded version of the content, with one row for each key of `Content`. */
export const downloadedContentTable = sqliteTable('downloaded_content', {
  key: text().primaryKey(),
  json: text().notNull(),
  version: integer().notNull(),
  /** The bundled content version of the build whose schemas validated the download. */
  bundledVersion: integer().notNull(),
});
