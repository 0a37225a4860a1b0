import { type CalendarDay } from '@/domain/dates/calendarDay';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { type SearchDocument } from '@/domain/search/createSearch';

import { type Contact } from './contact';
import { type Outreach } from './outreach';

/** What the contact list shows and searches. */
export interface ContactSummary extends Pick<
  Contact,
  'id' | 'name' | 'role' | 'company' | 'source'
> {
  lastOutreachDate: CalendarDay | null;
}

/** A contact as a firm's page shows it. */
export interface ContactActivity extends Contact {
  lastOutreach: Outreach | null;
}

/** Selects the contacts that match any one of the given ids. */
export interface EmployerFilter {
  pipelineEntryId?: string;
  firmId?: string;
  headhunterId?: string;
}

/** An entry's contacts include everyone at its directory firm. */
export function getEntryFilter({
  id,
  firmId,
}: Pick<PipelineEntry, 'id' | 'firmId'>): EmployerFilter {
  return firmId === null ? { pipelineEntryId: id } : { pipelineEntryId: id, firmId };
}

export function getContactSearchDocument(contact: ContactSummary): SearchDocument {
  return {
    title: contact.name,
    details: [contact.role, contact.company, contact.source].join(' '),
  };
}
