import { type z } from 'zod';

import { type Stage } from '@/domain/pipeline/stage';

export const COLLECTIONS = ['settings', 'pipeline', 'contacts', 'outreach', 'progress'] as const;
export type CollectionName = (typeof COLLECTIONS)[number];

/** The fields that sync interprets. A record's other fields pass through unchanged. */
export interface SyncRecord {
  id: string;
  updatedAt: number;
  deleted: boolean;
  creationId?: string;
  notes?: string;
  stage?: Stage;
  followUpAt?: number | null;
  headhunterId?: string | null;
}

export interface LocalRecord extends SyncRecord {
  isDirty: boolean;
}

/** How one type of record is stored in the account. */
export interface RecordFormat {
  name: string;
  collection: CollectionName;
  schema: z.ZodType<SyncRecord, object>;
}

export interface RemoteDocument {
  collection: CollectionName;
  id: string;
  data: Record<string, unknown>;
}

/** Record types share collections and ids, so a document id starts with the type's name. */
export function getDocumentId(format: RecordFormat, recordId: string): string {
  return `${format.name}_${recordId}`;
}

/** Returns the document for `record` with only its schema's fields, or null if it is invalid. */
export function encodeRecord(format: RecordFormat, record: SyncRecord): RemoteDocument | null {
  const { data } = format.schema.safeEncode(record);
  if (!data) return null;
  return {
    collection: format.collection,
    id: getDocumentId(format, record.id),
    data: { ...data, type: format.name },
  };
}

/** Returns the valid records of type `format` among `documents`. */
export function decodeRecords(format: RecordFormat, documents: RemoteDocument[]): SyncRecord[] {
  return documents
    .filter(({ data }) => data.type === format.name)
    .flatMap(({ data }) => format.schema.safeParse(data).data ?? []);
}
