import { type Account } from '@/domain/account/account';

import { type ReadContext, type WriteContext } from '../Database';
import { purgeTombstones, markAllRowsDirty } from './syncRecordRepository';
import migrations from '../migrations/migrations';
import { syncStateTable as table } from '../schema/syncTables';

const MIGRATION_COUNT = migrations.journal.entries.length;

export type SyncState = typeof table.$inferSelect;

/** How far this device has pulled. */
type SyncCheckpoint = Pick<SyncState, 'cursor' | 'unreadableDocumentIds'>;

export async function findSyncState({ orm }: ReadContext): Promise<SyncState | null> {
  return (await orm.select().from(table).get()) ?? null;
}

/** Returns the state of the signed-in account, or null while signed out. */
export async function findSession(context: ReadContext): Promise<SyncState | null> {
  const state = await findSyncState(context);
  return state?.isSignedIn ? state : null;
}

export async function updateSyncState(
  { orm }: WriteContext,
  changes: Partial<Pick<SyncState, 'email' | 'isSignedIn' | 'lastSyncAt' | 'contentCheckedAt'>>,
): Promise<void> {
  await orm.update(table).set(changes);
}

/** After a migration the cursor restarts at 0, so that records an older build skipped are pulled. */
export async function getCheckpoint(context: ReadContext): Promise<SyncCheckpoint> {
  const state = await findSyncState(context);
  if (!state || state.cursor === null) return { cursor: null, unreadableDocumentIds: [] };
  if (state.migrationCount !== MIGRATION_COUNT) return { cursor: 0, unreadableDocumentIds: [] };
  return { cursor: state.cursor, unreadableDocumentIds: state.unreadableDocumentIds };
}

export async function saveCheckpoint(
  { orm }: WriteContext,
  checkpoint: SyncCheckpoint,
): Promise<void> {
  await orm.update(table).set({ ...checkpoint, migrationCount: MIGRATION_COUNT });
}

/** Signs in to `account`. Unless the records already belong to it, all of them will merge into it. */
export async function startSession(context: WriteContext, account: Account): Promise<void> {
  const state = await findSyncState(context);
  if (state?.accountId === account.accountId) {
    return updateSyncState(context, { email: account.email, isSignedIn: true });
  }

  // A deletion made outside this account must not delete the account's own record.
  await purgeTombstones(context);
  await markAllRowsDirty(context);
  await context.orm.delete(table);
  await context.orm.insert(table).values({
    ...account,
    isSignedIn: true,
    migrationCount: MIGRATION_COUNT,
    unreadableDocumentIds: [],
  });
}
