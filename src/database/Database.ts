import { type BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

export interface ReadContext {
  orm: BaseSQLiteDatabase<'async', SqliteRemoteResult>;
}

export interface WriteContext extends ReadContext {
  /** The start of the transaction, in epoch milliseconds. */
  now: number;
  createId: () => string;
}

/**
 * Runs operations one at a time. An operation must use only the context that it receives: a nested
 * `read` or `write` would wait for its own caller.
 */
export interface Database {
  read<Result>(operation: (context: ReadContext) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which rolls back if it rejects. */
  write<Result>(operation: (context: WriteContext) => Promise<Result>): Promise<Result>;
}
