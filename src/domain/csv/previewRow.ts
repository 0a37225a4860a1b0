import { type Contact, type ContactValues } from '@/domain/contacts/contact';
import { type Firm } from '@/domain/firms/firm';
import { type Headhunter } from '@/domain/firms/headhunter';
import { type PipelineEntry, type PipelineEntryValues } from '@/domain/pipeline/pipelineEntry';

export const ROW_STATUSES = ['new', 'duplicate', 'rejected'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

/** The stored records and the content that a file's rows are matched against. */
export interface ImportContext {
  contacts: readonly Contact[];
  entries: readonly PipelineEntry[];
  firms: readonly Firm[];
  headhunters: readonly Headhunter[];
}

/** A row of the file. Unless it is rejected, it has a `contact` or an `entry`. */
export interface PreviewRow {
  id: string;
  rowNumber: number;
  status: RowStatus;
  title: string;
  /** Why the row is a duplicate or rejected, or what to know before importing it. */
  message?: string;
  isPreselected: boolean;
  contact?: ContactValues;
  entry?: PipelineEntryValues;
}

/** A duplicate can be imported on request, except that a directory firm has at most one entry. */
export function isSelectableRow({ status, entry }: PreviewRow): boolean {
  return status === 'new' || (status === 'duplicate' && !entry?.firmId);
}

/** The id includes `status`, so a selection lapses when a new mapping changes the row's status. */
export function createPreviewRow(fields: Omit<PreviewRow, 'id'>): PreviewRow {
  return { id: `${fields.status}:${fields.rowNumber}`, ...fields };
}
