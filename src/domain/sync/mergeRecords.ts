import { mergeNotes } from '@/domain/text/mergeNotes';

import { type LocalRecord, type SyncRecord } from './syncRecord';

/** The server's copy wins a tie. */
function isLocalLater(local: SyncRecord, remote: SyncRecord): boolean {
  return local.updatedAt > remote.updatedAt;
}

/** Combines two records that two devices created independently with the same id. */
function combineFields(local: SyncRecord, remote: SyncRecord): SyncRecord {
  if (local.deleted) return remote;
  if (remote.deleted) return local;

  const [earlier, later] = isLocalLater(local, remote) ? [remote, local] : [local, remote];
  return {
    ...later,
    ...(later.stage === 'target' && { stage: earlier.stage }),
    ...(later.followUpAt === null && { followUpAt: earlier.followUpAt }),
    ...(later.headhunterId === null && { headhunterId: earlier.headhunterId }),
    notes: mergeNotes(earlier.notes ?? '', later.notes ?? ''),
  };
}

/** Returns the row to store after pulling `remote`. It is dirty if the server lacks any of it. */
export function mergeRecords(
  local: SyncRecord | undefined,
  remote: SyncRecord,
  now: number,
): LocalRecord {
  if (local && local.creationId !== remote.creationId) {
    return {
      ...combineFields(local, remote),
      creationId: remote.creationId,
      updatedAt: Math.max(now, local.updatedAt + 1, remote.updatedAt + 1),
      isDirty: true,
    };
  }
  if (local && isLocalLater(local, remote)) return { ...local, isDirty: true };
  return { ...remote, isDirty: false };
}
