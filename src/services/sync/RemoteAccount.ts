import { type CollectionName, type RemoteDocument } from '@/domain/sync/syncRecord';

/** The server as one account sees it. No request is sent unless that account is signed in. */
export interface RemoteAccount {
  /** Resolves to the revision counter, which is 0 before the first push. */
  readRevision(): Promise<number>;
  /** Passes the documents with a revision above `cursor` to `handlePage`, one page at a time. */
  readChanges(
    collection: CollectionName,
    cursor: number,
    handlePage: (documents: RemoteDocument[]) => Promise<void>,
  ): Promise<void>;
  /** Writes `documents` and the counter atomically. It rejects unless `revision` is the next one. */
  commitBatch(revision: number, documents: RemoteDocument[]): Promise<void>;
  hasDeletionMarker(): Promise<boolean>;
  /** Resolves to the fields of a document under `content/`, or to undefined if it is absent. */
  readContentDocument(path: string): Promise<unknown>;
  deleteAccount(): Promise<void>;
}
